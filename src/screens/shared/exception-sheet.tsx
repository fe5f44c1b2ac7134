import type { ReactNode } from 'react';
import { bookingsDuring } from '../../book/bookings';
import { removeException, saveException } from '../../book/exceptions';
import type { Exception } from '../../domain/model';
import { exceptionSchema } from '../../domain/schemas';
import { overlaps } from '../../domain/spans';
import { at, dayOf, timeOf, type Day } from '../../domain/time';
import { hoursText } from '../../i18n/text/hours';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { ChipWrap } from '../../ui/chip';
import { Field, FieldError, Labelled } from '../../ui/field';
import { Notice } from '../../ui/states';
import { BarberChips } from './barber-choice';
import { useRead } from './book';
import { DateChip } from './date-picker';
import { FormSheet, useEditor } from './form';
import { RemoveButton } from './remove-button';
import { TimeChip } from './time-picker';
import { useWrite } from './write';

type Unsaved = Omit<Exception, 'id'> & { id?: string };

function ExceptionSheet({
  exception: { id, ...initial },
  onClose,
}: {
  exception: Unsaved;
  onClose: () => void;
}): ReactNode {
  const t = useText(hoursText);
  const write = useWrite();
  const editor = useEditor({
    initial,
    schema: exceptionSchema,
    async onSave(exception) {
      if (await write(saveException, { id, ...exception }, { done: t('saved') })) onClose();
    },
  });
  const { kind, barberId, start, end } = editor.values;
  // An end at midnight is shown as 24:00 of the day before.
  const lastDay = dayOf(end - 1);
  const endTime = end - at(lastDay);
  const affected = (
    useRead(bookingsDuring, { start, end }, { enabled: kind === 'off' }) ?? []
  ).filter(
    (booking) =>
      booking.status === 'booked' &&
      booking.barberId === (barberId ?? booking.barberId) &&
      overlaps(booking, { start, end }),
  );

  return (
    <FormSheet
      title={t(kind === 'off' ? 'timeOff' : 'extraOpening')}
      editor={editor}
      onClose={onClose}
      extra={
        id !== undefined && <RemoveButton id={id} remove={removeException} onRemoved={onClose} />
      }
    >
      <BarberChips
        nobodyLabel={t('wholeShop')}
        value={barberId}
        onChange={(chosen) => editor.set({ barberId: chosen })}
      />
      <Labelled label={t('from')}>
        <ChipWrap>
          <DateChip
            label={t('firstDay')}
            value={dayOf(start)}
            onChange={(day) =>
              editor.set({
                start: at(day, timeOf(start)),
                end: at(lastDay === dayOf(start) ? day : Math.max(day, lastDay), endTime),
              })
            }
          />
          <TimeChip
            label={t('from')}
            value={timeOf(start)}
            onChange={(time) => editor.set({ start: at(dayOf(start), time) })}
          />
        </ChipWrap>
      </Labelled>
      <Labelled label={t('until')}>
        <ChipWrap>
          {kind === 'off' && (
            <DateChip
              label={t('lastDay')}
              value={lastDay}
              onChange={(day) => editor.set({ end: at(day, endTime) })}
            />
          )}
          <TimeChip
            label={t('until')}
            isEnd
            value={endTime}
            onChange={(time) => editor.set({ end: at(lastDay, time) })}
          />
        </ChipWrap>
      </Labelled>
      <FieldError>{editor.error('form')}</FieldError>
      <Field label={t('reason')} {...editor.field('note')} />
      {affected.length > 0 && (
        <Notice warning text={t('stillBooked', { count: affected.length })} />
      )}
    </FormSheet>
  );
}

export const editException = (exception: Unsaved): Promise<unknown> =>
  openSheet(ExceptionSheet, { exception });

/** Time off starts as the whole day, and an opening as a morning. */
export function addException(
  kind: Exception['kind'],
  day: Day,
  barberId: string | null = null,
): Promise<unknown> {
  const span =
    kind === 'off'
      ? { start: at(day), end: at(day + 1) }
      : { start: at(day, 9 * 60), end: at(day, 14 * 60) };
  return editException({ kind, barberId, note: '', ...span });
}
