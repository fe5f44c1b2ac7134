import type { Day, Instant } from '../domain/time';

/** `askable` can still be granted from the app; `denied` only from the phone's settings. */
export type AlertPermission = 'granted' | 'askable' | 'denied';

export interface Alert {
  at: Instant;
  title: string;
  body: string;
  /** The day that a tap opens. Null is today. */
  day: Day | null;
}

/** Local notifications. */
export interface Alerts {
  /** Comes before the rest. `name` is what Android's settings call these alerts. */
  prepare(name: string): Promise<AlertPermission>;
  request(): Promise<AlertPermission>;
  /** Leaves exactly these scheduled. One that is already due shows at once if the phone is late with it. */
  replace(alerts: readonly Alert[]): Promise<void>;
  /** Reports taps, starting with one that launched the app. Returns a function that stops it. */
  onOpen(listener: (day: Day | null) => void): () => void;
}
