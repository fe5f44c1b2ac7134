import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// Hermes decodes UTF-8 alone, and Node 20 gets Windows-1252 wrong. A browser's own decoder must
// stay, since the polyfill's browser build calls it.
if (typeof document === 'undefined') Object.assign(globalThis, { TextDecoder });

/** Reads UTF-8, UTF-16 and Windows-1252, or the encoding given. */
export const decode = (bytes: Uint8Array, encoding?: string): string =>
  ensureString(bytes, { encoding });
