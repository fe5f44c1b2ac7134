import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// Hermes decodes only UTF-8, and Node 20 gets Windows-1252's curly quotes wrong.
Object.assign(globalThis, { TextDecoder });

/** Reads UTF-8, UTF-16 and Windows-1252, or the encoding given. */
export const decode = (bytes: Uint8Array, encoding?: string): string =>
  ensureString(bytes, { encoding });
