import type { Span } from './spans';

export interface Laned<Item> {
  item: Item;
  lane: number;
  /** How many lanes its cluster of overlapping items needs. */
  lanes: number;
}

/** Puts overlapping items side by side. They must be in order of start. */
export function inLanes<Item extends Span>(items: readonly Item[]): Laned<Item>[] {
  const clusters: { ends: number[]; members: { item: Item; lane: number }[] }[] = [];
  for (const item of items) {
    let cluster = clusters.at(-1);
    if (!cluster || cluster.ends.every((end) => end <= item.start))
      clusters.push((cluster = { ends: [], members: [] }));
    const free = cluster.ends.findIndex((end) => end <= item.start);
    const lane = free < 0 ? cluster.ends.length : free;
    cluster.ends[lane] = item.end;
    cluster.members.push({ item, lane });
  }
  return clusters.flatMap(({ ends, members }) =>
    members.map((member) => ({ ...member, lanes: ends.length })),
  );
}
