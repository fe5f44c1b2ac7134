import { counting, type OnProgress } from '../../domain/progress';
import type { Book } from '../book';
import type { Tx } from '../tx';
import { FORMAT, LISTS, SETTINGS, VERSION, type Part } from './format';
import { countRows, eachPage } from './pages';
import { querySnapshot, type Phone } from './scratch';

interface Output {
  append: (text: string) => void;
  onProgress: OnProgress;
}

const asJson = ({ fields }: Part): string =>
  `json_object(${Object.entries(fields)
    .map(([name, field]) => `'${name}', ${field.write(name)}`)
    .join()})`;

// SQLite writes the JSON a page at a time, so memory does not grow with the book.
async function writeBackup(tx: Tx, { append, onProgress }: Output): Promise<void> {
  const advance = counting(onProgress, await countRows(tx));
  append(`{"format":"${FORMAT}","version":${VERSION},"exportedAt":"${tx.stamp}",\n`);
  for (const [name, list] of Object.entries(LISTS)) {
    const select = `count(*) AS count, group_concat(${asJson(list)}, ',' || char(10)) AS json`;
    let separator = '\n';
    append(`"${name}":[`);
    await eachPage<{ count: number; json: string }>(tx, { ...list, select }, async ([page]) => {
      if (!page) return;
      append(separator + page.json);
      separator = ',\n';
      advance(page.count);
    });
    append('\n],\n');
  }
  const { json } = await tx.one<{ json: string }>(
    `SELECT ${asJson(SETTINGS)} AS json FROM settings`,
  );
  append(`"settings":${json}}\n`);
}

/** Writes the book as it stood at one moment, whatever is saved meanwhile. */
export const exportBackup = (phone: Phone, book: Book, output: Output): Promise<void> =>
  querySnapshot(phone, book.read, (snapshot) => writeBackup(snapshot, output));
