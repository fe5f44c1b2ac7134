import { inTransaction, type Tx } from '../tx';
import { firstBook } from './001-first-book';

/** Append only: a released migration never changes. A book's `user_version` counts those applied. */
export const MIGRATIONS: readonly (readonly string[])[] = [firstBook];

export class NewerBook extends Error {}

/** How many migrations the book has had. Refuses a book from a newer release. */
export async function versionOf(tx: Tx, migrations = MIGRATIONS): Promise<number> {
  const { user_version: applied } = await tx.one<{ user_version: number }>('PRAGMA user_version');
  if (applied > migrations.length) throw new NewerBook();
  return applied;
}

export async function migrate(tx: Tx, migrations = MIGRATIONS): Promise<void> {
  const applied = await versionOf(tx, migrations);
  for (const [index, statements] of migrations.entries()) {
    if (index < applied) continue;
    await inTransaction(tx, async () => {
      for (const statement of statements) await tx.run(statement);
      await tx.run(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
