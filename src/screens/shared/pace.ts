import { useCallback, useState } from 'react';
import type { Pace } from '../../domain/import/pace';

export type RunPaced = <Output>(job: (pace: Pace) => Promise<Output>) => Promise<Output>;

const SLICE_MS = 60;

/** Runs a long job in slices with the screen drawn between them. The fraction stays null for a quick one. */
export function usePace(): [fraction: number | null, run: RunPaced] {
  const [fraction, setFraction] = useState<number | null>(null);
  const run: RunPaced = useCallback((job) => {
    let drawnAt = performance.now();
    return job((done) => {
      if (performance.now() - drawnAt < SLICE_MS) return undefined;
      setFraction(done);
      return new Promise((resolve) => setTimeout(resolve)).then(() => {
        drawnAt = performance.now();
      });
    }).finally(() => setFraction(null));
  }, []);
  return [fraction, run];
}
