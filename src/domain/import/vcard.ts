// The vCard libraries leave version 2.1's quoted-printable undecoded, and Android still writes it.
import { asLines, wellFormed } from '../text';
import { decode } from './decode';
import { checkCount, FileFault } from './limits';
import type { Person } from './people';

interface Property {
  /** Apple ties a number to its label with a shared prefix: item1.TEL, item1.X-ABLabel. */
  group: string | undefined;
  name: string;
  params: string;
  value: string;
}

const PROPERTY = /^(?:([\w-]+)\.)?([\w-]+)(;(?:"[^"]*"|[^:"]){0,500})?:/;
const QUOTED_PRINTABLE = /quoted-printable/i;

function unquote(value: string, charset: string | undefined): string {
  try {
    return value.replace(/(?:=[\dA-F]{2})+/gi, (run) => {
      const bytes = run
        .slice(1)
        .split('=')
        .map((hex) => parseInt(hex, 16));
      return decode(Uint8Array.from(bytes), charset);
    });
  } catch {
    // An unknown charset: the mark makes a name count as garbled.
    return '\ufffd';
  }
}

/** A value's parts, which semicolons separate. */
function partsOf({ params, value }: Property): string[] {
  const text = QUOTED_PRINTABLE.test(params)
    ? unquote(value, /charset="?([\w-]+)/i.exec(params)?.[1]).replace(/\r\n?/g, '\n')
    : value;
  return wellFormed(text)
    .replace(/\\([nN\\,;:"])|;/g, (_, escaped?: string) => escaped?.replace(/n/i, '\n') ?? '\0')
    .split('\0');
}

function personOf(card: readonly Property[]): Person[] {
  const all = (name: string): Property[] => card.filter((property) => property.name === name);
  const textOf = (property?: Property): string =>
    property ? partsOf(property).join(';').trim() : '';
  const first = (name: string): string => textOf(all(name)[0]);
  const parts = (name: string): string[] => all(name).slice(0, 1).flatMap(partsOf);

  if (/^group$/i.test(first('KIND') || first('X-ADDRESSBOOKSERVER-KIND'))) return [];
  const [family, given, middle] = parts('N');
  const labels = new Map(all('X-ABLABEL').map(({ group, value }) => [group, value]));
  const name =
    first('FN') || [given, middle, family].join(' ').trim() || first('NICKNAME') || parts('ORG')[0];
  const phones = all('TEL').map((phone) => ({
    label: `${phone.params} ${labels.get(phone.group) ?? ''}`,
    number: textOf(phone).replace(/^tel:/i, ''),
  }));
  return [{ name: name ?? '', phones, notes: asLines(all('NOTE').map(textOf)) }];
}

/** Reads vCard 2.1, 3.0 and 4.0. */
export function readCards(text: string): Person[] {
  checkCount(text.match(/^BEGIN:VCARD/gim)?.length ?? 0);
  const people: Person[] = [];
  // Version 2.1 can nest one card in another.
  const open: Property[][] = [];
  let last: Property | undefined;
  let softBreak = false;
  for (const line of text.split('\n')) {
    const edge = /^\ufeff?(BEGIN|END):VCARD\s*$/i.exec(line)?.[1]?.toUpperCase();
    if (edge) {
      if (edge === 'BEGIN') open.push([]);
      else people.push(...personOf(open.pop() ?? []));
      last = undefined;
      continue;
    }
    let rest: string = softBreak ? line : line.slice(1);
    if (!last || !(softBreak || /^[ \t]/.test(line))) {
      const [head, group, name = '', params = ''] = PROPERTY.exec(line) ?? [];
      if (head === undefined) continue;
      last = { group, name: name.toUpperCase(), params, value: '' };
      open.at(-1)?.push(last);
      rest = line.slice(head.length);
    }
    softBreak = QUOTED_PRINTABLE.test(last.params) && rest.trimEnd().endsWith('=');
    if (last.name !== 'PHOTO') last.value += softBreak ? rest.trimEnd().slice(0, -1) : rest;
  }
  if (open.length > 0 || people.length === 0) throw new FileFault('cutShort');
  return people;
}
