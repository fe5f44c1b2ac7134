import * as v from 'valibot';
import { MAX_LENGTH, name, text } from './schemas';

export const TOKENS = ['name', 'service', 'date', 'time'] as const;
export type Token = (typeof TOKENS)[number];

export const templateSchema = v.object({
  name: name(MAX_LENGTH.name),
  body: v.pipe(text(MAX_LENGTH.notes), v.trim(), v.nonEmpty('required')),
});

// Phone keyboards add capitals and spaces of their own, as in "{ Name }".
const TOKEN = new RegExp(`\\{ *(${TOKENS.join('|')}) *\\}`, 'gi');

/** One pass, so a value that looks like a token stays as it is. */
export const fillTemplate = (body: string, values: Record<Token, string>): string =>
  body.replace(TOKEN, (_, token: string) => values[token.toLowerCase() as Token]);

/** What a client would receive with its braces still on: misspelt and half-deleted tokens. */
export const unknownTokens = (body: string): string[] => [
  ...new Set(
    body.match(/\{[^{}\n]*\}|\{\w*|\w{0,20}\}/g)?.filter((found) => found.search(TOKEN) < 0),
  ),
];

/** Puts a token in place of the selected text, apart from the words around it. */
export function insertToken(
  body: string,
  { start, end }: { start: number; end: number },
  token: Token,
): { body: string; caret: number } {
  const head = `${body.slice(0, start).replace(/[^\s(¡¿"“*_]$/, '$& ')}{${token}}`;
  return { body: head + body.slice(end).replace(/^[^\s.,;:!?)"”*_]/, ' $&'), caret: head.length };
}
