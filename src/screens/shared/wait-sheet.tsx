import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { findOpenings, removeWait, saveWait } from '../../book/waitlist';
import { clientSchema } from '../../domain/schemas';
import { daysIn, weekdayOf, type Day } from '../../domain/time';
import { toggled } from '../../domain/toggled';
import { daysLeft, offersIn, PARTS_OF_DAY, wantSchema, type Want } from '../../domain/waitlist';
import { waitlistText } from '../../i18n/text/waitlist';
import { useText } from '../../i18n/use-text';
import { Chip, ChipWrap, Choice } from '../../ui/chip';
import { Field, FieldError, Labelled } from '../../ui/field';
import { Notice } from '../../ui/states';
import { BarberChips } from './barber-choice';
import { useRead } from './book';
import { useNow, useToday } from './clock';
import { useCountry } from './country';
import { pickDay } from './date-picker';
import { FormSheet, useEditor } from './form';
import { useNaming } from './naming';
import { ClientPhoneField } from './phone-field';
import { RemoveButton } from './remove-button';
import { ServiceChips } from './service-chips';
import { useShop } from './shop';
import { useWrite } from './write';

const DAYS_SUGGESTED = 5;

/** The chosen days, among the working days that follow the first of them. */
function DayChips({ days, onChange }: { days: Day[]; onChange: (days: Day[]) => void }): ReactNode {
  const t = useText(waitlistText);
  const today = useToday();
  const naming = useNaming();
  const { settings, activeBarbers } = useShop();
  const [first] = useState(days[0] ?? today);
  const suggested = daysIn({ from: first, to: first + 6 })
    .filter((day) => activeBarbers.some(({ week }) => (week ?? settings.week)[weekdayOf(day)]))
    .slice(0, DAYS_SUGGESTED);

  async function pick(): Promise<void> {
    const day = await pickDay(t('otherDay'), first);
    if (day !== null && !days.includes(day)) onChange([...days, day]);
  }

  return (
    <ChipWrap>
      {[...new Set([...days, ...suggested])]
        .sort((a, b) => a - b)
        .map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={naming.day(day)}
            selected={days.includes(day)}
            onPress={() => onChange(toggled(days, day))}
          />
        ))}
      <Chip icon={CalendarDays} label={t('otherDay')} onPress={pick} />
    </ChipWrap>
  );
}

/** Time that is free now is never announced later, so it is pointed out here. */
function AlreadyFree({ want }: { want: Want }): ReactNode {
  const t = useText(waitlistText);
  const naming = useNaming();
  const openings = useRead(findOpenings, want, { keepPrevious: true });
  const [offer] = offersIn(openings ?? [], useShop().settings.slotStepMin);
  const text = offer
    ? t('alreadyFree', { when: naming.dayAndTime(offer.start) })
    : t('stillWaiting');
  return <Notice text={openings ? text : ''} />;
}

interface WaitSheetProps {
  /** Set for a saved entry. */
  id?: string;
  /** One with no id is created with the entry. */
  client: { id?: string; name: string; phone?: string | null };
  want: Want;
  onSaved?: () => void;
  onClose: () => void;
}

export function WaitSheet({ id, client, want, onSaved, onClose }: WaitSheetProps): ReactNode {
  const t = useText(waitlistText);
  const now = useNow();
  const write = useWrite();
  const country = useCountry();
  const { isTeam, activeServices } = useShop();
  const editor = useEditor({
    initial: { ...want, name: client.name, phone: country.show(client.phone) },
    schema: v.object({ ...wantSchema.entries, name: clientSchema.entries.name }),
    async onSave({ name, ...wanted }, typed) {
      if (daysLeft(wanted, now).length === 0) return { days: 'badDate' };
      return country.withPhone({ text: typed.phone, saved: client.phone }, async (phone) => {
        const entry = { id, client: client.id ?? { name, phone }, ...wanted };
        if (!(await write(saveWait, entry, { done: t('isWaiting', { name }) }))) return;
        onClose();
        onSaved?.();
      });
    },
  });
  const { set } = editor;
  const { serviceIds, days, partOfDay, barberId } = editor.values;

  return (
    <FormSheet
      title={client.id === undefined ? t('addToWaitlist') : `${t('waitlist')}: ${client.name}`}
      editor={editor}
      onClose={onClose}
      extra={id !== undefined && <RemoveButton id={id} remove={removeWait} onRemoved={onClose} />}
    >
      <AlreadyFree want={{ serviceIds, days, partOfDay, barberId }} />
      {client.id === undefined && (
        <>
          <Field label={t('newClient')} autoCapitalize="words" {...editor.field('name')} />
          <ClientPhoneField {...editor.field('phone')} />
        </>
      )}
      <Labelled label={t('days')}>
        <DayChips days={days} onChange={(chosen) => set({ days: chosen })} />
        <FieldError>{editor.error('days') && t('chooseADay')}</FieldError>
      </Labelled>
      <Labelled label={t('partOfDay')}>
        <Choice
          label={t('partOfDay')}
          options={PARTS_OF_DAY.map((value) => ({ value, label: t(value) }))}
          value={partOfDay}
          onChange={(chosen) => set({ partOfDay: chosen })}
        />
      </Labelled>
      {activeServices.length > 0 && (
        <Labelled label={t('services')}>
          <ServiceChips
            selectedIds={serviceIds}
            onToggle={(service) => set({ serviceIds: toggled(serviceIds, service.id) })}
          />
          <FieldError>{editor.error('serviceIds')}</FieldError>
        </Labelled>
      )}
      {isTeam && (
        <Labelled label={t('barber')}>
          <BarberChips
            nobodyLabel={t('anyBarber')}
            value={barberId}
            onChange={(chosen) => set({ barberId: chosen })}
          />
        </Labelled>
      )}
    </FormSheet>
  );
}
