import type { Storage } from '../ports/storage';
import { openDatabase } from './database';

export const storage: Storage = { open: () => openDatabase({ name: 'book.db' }) };
