import type { Template } from '../domain/model';
import { valid } from '../domain/schemas';
import { templateSchema } from '../domain/templates';
import { insert, update, type Stored } from './rows';
import type { Tx } from './tx';

export async function listTemplates(tx: Tx): Promise<Template[]> {
  const rows = await tx.all<Stored<Template>>('SELECT * FROM templates ORDER BY rowid');
  return rows.map((row) => ({ ...row, isDefault: row.isDefault === 1 }));
}

/** Null chooses the standard reminder, which is not stored since it follows the app's language. */
export async function chooseTemplate(tx: Tx, id: string | null): Promise<void> {
  await tx.run('UPDATE templates SET isDefault = id IS ?', [id]);
}

/** Changes the template with that id, or adds one and makes it the default. */
export async function saveTemplate(
  tx: Tx,
  { id, ...input }: Pick<Template, 'name' | 'body'> & { id: string | null },
): Promise<void> {
  const fields = valid(templateSchema, input);
  if (id !== null) return update(tx, 'templates', id, fields);
  const added = tx.newId();
  await insert(tx, 'templates', [{ id: added, ...fields, isDefault: true }]);
  await chooseTemplate(tx, added);
}

export async function removeTemplate(tx: Tx, id: string): Promise<void> {
  await tx.run('DELETE FROM templates WHERE id = ?', [id]);
}
