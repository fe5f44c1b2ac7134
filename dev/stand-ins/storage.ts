import { openDatabase } from '../../src/device/database';
import type { Storage } from '../../src/ports/storage';

export const storage: Storage = { open: () => openDatabase({ name: 'book.db' }) };
