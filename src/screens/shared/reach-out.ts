import { markMessaged } from '../../book/due-back';
import type { ClientSummary } from '../../domain/model';
import { useMessageClient } from './messaging';
import { useWrite } from './write';

/** Messages a client and notes it, so that Due back leaves them alone for a while. `done` is shown with Undo. */
export function useReachOut(): (
  client: ClientSummary,
  text?: string,
  done?: string,
) => Promise<boolean> {
  const write = useWrite();
  const messageClient = useMessageClient();
  return async (client, text, done) =>
    (await messageClient(client, text)) &&
    (await write(markMessaged, client.id, { done })) !== null;
}
