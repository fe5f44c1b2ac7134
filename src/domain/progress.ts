/** Takes the share of a job that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** A long job awaits this between its steps. */
export type Pace = (fraction: number) => Promise<void>;

const BUSY_MS = 40;

/** Every so often, reports progress and gives the screen a turn. */
export function paced(onProgress: OnProgress): Pace {
  let restedAt = -Infinity;
  return async (fraction) => {
    if (performance.now() - restedAt < BUSY_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve));
    restedAt = performance.now();
  };
}

/** For a job that no screen waits on. */
export const unpaced: Pace = () => Promise.resolve();

/** For a part of a job, which fills that stretch of its progress. */
export const between =
  (pace: Pace, from: number, to: number): Pace =>
  (fraction) =>
    pace(from + (to - from) * fraction);

/** For a job that goes through `total` records, a number at a time. */
export function counting<Result>(
  report: (fraction: number) => Result,
  total: number,
): (more: number) => Result {
  let done = 0;
  return (more) => report((done += more) / total);
}

export async function mapPaced<Item, Output>(
  items: readonly Item[],
  pace: Pace,
  work: (item: Item) => Output | Promise<Output>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const item of items) {
    await pace(outputs.length / items.length);
    outputs.push(await work(item));
  }
  return outputs;
}
