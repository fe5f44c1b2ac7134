import type { Pace } from '../../domain/progress';
import { BadBackup } from './fault';

const PIECE_BYTES = 128 * 1024;
/** Far more than any one record, or everything outside the lists, can take up. */
const MAX_UNPARSED = 1_000_000;

// Runs to the next bracket outside a string, or to a string that does not end in this piece.
const TO_NEXT_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"[\]{}]*)*/y;

function parse<Value>(json: string): Value {
  try {
    return JSON.parse(json) as Value;
  } catch {
    throw new BadBackup('garbled');
  }
}

/** With no piece, checks that no character was left unfinished. */
function decode(decoder: TextDecoder, piece?: Uint8Array): string {
  try {
    return decoder.decode(piece, { stream: piece !== undefined });
  } catch {
    throw new BadBackup('notText');
  }
}

/**
 * What `JSON.parse` gives for an object in a file, without seconds of frozen screen on a large one.
 * The items of its lists are parsed a piece at a time. The outline around them is parsed last.
 */
export async function parseInPieces(
  bytes: Uint8Array,
  pace: Pace,
  pieceBytes = PIECE_BYTES,
): Promise<Record<string, unknown>> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const lists: unknown[][][] = [];
  let batches: unknown[][] | null = null;
  let outline = '';
  let text = '';
  let at = 0;
  let depth = 0;

  function take(length: number): string {
    const taken = text.slice(0, length);
    text = text.slice(length);
    at -= length;
    return taken;
  }

  /** Does nothing unless an item of the list starts at `end`, and all before it is valid. */
  function takeItemsBefore(end: number): void {
    if (!batches) return;
    try {
      // A 0 stands in for the item at `end`, so that the comma before it is checked too.
      batches.push((JSON.parse(`[${text.slice(0, end)} 0]`) as unknown[]).slice(0, -1));
      [text, at, depth] = [text.slice(end), 0, 2];
    } catch {
      // The text is left to be scanned, or to fail when its list ends.
    }
  }

  for (let offset = 0; offset < bytes.length; offset += pieceBytes) {
    await pace(offset / bytes.length);
    text += decode(decoder, bytes.subarray(offset, offset + pieceBytes));
    if (/^\s*[^\s{]/.test(outline || text)) throw new BadBackup('otherFormat');
    // The last brace nearly always opens a record, and a right guess spares scanning up to it.
    takeItemsBefore(Math.max(0, text.lastIndexOf('{')));
    let lastItem = 0;
    for (;;) {
      TO_NEXT_BRACKET.lastIndex = at;
      TO_NEXT_BRACKET.test(text);
      at = TO_NEXT_BRACKET.lastIndex;
      const mark = text[at];
      if (mark === undefined || mark === '"') break;
      const opens = mark === '{' || mark === '[';
      at++;
      depth += opens ? 1 : -1;
      if (opens && depth === 3) {
        lastItem = at - 1;
      } else if (mark === '[' && depth === 2) {
        // In the outline, a list holds only its number.
        outline += take(at) + lists.length;
        lists.push((batches = []));
        lastItem = 0;
      } else if (batches && depth === 1) {
        batches.push(parse(`[${take(at - 1)}]`));
        batches = null;
      }
    }
    if (lastItem > 0) takeItemsBefore(lastItem);
    if (outline.length + text.length > MAX_UNPARSED) throw new BadBackup('garbled');
  }

  outline += text;
  if (depth > 0 || outline.trim() === '') throw new BadBackup('cutOff');
  decode(decoder);
  return Object.fromEntries(
    Object.entries(parse<object>(outline)).map(([key, value]: [string, unknown]) => [
      key,
      Array.isArray(value) ? lists[value[0] as number]?.flat() : value,
    ]),
  );
}
