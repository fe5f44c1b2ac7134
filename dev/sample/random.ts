export interface Random {
  /** From 0 up to, not including, 1. */
  next(): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  id(): string;
}

/** A Lehmer generator: the same seed gives the same shop on every engine. */
export function seeded(seed: number): Random {
  let state = seed;
  const next = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const hex = (): string =>
    Math.floor(0x10000 * (1 + next()))
      .toString(16)
      .slice(1);
  return {
    next,
    chance: (probability) => next() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
    id: () => `${hex()}${hex()}-${hex()}-${hex()}-${hex()}-${hex()}${hex()}${hex()}`,
  };
}
