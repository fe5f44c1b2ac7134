import type { Step } from '../progress';

/** Maps a long list, giving the screen its turns on the way. */
export async function mapPaced<Item, Output>(
  items: readonly Item[],
  pace: Step | undefined,
  work: (item: Item) => Output | Promise<Output>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const item of items) {
    await pace?.(outputs.length / items.length);
    outputs.push(await work(item));
  }
  return outputs;
}
