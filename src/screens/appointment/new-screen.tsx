import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findFreeSlots } from '../../book/availability';
import { getClient } from '../../book/clients';
import { clientHabits } from '../../book/habits';
import { readShop } from '../../book/shop';
import type { Tx } from '../../book/tx';
import { linesFor } from '../../domain/lines';
import { dayOf, parseIsoDay, parseIsoTime } from '../../domain/time';
import { useText } from '../../i18n/use-text';
import { useShowDay } from '../shared/agenda-day';
import { useRead } from '../shared/book';
import { useBookOnce } from '../shared/booking';
import { idsIn, type PrefillParams } from '../shared/routes';
import { useWaitlistOffer } from '../shared/waitlist-offer';
import { AppointmentForm, type Submission } from './appointment-form';
import { BLANK, withClient, type FormValues } from './form-values';

async function startingValues(tx: Tx, params: PrefillParams): Promise<FormValues> {
  const shop = await readShop(tx);
  const active = shop.barbers.filter((barber) => barber.active).map(({ id }) => id);
  const asked = idsIn(params.barberIds).filter((id) => active.includes(id));
  const day = parseIsoDay(params.day ?? '') ?? dayOf(tx.now);
  // Where the choice is open, the barber who is free soonest comes first.
  const slots =
    asked.length === 0 && active.length > 1 ? await findFreeSlots(tx, { from: day, to: day }) : [];
  const openBarberIds =
    asked.length > 0 ? asked : [...new Set([...slots.map(({ barberId }) => barberId), ...active])];
  const values: FormValues = {
    ...BLANK,
    text: params.newClientName ?? '',
    isNewClient: !!params.newClientName,
    day,
    time: parseIsoTime(params.time ?? ''),
    barberId: openBarberIds[0] as string,
    openBarberIds,
    lines: linesFor(idsIn(params.serviceIds), shop.services),
    linesChosen: params.serviceIds !== undefined,
  };
  const client = await getClient(tx, params.clientId ?? '');
  return client && !client.deleted
    ? withClient(values, client, (await clientHabits(tx, client.id)).usual, shop)
    : values;
}

export function NewAppointmentScreen(): ReactNode {
  const t = useText();
  const bookOnce = useBookOnce();
  const showDay = useShowDay();
  const offerWaitlist = useWaitlistOffer();
  const initial = useRead(startingValues, useLocalSearchParams<PrefillParams>(), {
    follows: 'nothing',
  });

  async function save({ draft, name, repeat, release }: Submission): Promise<void> {
    const { client, barberId, start, lines } = draft;
    function leave(): void {
      release();
      showDay(dayOf(start));
    }
    const instead =
      client === null
        ? undefined
        : offerWaitlist(
            { client, barberId, start, serviceIds: lines.map(({ serviceId }) => serviceId) },
            leave,
          );
    if (await bookOnce(draft, { name, repeat, instead })) leave();
  }

  return initial && <AppointmentForm title={t('newAppointment')} initial={initial} onSave={save} />;
}
