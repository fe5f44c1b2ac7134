import { openAsync } from '@op-engineering/op-sqlite';
import type { Database } from '../ports/database';

export async function openDatabase(file: { name: string; location?: string }): Promise<Database> {
  const db = await openAsync(file);
  return {
    execute: async (sql, params) => (await db.execute(sql, params)).rows,
    close: () => db.closeAsync(),
  };
}
