import type { Region } from '../domain/model';
import type { Instant } from '../domain/time';

export interface System {
  now(): Instant;
  /** The phone's IANA time zone at this moment. */
  zone(): string;
  region(): Region;
  newId(): string;
  /** Calls back whenever the app returns to the foreground. Returns a function that stops it. */
  onResume(listener: () => void): () => void;
}
