import { useCallback, useEffect, useState } from 'react';
import { mapPaced } from '../../domain/progress';
import type { ContactsAccess } from '../../ports/contacts';
import type { RunPaced } from '../shared/pace';
import { usePorts } from '../shared/ports';
import { listed, type Listed } from './contact-picker';

interface AddressBook {
  access: ContactsAccess | 'asking' | 'failed';
  entries: Listed[];
}

/** Asks for permission and reads the contacts, at once and again on `reload`. */
export function useAddressBook(runPaced: RunPaced): AddressBook & { reload: () => Promise<void> } {
  const { contacts, system } = usePorts();
  const [state, setState] = useState<AddressBook>({ access: 'asking', entries: [] });

  const reload = useCallback(async () => {
    try {
      const access = await contacts.request();
      const entries =
        access === 'granted' || access === 'limited'
          ? await runPaced(async (pace) =>
              mapPaced(await contacts.list(pace), () => pace(1), listed),
            )
          : [];
      setState({ access, entries });
    } catch {
      setState({ access: 'failed', entries: [] });
    }
  }, [contacts, runPaced]);

  useEffect(() => void reload(), [reload]);
  // The owner may be back from the phone's settings. Anywhere else, asking on resume would prompt in a loop.
  useEffect(
    () => (state.access === 'blocked' ? system.onResume(() => void reload()) : undefined),
    [state.access, system, reload],
  );

  return { ...state, reload };
}
