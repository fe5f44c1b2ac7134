import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactNode } from 'react';
import type { Candidate } from '../../domain/import/people';
import { clientText } from '../../i18n/text/clients';
import { importText } from '../../i18n/text/import';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Empty, Notice, Progress } from '../../ui/states';
import { space } from '../../ui/theme';
import { useHandOver } from '../shared/messaging';
import { usePace } from '../shared/pace';
import { usePorts } from '../shared/ports';
import { useFormat } from '../shared/shop';
import { ClientPreview } from './client-preview';
import { ContactPicker } from './contact-picker';
import { useAddressBook } from './use-address-book';
import { useCandidates } from './use-candidates';

const WHEN_EMPTY = {
  granted: { title: 'noContacts', detail: undefined, next: 'tryAgain' },
  limited: { title: 'noneShared', detail: 'limited', next: 'shareMore' },
  denied: { title: 'noAccess', detail: 'accessHint', next: 'allowAccess' },
  blocked: { title: 'noAccess', detail: 'accessHint', next: 'openSettings' },
  failed: { title: 'contactsNotRead', detail: undefined, next: 'tryAgain' },
} as const;

export function ContactsScreen(): ReactNode {
  const t = useText(importText);
  const title = useText(clientText)('importContacts');
  const format = useFormat();
  const handOver = useHandOver();
  const { contacts, links } = usePorts();
  const [fraction, runPaced] = usePace();
  const { access, entries, reload } = useAddressBook(runPaced);
  const candidatesOf = useCandidates(runPaced);
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const [candidates, setCandidates] = useState<Candidate[] | null>(null);

  const chosen = { count: selected.size, number: format.number(selected.size) };
  const progress = fraction !== null && <Progress label={t('reading')} fraction={fraction} />;
  const openSettings = (): Promise<unknown> => handOver(links.openSystemSettings());
  const shareMore = (): Promise<unknown> => contacts.shareMore().then(reload, openSettings);

  async function review(): Promise<void> {
    const people = entries
      .map(({ contact }) => contact)
      .filter(({ contactRef }) => selected.has(contactRef));
    setCandidates(await candidatesOf(people));
  }

  if (candidates) {
    return (
      <ClientPreview title={title} source="contacts" candidates={candidates}>
        <Row
          icon={BookUser}
          title={t('contactsChosen', chosen)}
          value={t('change')}
          onPress={() => setCandidates(null)}
        />
      </ClientPreview>
    );
  }

  if (entries.length === 0) {
    const state = access === 'asking' ? undefined : WHEN_EMPTY[access];
    const actions = { tryAgain: reload, allowAccess: reload, shareMore, openSettings };
    return (
      <Screen title={title} footer={progress}>
        {state && (
          <Empty icon={BookUser} title={t(state.title)} detail={state.detail && t(state.detail)}>
            <Button kind="primary" label={t(state.next)} onPress={actions[state.next]} />
            <Button
              kind="quiet"
              label={t('importFile')}
              onPress={() => router.replace('/import/file')}
            />
          </Empty>
        )}
      </Screen>
    );
  }

  const next = (
    <Button
      kind="primary"
      label={selected.size > 0 ? t('review', chosen) : t('chooseContacts')}
      disabled={selected.size === 0}
      onPress={review}
    />
  );
  return (
    <Screen title={title} scroll={false} footer={progress || next}>
      {access === 'limited' && (
        <Column inset style={{ paddingBottom: space.md }}>
          <Notice text={t('limited')}>
            <Button label={t('shareMore')} onPress={shareMore} />
          </Notice>
        </Column>
      )}
      <ContactPicker entries={entries} selected={selected} onChange={setSelected} />
    </Screen>
  );
}
