import { useCallback, useState } from 'react';
import { paced, type Step } from '../../domain/progress';

export type RunPaced = <Output>(job: (pace: Step) => Promise<Output>) => Promise<Output>;

/** Runs a long job in slices with the screen drawn between them. The fraction stays null for a quick one. */
export function usePace(): [fraction: number | null, run: RunPaced] {
  const [fraction, setFraction] = useState<number | null>(null);
  const run: RunPaced = useCallback(
    (job) => job(paced((done) => setFraction(done || null))).finally(() => setFraction(null)),
    [],
  );
  return [fraction, run];
}
