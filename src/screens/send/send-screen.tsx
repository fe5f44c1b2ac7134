import CheckCheck from 'lucide-react-native/icons/check-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { dropMessages, markSent, readOutbox } from '../../book/outbox';
import { bundled, type Bundle, type Message } from '../../domain/outbox';
import { dayOf } from '../../domain/time';
import { messageText } from '../../i18n/text/messages';
import { sendText } from '../../i18n/text/send';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chip';
import { Column, Inline, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { goBack, Screen } from '../../ui/screen';
import { Empty, Progress } from '../../ui/states';
import { Text } from '../../ui/text';
import { useBook, useRead } from '../shared/book';
import { Bubble } from '../shared/bubble';
import { useCountry } from '../shared/country';
import { useMessageClient, useWordings, useWriteMessage } from '../shared/messaging';
import { dotted, useNaming } from '../shared/naming';
import { useOffersText } from '../shared/offers';
import { useFormat } from '../shared/shop';
import { useReportFailure, useWrite } from '../shared/write';

const MOST_LISTED = 12;

interface UpNextProps {
  messages: readonly Message[];
  /** Brings that appointment's message to the front. */
  onPick: (id: string) => void;
}

function UpNext({ messages, onPick }: UpNextProps): ReactNode {
  const t = useText(sendText);
  const format = useFormat();
  const naming = useNaming();
  const unlisted = messages.length - MOST_LISTED;
  return (
    <Section title={t('next')}>
      {messages.slice(0, MOST_LISTED).map(({ kind, booking: { id, client, start } }) => (
        <Row
          key={id}
          title={client.name}
          detail={dotted(t(kind), naming.day(dayOf(start)), !client.phone && t('noPhone'))}
          value={format.time(start)}
          trailing={null}
          onPress={() => onPick(id)}
        />
      ))}
      {unlisted > 0 && <Row tone="muted" title={t('more', { number: unlisted })} />}
    </Section>
  );
}

export function SendScreen(): ReactNode {
  const t = useText(sendText);
  const standard = useText(messageText);
  const book = useBook();
  const write = useWrite();
  const country = useCountry();
  const fill = useWriteMessage();
  const timesText = useOffersText();
  const messageClient = useMessageClient();
  const reportFailure = useReportFailure();
  const wordings = useWordings();
  const outbox = useRead(readOutbox, undefined, { follows: 'clock' });
  const [wordingId, setWordingId] = useState<string | null>();
  const [pickedId, setPickedId] = useState<string>();
  const [total, setTotal] = useState(0);
  const [sent, setSent] = useState(0);

  if (!outbox || !wordings) return <Screen title={t('title')} />;
  const queue = bundled(outbox);
  if (queue.length > total) setTotal(queue.length);
  const current = queue.find(({ booking }) => booking.id === pickedId) ?? queue[0];
  const rest = queue.filter((message) => message !== current);
  if (!current) {
    return (
      <Screen
        title={t('title')}
        footer={<Button kind="primary" label={t('finish')} onPress={goBack} />}
      >
        <Empty
          icon={CheckCheck}
          title={t('finished')}
          detail={sent > 0 ? t('sentCount', { count: sent }) : t('finishedHint')}
        />
      </Screen>
    );
  }

  const { id, client } = current.booking;
  const wording = wordings.all.find((one) => one.id === wordingId) ?? wordings.usual;

  function textOf({ kind, booking, others }: Bundle): string {
    const text = fill(kind === 'reminder' ? wording.body : standard(kind), booking);
    if (others.length === 0) return text;
    const also = t(kind === 'moved' ? 'alsoMoved' : 'alsoCancelled', { times: timesText(others) });
    return `${text}\n\n${also}`;
  }

  async function send(): Promise<void> {
    // The screen can be a moment behind the book, as after a double tap.
    const latest = await book.read(readOutbox).catch(reportFailure);
    const bundle = bundled(latest ?? []).find(({ booking }) => booking.id === id);
    if (!bundle || !(await messageClient(bundle.booking.client, textOf(bundle)))) return;
    const otherIds = bundle.others.map((other) => other.id);
    if (await write(markSent, { kind: bundle.kind, id, otherIds })) setSent((count) => count + 1);
  }

  function skip(bundles: readonly Bundle[]): Promise<unknown> {
    const ids = bundles.flatMap(({ booking, others }) => [booking, ...others]).map((own) => own.id);
    return write(dropMessages, ids, { done: t('skipped', { count: bundles.length }) });
  }

  return (
    <Screen
      // Picking a client from far down the list scrolls back to their message.
      key={pickedId}
      title={t('title')}
      actions={
        rest.length > 0 && <Button kind="quiet" label={t('skipAll')} onPress={() => skip(queue)} />
      }
      footer={
        <Inline>
          <Column>
            <Button label={t('skip')} onPress={() => skip([current])} />
          </Column>
          <Button
            grow
            kind="primary"
            icon={Send}
            label={t('sendTo', { name: client.name.replace(/ .*/, '') })}
            onPress={send}
          />
        </Inline>
      }
    >
      <Column inset gap="lg">
        {total > 1 && (
          <Progress
            label={t('position', { number: total - rest.length, total })}
            fraction={1 - queue.length / total}
          />
        )}
        <Column aria-live="polite">
          <Text variant="title">{client.name}</Text>
          <Text tone="muted">
            {dotted(t(current.kind), country.show(client.phone) || t('noPhone'))}
          </Text>
        </Column>
        <Bubble>{textOf(current)}</Bubble>
        {current.kind === 'reminder' && wordings.all.length > 1 && (
          <Choice
            label={t('template')}
            options={wordings.all.map((one) => ({ value: one.id, label: one.name }))}
            value={wording.id}
            onChange={setWordingId}
          />
        )}
      </Column>
      {rest.length > 0 && <UpNext messages={rest} onPick={setPickedId} />}
    </Screen>
  );
}
