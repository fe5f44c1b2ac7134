import Papa from 'papaparse';
import { unguard } from '../spreadsheet';
import { headerScore, rolesByContent, rolesByHeader, type Role } from './columns';
import { checkCount, FileFault } from './limits';
import { isGarbledName } from './tidy';
import { looksLikePhone } from './people';

export interface Table {
  /** Empty when the file has no header. */
  header: string[];
  rows: string[][];
  /** One for each column. */
  roles: Role[];
}

// In a tie the earlier wins, since commas also turn up inside names and notes.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROWS = 200;
const SAMPLE_CHARACTERS = 50_000;
const MAX_TITLE_ROWS = 20;
const MAX_COLUMNS = 500;

/** The one that splits the most rows. Papa's own guess is thrown by a title row. */
function delimiterOf(text: string): string {
  const shares = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_CHARACTERS), {
      delimiter,
      skipEmptyLines: true,
    });
    return data.filter((row) => row.length > 1).length / (data.length || 1);
  });
  return DELIMITERS[shares.indexOf(Math.max(...shares))] ?? ',';
}

function splitRows(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let rowNumber = 0;
  // Papa takes a quote after a space for part of the text.
  const tight = text.replace(/"[^"]*"|([,;\t|]) +(?=")/g, (found, mark?: string) => mark ?? found);
  Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber++;
      // An unclosed quote swallows the rows after it, which would lose clients unseen.
      if (errors.length > 0) throw new FileFault('openQuote', rowNumber);
      if (data.length > MAX_COLUMNS) throw new FileFault('unknownKind');
      const cells = data.map((cell) => unguard(cell.trim()));
      if (cells.some(Boolean)) checkCount(rows.push(cells) - MAX_TITLE_ROWS);
    },
  });
  return rows;
}

/** The row near the top that names the most columns, or -1. */
function findHeader(sample: readonly string[][]): number {
  const firstPhone = sample.findIndex((row) => row.some(looksLikePhone));
  const scores = sample.slice(0, MAX_TITLE_ROWS).map((row, index) => {
    const score = row.some(looksLikePhone) ? 0 : headerScore(row, sample.slice(index + 1));
    // Under a letterhead's number a header can still follow, but one telling word is only a note.
    return score === 1 && firstPhone >= 0 && index > firstPhone ? 0 : score;
  });
  const best = Math.max(1, ...scores);
  // A title such as "Clients" reads like a header of one column, and gives way to the real one.
  return best === 1 ? scores.lastIndexOf(best) : scores.indexOf(best);
}

const TITLE =
  /^#|\b(?:clientes|clients|customers|contacts|contactos|contatos|list|lista|listado)\b/i;
const TOTAL = /^#|^(?:grand |sub)?total(?:s|es)?(?:(?: de)? (?:client|customer)\w*)?[\s:\d]*$/i;

const isCaption = (row: readonly string[] | undefined, pattern: RegExp): boolean =>
  !!row && pattern.test(row.find(Boolean) ?? '') && !row.some(looksLikePhone);

/** Some garbled names pass for real ones, so where many show it, none of the file is trusted. */
function checkEncoding({ rows, roles }: Table): void {
  const suspect = rows.flatMap((row) =>
    row.filter(
      (cell, column) =>
        (roles[column] === 'name' || roles[column] === 'surname') && /[^ -~]/.test(cell),
    ),
  );
  const garbled = suspect.filter(isGarbledName);
  if (garbled.length > suspect.length / 4) throw new FileFault('wrongEncoding', garbled[0]);
}

export function readTable(text: string): Table {
  const delimiter = delimiterOf(text);
  const all = splitRows(text.replace(/^(?:sep=.|```\w*)(?=\n)|\n```$/gi, ''), delimiter);
  const headerAt = findHeader(all.slice(0, SAMPLE_ROWS));
  const header = all[headerAt] ?? [];
  const last = header.length - 1;
  const rows = all
    .slice(headerAt < 0 ? all.findIndex((row) => !isCaption(row, TITLE)) : headerAt + 1)
    .filter((row) => row.some((cell, column) => cell !== header[column]))
    // Cells past the header come from a separator typed in the last column.
    .map((row) =>
      last >= 0 && row.length > header.length
        ? [...row.slice(0, last), row.slice(last).filter(Boolean).join(`${delimiter} `)]
        : row,
    );
  while (isCaption(rows.at(-1), TOTAL)) rows.pop();
  checkCount(rows.length);
  if (rows.length === 0) throw new FileFault('empty');

  const sample = rows.slice(0, SAMPLE_ROWS);
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const roles = headerAt < 0 ? rolesByContent(sample, width) : rolesByHeader(header, sample);
  const table = { header, rows, roles };
  checkEncoding(table);
  return table;
}
