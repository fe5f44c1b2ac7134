import type { Alerts } from './alerts';
import type { Contacts } from './contacts';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Speech } from './speech';
import type { Storage } from './storage';
import type { System } from './system';
import type { Vendors } from './vendors';

/** Everything outside the app. An entry point hands these in. */
export interface Ports extends Vendors {
  storage: Storage;
  system: System;
  haptics: Haptics;
  links: Links;
  alerts: Alerts;
  contacts: Contacts;
  speech: Speech;
  files: Files;
  /** Readies the engine that draws charts, where it is not built in. */
  loadGraphics?: () => Promise<void>;
}
