import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { searchClients } from '../../book/clients';
import { clientHabits } from '../../book/habits';
import { ownLength, totalPrice } from '../../domain/lines';
import type { Booking, ClientSummary, Line } from '../../domain/model';
import type { Repeat } from '../../domain/repeats';
import { draftSchema, type Draft } from '../../domain/schemas';
import { nameOrPhone } from '../../domain/text';
import { at, DAY, dayOf, timeOf, weekdayOf, type TimeOfDay } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { Field, FieldError } from '../../ui/field';
import { Column, Inline, Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { BarberChoice } from '../shared/barber-choice';
import { useBook } from '../shared/book';
import { usePlacement } from '../shared/booking';
import { useNow } from '../shared/clock';
import { useCountry } from '../shared/country';
import { useEditor, type Editor, type Faults } from '../shared/form';
import { useNaming } from '../shared/naming';
import { useFormat, useShop } from '../shared/shop';
import { useUnsavedGuard } from '../shared/unsaved';
import { useFreeTimes, When } from '../shared/when';
import { useReportFailure } from '../shared/write';
import { ClientField } from './client-field';
import { withClient, type FormValues } from './form-values';
import { LinesField } from './lines';
import { RepeatRow, RepeatSheet } from './repeat';

export interface Submission {
  draft: Draft & { lines: Line[] };
  /** The client as they are shown. */
  name: string;
  repeat: Repeat | null;
  /** Lets the screen be left without a question. */
  release: () => void;
}

interface FormProps {
  title: string;
  initial: FormValues;
  /** The appointment being edited. */
  saved?: Booking;
  onSave: (submission: Submission) => Promise<void>;
}

/** The chosen time, or else the first free one, or else the next slot or the opening. */
function useStartTime(values: FormValues, id?: string): TimeOfDay {
  const now = useNow();
  const { week, slotStepMin } = useShop().settings;
  const [free] = useFreeTimes(values.day, { ...values, id })?.slots ?? [];
  const nextSlot = Math.min(DAY - slotStepMin, Math.ceil(timeOf(now) / slotStepMin) * slotStepMin);
  const fallback =
    values.day === dayOf(now) ? nextSlot : (week[weekdayOf(values.day)]?.open ?? 9 * 60);
  return values.time ?? (free ? timeOf(free.start) : fallback);
}

export function AppointmentForm({ title, initial, saved, onSave }: FormProps): ReactNode {
  const t = useText(bookingText);
  const book = useBook();
  const shop = useShop();
  const format = useFormat();
  const naming = useNaming();
  const country = useCountry();
  const reportFailure = useReportFailure();

  const editor: Editor<FormValues> = useEditor({
    initial,
    schema: draftSchema,
    read: ({ client, text, isNewClient, ...rest }) => ({
      ...rest,
      start: at(rest.day),
      client: client?.id ?? (isNewClient || text.trim() ? { name: text } : null),
    }),
    async onSave({ client, ...draft }, values): Promise<Faults<FormValues> | void> {
      // Left to follow the first free time, the form would jump to the next one as it closes.
      if (values.time === null) set({ time: timeOf(start) });
      const submit = (own: Draft['client'], name: string): Promise<void> =>
        onSave({ draft: { ...draft, start, client: own }, name, repeat: values.repeat, release });
      if (client === null || typeof client === 'string')
        return submit(client, naming.client(values.client));
      if (values.isNewClient)
        return country.withPhone({ text: values.phone }, (phone) =>
          submit({ ...client, phone }, client.name),
        );
      // A name left in the search becomes a client only if it cannot be someone in the book.
      const [match] = await book.read(searchClients, { text: values.text, limit: 1 });
      if (match || nameOrPhone(values.text).name === '') return { client: 'chooseClient' };
      return submit(client, client.name);
    },
  });
  const { values, set } = editor;
  const release = useUnsavedGuard(editor.changed);
  const start = at(values.day, useStartTime(values, saved?.id));
  const lengthMin = saved && ownLength(saved);
  const placement = usePlacement()({ ...values, id: saved?.id, start, lengthMin });
  const editRepeat = (): unknown =>
    openSheet(RepeatSheet, { start, repeat: values.repeat, onChange: (repeat) => set({ repeat }) });

  async function pick(client: ClientSummary): Promise<void> {
    const habits = await book.read(clientHabits, client.id).catch(reportFailure);
    set(withClient(values, client, habits?.usual ?? null, shop));
  }

  const footer = (
    <>
      <FieldError>
        {editor.error('client') ??
          editor.error('phone') ??
          editor.error('lines') ??
          editor.error('notes')}
      </FieldError>
      <Inline gap="lg">
        <Column style={{ flexShrink: 1 }}>
          <Text variant="time">{format.span(placement)}</Text>
          <Hint>{`${t('total')} ${format.money(totalPrice(values.lines))}`}</Hint>
        </Column>
        <Button grow kind="primary" label={t('save')} onPress={editor.submit} />
      </Inline>
    </>
  );

  return (
    <Screen
      title={title}
      footer={footer}
      actions={!saved && <IconButton icon={RepeatIcon} label={t('repeat')} onPress={editRepeat} />}
    >
      <ClientField
        editor={editor}
        near={{ start: at(initial.day, initial.time ?? DAY / 2), barberId: initial.barberId }}
        autoFocus={!saved && initial.time !== null}
        onPick={pick}
      />
      <LinesField lines={values.lines} onChange={(lines) => set({ lines, linesChosen: true })} />
      <Section title={t('when')}>
        <When placement={placement} onChange={set} />
        {values.repeat && <RepeatRow start={start} repeat={values.repeat} onPress={editRepeat} />}
      </Section>
      <BarberChoice
        value={values.barberId}
        onChange={(barberId) => set({ barberId, openBarberIds: [] })}
      />
      <Section inset>
        <Field label={t('notes')} multiline {...editor.field('notes')} error={undefined} />
      </Section>
    </Screen>
  );
}
