// Facts about this phone rather than the shop. Backups, restores and Undo leave them alone.
import type { Tx } from './tx';

export async function readDeviceFact<Value>(tx: Tx, key: string): Promise<Value | null> {
  const [row] = await tx.all<{ value: string }>('SELECT value FROM device WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function saveDeviceFact(tx: Tx, fact: { key: string; value: unknown }): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO device VALUES (?, ?)', [
    fact.key,
    JSON.stringify(fact.value),
  ]);
}
