import { Platform } from 'react-native';
import { phone } from '../src/device';
import { haptics } from '../src/device/haptics';
import type { Ports } from '../src/ports';
import type { Database } from '../src/ports/database';
import { alerts } from './stand-ins/alerts';
import { contacts } from './stand-ins/contacts';
import { files } from './stand-ins/files';
import { loadGraphics } from './stand-ins/graphics';
import { links } from './stand-ins/links';
import { speech } from './stand-ins/speech';
import { storage } from './stand-ins/storage';
import { system } from './stand-ins/system';
import { vendors } from './stand-ins/vendors';

export const inBrowser = Platform.OS === 'web';

const services: Ports = inBrowser
  ? { system, haptics, storage, links, alerts, contacts, speech, files, loadGraphics }
  : phone;

/** The app's own connection, which the panel closes before it rewrites the book. */
export const opened: { db?: Promise<Database> } = {};

export const ports: Ports = {
  ...services,
  ...vendors,
  storage: { ...services.storage, open: () => (opened.db = services.storage.open()) },
};
