export interface Size {
  barbers: number;
  clients: number;
  /** History stops at whichever of these two is reached first. */
  daysBack: number;
  appointments: number;
  /** The chance that a free stretch of a past day was booked. */
  load: number;
}

const busy = { barbers: 5, load: 0.72 };

/** The benchmark's three books share their recent days, and differ only in how far back they go. */
export const SIZES = {
  sample: { barbers: 3, load: 0.5, clients: 700, daysBack: 365, appointments: Infinity },
  small: { ...busy, clients: 500, daysBack: 21, appointments: Infinity },
  large: { ...busy, clients: 5000, daysBack: Infinity, appointments: 100_000 },
  huge: { ...busy, clients: 50_000, daysBack: Infinity, appointments: 1_000_000 },
} satisfies Record<string, Size>;
