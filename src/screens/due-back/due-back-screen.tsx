import { useIsFocused } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listDueBack, readInvitation, type DueClient } from '../../book/due-back';
import { dueBackText } from '../../i18n/text/due-back';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { IconButton } from '../../ui/button';
import { Column, Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SplitRow } from '../../ui/split-row';
import { Empty } from '../../ui/states';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useBook, useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { dotted } from '../shared/naming';
import { RatingTag } from '../shared/rating-tag';
import { useReachOut } from '../shared/reach-out';
import { useFormat } from '../shared/shop';
import { useReportFailure } from '../shared/write';
import { DueSheet } from './due-sheet';
import { useInvitationText, useRoughSpan } from './wording';

function DueRow({ due }: { due: DueClient }): ReactNode {
  const t = useText(dueBackText);
  const book = useBook();
  const format = useFormat();
  const roughly = useRoughSpan();
  const invitationText = useInvitationText();
  const reachOut = useReachOut();
  const reportFailure = useReportFailure();
  const { client, daysLate, spent } = due;

  async function invite(): Promise<void> {
    const invitation = await book.read(readInvitation, client.id).catch(reportFailure);
    if (invitation)
      await reachOut(client, invitationText(client.name, invitation), t('messaged', client));
  }

  const message = (
    <IconButton
      kind="secondary"
      icon={MessageCircle}
      label={t('messageName', client)}
      onPress={invite}
    />
  );
  return (
    <SplitRow onPress={() => openSheet(DueSheet, { due, onInvite: invite })} buttons={message}>
      <Inline>
        <Text variant="strong">{client.name}</Text>
        <RatingTag rating={client.rating} />
      </Inline>
      <Hint>{dotted(t('overdue', { span: roughly(daysLate) }), format.money(spent))}</Hint>
    </SplitRow>
  );
}

export function DueBackScreen(): ReactNode {
  const t = useText(dueBackText);
  const list = useRead(listDueBack, useToday(), { enabled: useIsFocused() });
  const firstDrifted = list?.find(({ drifted }) => drifted);

  return (
    <Screen title={t('dueBack')} scroll={false}>
      {list?.length === 0 && (
        <Empty icon={CalendarClock} title={t('nobodyDue')} detail={t('nobodyDueHint')} />
      )}
      {!!list?.length && (
        <List
          data={list}
          extraData={firstDrifted}
          keyExtractor={({ client }) => client.id}
          renderItem={({ item }) => (
            <>
              {item === firstDrifted && (
                <Text variant="label" tone="muted" role="heading" style={styles.heading}>
                  {t('drifted')}
                </Text>
              )}
              <DueRow due={item} />
            </>
          )}
          ListHeaderComponent={
            <Column inset style={{ paddingBottom: space.sm }}>
              <Hint>{t('whoIsDue')}</Hint>
            </Column>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.xl },
});
