/** Hears how far a long job has got, from 0 to 1. The job waits for it, which lets a screen draw. */
export type Pace = (fraction: number) => Promise<void> | void;

export async function mapPaced<Item, Output>(
  items: readonly Item[],
  pace: Pace | undefined,
  work: (item: Item) => Output | Promise<Output>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const item of items) {
    // Waiting only when there is something to wait for keeps a long list of small jobs quick.
    const drawing = pace?.(outputs.length / items.length);
    if (drawing) await drawing;
    const output = work(item);
    outputs.push(output instanceof Promise ? await output : output);
  }
  return outputs;
}
