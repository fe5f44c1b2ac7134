/** Takes the share of a job that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** A long job awaits this between its steps. */
export type Step = (fraction: number) => Promise<void>;

const BUSY_MS = 40;

/** Every so often, reports progress and gives the screen a turn. */
export function paced(onProgress: OnProgress): Step {
  let restedAt = -Infinity;
  return async (fraction) => {
    if (performance.now() - restedAt < BUSY_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = performance.now();
  };
}

/** For a part of a job, which fills that stretch of its progress. */
export const between =
  (step: Step, from: number, to: number): Step =>
  (fraction) =>
    step(from + (to - from) * fraction);

/** For a job that goes through `total` records, a number at a time. */
export function counting<Result>(
  step: (fraction: number) => Result,
  total: number,
): (more: number) => Result {
  let done = 0;
  return (more) => step((done += more) / total);
}
