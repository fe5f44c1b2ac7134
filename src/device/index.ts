import type { Ports } from '../ports';
import { alerts } from './alerts';
import { contacts } from './contacts';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { speech } from './speech';
import { storage } from './storage';
import { system } from './system';

export const phone: Ports = { storage, system, haptics, links, alerts, contacts, speech, files };
