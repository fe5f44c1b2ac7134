export interface Finding {
  claim: string;
  /** Empty when the claim holds. */
  faults: string[];
}

/** How two sets of names differ. */
export const mismatches = (found: string[], wanted: string[]): string[] => [
  ...found.filter((name) => !wanted.includes(name)).map((name) => `unexpected: ${name}`),
  ...wanted.filter((name) => !found.includes(name)).map((name) => `missing: ${name}`),
];
