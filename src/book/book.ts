import { Refusal } from '../domain/refusal';
import type { Database } from '../ports/database';
import type { System } from '../ports/system';
import { countLimited, enforceLimits } from './limits';
import { createTx, inTransaction, type Operation, type Tx } from './tx';
import { forgetChanges, keepLatestChange, revertLogged, unwatchTables, watchTables } from './undo';

export interface Change {
  /** False when only facts about this phone changed, which leaves the last Undo on offer. */
  records: boolean;
}

export interface Written<Output> {
  value: Output;
  /** Takes the write back. Refused once the records have changed again; null if none changed. */
  undo: (() => Promise<void>) | null;
}

/** The only way to the database. Calls take turns, so no read sees half a write. */
export interface Book {
  read<Output>(query: Operation<void, Output>): Promise<Output>;
  read<Input, Output>(query: Operation<Input, Output>, input: NoInfer<Input>): Promise<Output>;
  /** One transaction, held to the plan's limits, undoable, and announced after its commit. */
  write<Output>(command: Operation<void, Output>): Promise<Written<Output>>;
  write<Input, Output>(
    command: Operation<Input, Output>,
    input: NoInfer<Input>,
  ): Promise<Written<Output>>;
  /** A write that replaces the records wholesale: exempt from limits, and too large to undo. */
  replace<Input, Output>(command: Operation<Input, Output>, input: NoInfer<Input>): Promise<Output>;
  subscribe(listener: (change: Change) => void): () => void;
  close(): Promise<void>;
}

/** Expects a migrated database. */
export async function createBook(db: Database, system: System): Promise<Book> {
  const listeners = new Set<(change: Change) => void>();
  let queue: Promise<unknown> = Promise.resolve();
  let lastLogged = 0;
  let undoable: number | null = null;

  function takeTurn<Output>(work: (tx: Tx) => Promise<Output>): Promise<Output> {
    const turn = queue.then(() => work(createTx(db, system)));
    queue = turn.catch(() => undefined);
    return turn;
  }

  function announce(change: Change): void {
    // Each runs apart from the write, so a listener's fault cannot make a saved change look failed.
    for (const listener of listeners) void Promise.resolve(change).then(listener);
  }

  async function writeForGood<Output>(tx: Tx, work: () => Promise<Output>): Promise<Output> {
    const output = await inTransaction(tx, async () => {
      const value = await work();
      await forgetChanges(tx);
      return value;
    });
    undoable = null;
    announce({ records: true });
    return output;
  }

  const undo = (change: number): Promise<void> =>
    takeTurn(async (tx) => {
      if (change !== undoable) throw new Refusal('undoExpired');
      await writeForGood(tx, () => revertLogged(tx));
    });

  await takeTurn(watchTables);

  return {
    read: <Input, Output>(query: Operation<Input, Output>, input?: Input) =>
      takeTurn((tx) => query(tx, input as Input)),

    write: <Input, Output>(command: Operation<Input, Output>, input?: Input) =>
      takeTurn(async (tx): Promise<Written<Output>> => {
        const { value, logged } = await inTransaction(tx, async () => {
          const before = await countLimited(tx);
          const output = await command(tx, input as Input);
          await enforceLimits(tx, before);
          return { value: output, logged: await keepLatestChange(tx, lastLogged) };
        });
        const records = logged > lastLogged;
        if (records) undoable = lastLogged = logged;
        announce({ records });
        return { value, undo: records ? () => undo(logged) : null };
      }),

    replace: (command, input) =>
      takeTurn((tx) =>
        writeForGood(tx, async () => {
          await unwatchTables(tx);
          const output = await command(tx, input);
          await watchTables(tx);
          return output;
        }),
      ),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => takeTurn(() => db.close()),
  };
}
