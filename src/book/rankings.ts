import type { Money } from '../domain/money';
import { DONE_IN_SCOPE, scopeParams, type Scope } from './scope';
import type { Tx } from './tx';

interface Ranked {
  id: string;
  name: string;
  count: number;
  revenue: Money;
}

export type Rankings = Record<'services' | 'clients', Ranked[]>;

const TOP = 5;

const topServices = (tx: Tx, scope: Scope): Promise<Ranked[]> =>
  tx.all(
    `SELECT id, name, count, revenue FROM (
       SELECT serviceId, count(*) AS count, sum(price) AS revenue
       FROM appointments JOIN lines ON appointmentId = id WHERE ${DONE_IN_SCOPE} GROUP BY serviceId)
     JOIN services ON id = serviceId ORDER BY count DESC, revenue DESC, name LIMIT ${TOP}`,
    scopeParams(scope),
  );

const topClients = (tx: Tx, scope: Scope): Promise<Ranked[]> =>
  tx.all(
    `SELECT id, name, count, revenue FROM (
       SELECT clientId, count(*) AS count, sum(totalPrice) AS revenue
       FROM appointments INDEXED BY appointmentsByStart
       WHERE ${DONE_IN_SCOPE} AND clientId IS NOT NULL GROUP BY clientId
       HAVING clientId NOT IN (SELECT id FROM clients WHERE deleted)
       ORDER BY revenue DESC, count DESC, clientId LIMIT ${TOP})
     JOIN clients ON id = clientId ORDER BY revenue DESC, count DESC, folded`,
    scopeParams(scope),
  );

export async function readRankings(tx: Tx, scope: Scope): Promise<Rankings> {
  // Asked together, so that the database does not wait on a busy screen between the two.
  const [services, clients] = await Promise.all([topServices(tx, scope), topClients(tx, scope)]);
  return { services, clients };
}
