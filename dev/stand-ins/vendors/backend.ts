import type { Database, SqlValue } from '../../../src/ports/database';

/** How the vendors behave. A refusing store turns every purchase down. */
export type Condition = 'online' | 'offline' | 'hanging' | 'refusing';

/** What a vendor's servers would be: a database apart from the book, and a network in between. */
export interface Backend {
  sql<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  condition(): Promise<Condition>;
  setCondition(condition: Condition): Promise<unknown>;
  /** Rejects when offline, and never settles when hanging. */
  reach(): Promise<void>;
}

const TABLES = [
  'network (id INTEGER PRIMARY KEY, condition TEXT)',
  'account (id INTEGER PRIMARY KEY, paid INTEGER, trialEnds INTEGER, onThisPhone INTEGER)',
  'events (id TEXT PRIMARY KEY, deviceId TEXT, at TEXT, name TEXT, fields TEXT)',
];

export function createBackend(open: () => Promise<Database>): Backend {
  let opened: Promise<Database> | undefined;

  async function prepare(): Promise<Database> {
    const db = await open();
    for (const table of TABLES) await db.execute(`CREATE TABLE IF NOT EXISTS ${table}`);
    return db;
  }

  const sql = async <Row>(text: string, params?: SqlValue[]): Promise<Row[]> =>
    (await (opened ??= prepare())).execute(text, params) as Promise<Row[]>;

  const condition = async (): Promise<Condition> =>
    (await sql<{ condition: Condition }>('SELECT * FROM network'))[0]?.condition ?? 'online';

  return {
    sql,
    condition,
    setCondition: (next) => sql('INSERT OR REPLACE INTO network VALUES (1, ?)', [next]),
    async reach() {
      const now = await condition();
      if (now === 'offline') throw new Error('The network is down.');
      if (now === 'hanging') await new Promise(() => undefined);
    },
  };
}
