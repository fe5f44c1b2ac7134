import type { Rating } from '../model';
import { asLines, fold } from '../text';
import type { Role } from './columns';
import type { Person } from './people';
import type { Table } from './table';

const RATING_WORDS: [Rating, RegExp][] = [
  ['vip', /^vip$/],
  ['reliable', /^(?:reliable|de confianza|confiavel)$/],
  ['problematic', /^problematic[oa]?$/],
];
const YES = /^(?:y|yes|true|1|s[ií]|sim|verdadero|verdadeiro)$/i;
const NAME_THEN_PHONE = /^(\D{1,80}?)[ :–-]+([+(]{0,2}\d[\d ().-]{6,20})$/;

function ratingOf(word: string | undefined, blocked = ''): Rating | undefined {
  if (YES.test(blocked)) return 'problematic';
  return word ? RATING_WORDS.find(([, words]) => words.test(fold(word)))?.[0] : undefined;
}

/** Puts codes that have columns of their own before a number that lacks them. */
function dialled(number: string, dialCode = '', areaCode = ''): string {
  if (!/^(?!00)[\d ().-]+$/.test(number)) return number;
  const country = /^\+?(\d{1,3})$/.exec(dialCode)?.[1];
  return [country && `+${country}`, areaCode, number].filter(Boolean).join(' ');
}

export function peopleIn({ header, rows, roles }: Table): Person[] {
  const phoneColumns = roles.flatMap((role, column) => (role === 'phone' ? column : []));
  // Google puts each number's kind in the column before it.
  const labelColumns = header.map((title) => /^phone.*(?:label|type)$/i.test(title));

  return rows.map((row) => {
    const cells: Partial<Record<Role, string[]>> = {};
    row.forEach((cell, column) => cell && (cells[roles[column] ?? 'skip'] ??= []).push(cell));
    const { name = [], surname = [], alias = [], notes = [] } = cells;
    const whole = [...name, ...surname].join(' ') || (alias[0] ?? '');
    // A list typed in a notes app has both on one line.
    const [, before = whole, after] =
      (phoneColumns.length === 0 && NAME_THEN_PHONE.exec(whole)) || [];
    const phones = phoneColumns.map((column) => ({
      label: (labelColumns[column - 1] ? row[column - 1] : header[column]) ?? '',
      number: dialled(row[column] ?? '', cells.dialCode?.[0], cells.areaCode?.[0]),
    }));
    return {
      name: before,
      phones: after ? [{ label: '', number: after }] : phones,
      notes: asLines(notes),
      rating: ratingOf(cells.rating?.[0], cells.blocked?.[0]),
    };
  });
}
