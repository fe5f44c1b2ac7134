import { fold } from '../text';
import { looksLikePhone } from './people';

export const ROLES = [
  'name',
  'surname',
  'phone',
  'notes',
  'alias',
  'dialCode',
  'areaCode',
  'rating',
  'blocked',
  'skip',
] as const;

/** What a column holds. An alias, such as a nickname or company, is used only where there is no name. */
export type Role = (typeof ROLES)[number];

/** A header's meaning, some of which depend on the other columns. */
type Heading = Role | 'given' | 'middle' | 'full' | 'nameOrPhone';

const OWNER = /\b(?:clients?|customers?|clientes?|contacts?|contactos?|contatos?)\b/g;
const FILLER = /\b(?:de|del|do|da|of|the|s|required|optional|obligatorio|opcional)\b|[^a-z ]/g;

// The first match wins.
const HEADINGS: [Heading, RegExp][] = [
  [
    'given',
    /^(?:first|given|fore) ?(?:names?)?$|^(?:primer nombre|primeiro nome|nombre pila|nome proprio|fname)$/,
  ],
  ['middle', /^(?:(?:middle|additional) ?name|segundo (?:nombre|nome)|nome meio)$/],
  [
    'surname',
    /^(?:last|family|sur) ?names?$|^(?:last|lname|ultimo nome|sobrenomes?)$|^(?:primer |segundo )?apellidos?(?: [pm]aterno)?$/,
  ],
  [
    'full',
    /^(?:full|display) ?name$|^(?:nombres?|nome|name) (?:completo|(?:y |e |and )?(?:apellidos?|sobrenome|apelido|surname))$|^(?:apellidos? (?:y )?nombres?|first (?:and )?last name)$/,
  ],
  ['name', /^(?:names?|nombres?|nomes?)$/],
  [
    'alias',
    /^(?:nick ?name|apodo|alias|alcunha|apelidos?|empresa|(?:company|organi[sz]ation)(?: name)?|file as)$/,
  ],
  [
    'dialCode',
    /^(?:phone |mobile )?(?:(?:country|dial|dialling|calling) ?code|prefijo|ddi|indicativo|codigo pais)$/,
  ],
  [
    'skip',
    /fax|pager|assist|asistente|tty|label|type|tipo|accept|acepta|aceita|consent|marketing|verified/,
  ],
  [
    'notes',
    /\b(?:notes?|notas?|memo|comments?|comentarios?|remarks?|obs|observa[cs]\w+|anota[cs]\w+|descri[pc]\w+)\b/,
  ],
  [
    'phone',
    /phone|mobile|whats|\b(?:tel|tele[fm]\w+|tlf|tlfno|tfno|telf|tlm|fones?|fono|cell?|celular\w*|movil\w*|mob|zap)\b|^(?:landline|fi[jx]o|particular)$/,
  ],
  ['areaCode', /^(?:area code|ddd|lada|codigo area)$/],
  ['rating', /^(?:rating|valoracion|avaliacao)$/],
  ['blocked', /^(?:is )?(?:blocked|blacklisted|bloquead[oa])$/],
  ['nameOrPhone', /^(?:number|numero|num|no|n)$/],
];

function headingOf(header: string): Heading {
  const folded = fold(header.slice(0, 80));
  const words = folded.replace(OWNER, '').replace(FILLER, '').replace(/ +/g, ' ').trim();
  if (words === '') return /[a-z]{6}/.test(folded) ? 'nameOrPhone' : 'skip';
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'skip';
}

type Rows = readonly (readonly string[])[];

const isText = (cell: string): boolean => /[a-z\u00c0-\ud7ff]/i.test(cell) && !cell.includes('@');
const isName = (cell: string): boolean =>
  isText(cell) && !/[;!=<>{}]/.test(cell) && cell.split(/ (?=[a-z])/i).length <= 6;

const isOneWord = (cell: string): boolean => !cell.includes(' ');

function mostly(rows: Rows, column: number, test: (cell: string) => boolean): boolean {
  const cells = rows.flatMap((row) => row[column] || []);
  return cells.length > 0 && cells.filter(test).length >= cells.length / 2;
}

/** How many of a row's cells name a column. Zero unless one heads the names or, truly, the phones. */
export function headerScore(row: readonly string[], below: Rows): number {
  const headings = row.map(headingOf);
  const leads = headings.some((heading, column) =>
    heading === 'phone'
      ? mostly(below, column, looksLikePhone)
      : ['name', 'given', 'full', 'nameOrPhone'].includes(heading),
  );
  return leads ? headings.filter((heading) => heading !== 'skip').length : 0;
}

/** With no header: the first text is the name, a surname may follow before the phone, and the rest is notes. */
export function rolesByContent(rows: Rows, width: number): Role[] {
  const roles = Array.from({ length: width }, (_, column): Role => {
    if (mostly(rows, column, looksLikePhone)) return 'phone';
    return mostly(rows, column, isText) ? 'notes' : 'skip';
  });
  const name = roles.findIndex((role, column) => role === 'notes' && mostly(rows, column, isName));
  if (name < 0) return roles;
  roles[name] = 'name';
  if (roles[name + 1] === 'notes' && roles.includes('phone', name) && mostly(rows, name, isOneWord))
    roles[name + 1] = 'surname';
  return roles;
}

export function rolesByHeader(header: readonly string[], rows: Rows): Role[] {
  const headings = header.map(headingOf);
  const has = (heading: Heading): boolean => headings.includes(heading);
  // "Apelido" is a surname in Portugal, where nearly everyone has one, and a nickname in Brazil.
  const isSurname = (column: number): boolean =>
    /^apelido/i.test(header[column] ?? '') &&
    !has('surname') &&
    mostly(rows, headings.indexOf(has('given') ? 'given' : 'name'), isOneWord);

  const roles = headings.map((heading, column): Role => {
    if (heading === 'given' || heading === 'middle') return 'name';
    if (heading === 'name') return has('given') ? 'alias' : 'name';
    const inParts = has('given') || (has('name') && has('surname'));
    if (heading === 'full') return inParts || has('name') ? 'alias' : 'name';
    if (heading === 'surname' && has('full') && !inParts) return 'skip';
    if (heading === 'alias' && isSurname(column)) return 'surname';
    if (heading === 'nameOrPhone')
      return !has('phone') && mostly(rows, column, looksLikePhone) ? 'phone' : 'skip';
    return heading;
  });
  if (roles.includes('name')) return roles;
  const free = roles.flatMap((role, column) =>
    role === 'skip' && mostly(rows, column, isName) ? column : [],
  );
  const name = free.find((column) => headings[column] === 'nameOrPhone') ?? free[0];
  return roles.map((role, column) => (column === name ? 'name' : role));
}
