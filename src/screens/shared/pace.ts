import { useCallback, useState } from 'react';
import { paced, type Pace } from '../../domain/progress';

export type RunPaced = <Output>(job: (pace: Pace) => Promise<Output>) => Promise<Output>;

/** Runs a long job in slices with the screen drawn between them. The fraction stays null for a quick one. */
export function usePace(): [fraction: number | null, run: RunPaced] {
  const [fraction, setFraction] = useState<number | null>(null);
  const run: RunPaced = useCallback(
    (job) => job(paced((done) => setFraction(done || null))).finally(() => setFraction(null)),
    [],
  );
  return [fraction, run];
}
