import { useLocalSearchParams } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { readProfile } from '../../book/habits';
import { findTwins, mergeClients } from '../../book/merge';
import type { Identity, Twins } from '../../domain/merge';
import { asLines } from '../../domain/text';
import { mergeText } from '../../i18n/text/merge';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { List } from '../../ui/list';
import { Tag } from '../../ui/marks';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { useBook, useRead } from '../shared/book';
import { ClientSheet } from '../shared/client-search';
import { useCountry } from '../shared/country';
import { useReportFailure, useWrite } from '../shared/write';
import { MergeSheet } from './merge-sheet';

/** With an `id`, it merges into that client and returns to their profile. */
export function MergeScreen(): ReactNode {
  const t = useText(mergeText);
  const book = useBook();
  const write = useWrite();
  const reportFailure = useReportFailure();
  const { show } = useCountry();
  const { id: opened } = useLocalSearchParams<{ id?: string }>();
  const twins = useRead(findTwins)?.filter(
    ({ pair }) => !opened || pair.some(({ id }) => id === opened),
  );

  async function merge(first: string, second: string): Promise<void> {
    const [id, otherId] = second === opened ? [second, first] : [first, second];
    const profiles = Promise.all([id, otherId].map((own) => book.read(readProfile, own)));
    const [client, other] = (await profiles.catch(reportFailure)) ?? [];
    const identity =
      client &&
      other &&
      (await ask<Identity>((answer) => <MergeSheet pair={[client, other]} onAnswer={answer} />));
    if (!identity) return;
    const done = t('merged', { name: identity.name });
    if ((await write(mergeClients, { id, otherId, ...identity }, { done })) && opened) goBack();
  }

  const pickClient = (title: string, taken?: string): Promise<string | null> =>
    ask<string>((answer) => (
      <ClientSheet
        title={title}
        onClose={() => answer(null)}
        onPick={({ id }) =>
          id === taken ? showToast({ text: t('sameRecord'), failed: true }) : answer(id)
        }
      />
    ));

  async function choose(): Promise<void> {
    const first = opened ?? (await pickClient(t('firstRecord')));
    const second = first && (await pickClient(t('chooseOther'), first));
    if (first && second) await merge(first, second);
  }

  const row = ({ pair: [a, b], shared }: Twins): ReactNode => (
    <Row
      title={`${a.name} + ${b.name}`}
      detail={asLines([show(a.phone), show(b.phone)])}
      trailing={<Tag label={t(shared)} />}
      onPress={() => merge(a.id, b.id)}
    />
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={
        <Button kind="primary" label={t(opened ? 'chooseOther' : 'chooseTwo')} onPress={choose} />
      }
    >
      {twins?.length === 0 && (
        <Empty icon={Merge} title={t('noneLikely')} detail={t('noneLikelyHint')} />
      )}
      {!!twins?.length && (
        <List
          data={twins}
          keyExtractor={({ pair }) => pair[1].id}
          renderItem={({ item }) => row(item)}
          ListHeaderComponent={<Section title={t('likely')} />}
        />
      )}
    </Screen>
  );
}
