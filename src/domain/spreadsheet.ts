import Papa from 'papaparse';

/** Numbers take the locale's decimal mark. Text stays text, and null is an empty cell. */
export type Cell = string | number | null;
export type AddRows = (rows: readonly (readonly Cell[])[]) => void;

// Text that already starts with an apostrophe gains another, so that reading it back is exact.
const FORMULA = /^'*\s*[=+\-@\t\r]/;

const guard = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

/** Drops the apostrophe that keeps a spreadsheet from running a cell as a formula. */
export const unguard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/** Starts a CSV file that Excel opens correctly in that locale. */
export function startSpreadsheet(locale: string, append: (text: string) => void): AddRows {
  const decimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const write = (cell: Cell): string =>
    typeof cell === 'number'
      ? String(cell).replace('.', decimalComma ? ',' : '.')
      : guard(cell ?? '');
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  append('\ufeff');
  return (rows) => {
    if (rows.length === 0) return;
    const cells = rows.map((row) => row.map(write));
    append(`${Papa.unparse(cells, { delimiter: decimalComma ? ';' : ',' })}\r\n`);
  };
}
