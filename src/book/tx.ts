import type { Instant, Stamp, WallTime } from '../domain/time';
import { stampOf } from '../domain/time';
import { Refusal } from '../domain/refusal';
import { wallAt } from '../domain/zone';
import type { Database, SqlValue } from '../ports/database';
import type { System } from '../ports/system';

/** A query's or command's turn at the database, with the clock as it stood when the turn began. */
export interface Tx {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** The first row. Refuses as `missing` when there is none. */
  one<Row>(sql: string, params?: SqlValue[]): Promise<Row>;
  run(sql: string, params?: SqlValue[]): Promise<unknown>;
  newId(): string;
  readonly instant: Instant;
  readonly stamp: Stamp;
  readonly zone: string;
  readonly now: WallTime;
}

/** A query or a command. They call one another freely, since only the book opens transactions. */
export type Operation<Input, Output> = (tx: Tx, input: Input) => Promise<Output>;

export function createTx(db: Database, system: System): Tx {
  const instant = system.now();
  const all = <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> =>
    db.execute(sql, params) as Promise<Row[]>;
  let now: WallTime | undefined;
  return {
    all,
    run: all,
    async one<Row>(sql: string, params?: SqlValue[]): Promise<Row> {
      const [row] = await all<Row>(sql, params);
      if (row === undefined) throw new Refusal('missing');
      return row;
    },
    newId: () => system.newId(),
    instant,
    stamp: stampOf(instant),
    get zone() {
      return system.zone();
    },
    get now() {
      return (now ??= wallAt(instant, system.zone()));
    },
  };
}

export async function inTransaction<Output>(tx: Tx, work: () => Promise<Output>): Promise<Output> {
  await tx.run('BEGIN IMMEDIATE');
  try {
    const output = await work();
    await tx.run('COMMIT');
    return output;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the first error is the one worth reporting.
    await tx.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
