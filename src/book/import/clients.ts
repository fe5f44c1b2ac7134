import {
  outcomesOf,
  tally,
  type KnownClients,
  type Source,
  type Tally,
} from '../../domain/import/outcomes';
import type { Candidate } from '../../domain/import/people';
import { unpaced, type Pace } from '../../domain/progress';
import { addClients } from '../clients';
import { roomFor } from '../limits';
import type { Tx } from '../tx';

export async function knownClients(tx: Tx): Promise<KnownClients> {
  return {
    known: await tx.all('SELECT folded, phoneKey FROM clients WHERE deleted = 0'),
    room: await roomFor(tx, 'clients'),
  };
}

interface ClientImport {
  candidates: readonly Candidate[];
  source: Source;
  pace?: Pace;
}

const PAGE = 500;

/** Adds the new ones, as far as the plan allows. */
export async function importClients(
  tx: Tx,
  { candidates, source, pace = unpaced }: ClientImport,
): Promise<Tally> {
  const outcomes = outcomesOf(candidates, source, await knownClients(tx));
  const added = candidates.filter((_, index) => outcomes[index] === 'new');
  for (let done = 0; done < added.length; done += PAGE) {
    await pace(done / added.length);
    await addClients(
      tx,
      added.slice(done, done + PAGE).map(({ client }) => client),
    );
  }
  return tally(outcomes);
}
