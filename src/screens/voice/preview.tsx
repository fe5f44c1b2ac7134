import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { totalPrice } from '../../domain/lines';
import type { Service } from '../../domain/model';
import { DAY } from '../../domain/time';
import { toggled } from '../../domain/toggled';
import { bookingText } from '../../i18n/text/booking';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { BarberChoice } from '../shared/barber-choice';
import { useToday } from '../shared/clock';
import { pickDay } from '../shared/date-picker';
import { dotted, useNaming } from '../shared/naming';
import { ServiceChips } from '../shared/service-chips';
import { useFormat, useShop } from '../shared/shop';
import { pickTime } from '../shared/time-picker';
import { ClientPart } from './client-part';
import { OtherTimes } from './other-times';
import { Part } from './part';
import { Reply } from './reply';
import type { Proposal } from './use-proposal';

function ServicesPart({ lines, isUsual, fix }: Proposal): ReactNode {
  const t = useText(voiceText);
  const booking = useText(bookingText);
  const format = useFormat();
  const naming = useNaming();
  const hasServices = useShop().activeServices.length > 0;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const ids = lines.map(({ serviceId }) => serviceId);
  const toggle = ({ id }: Service): void => fix({ serviceIds: toggled(ids, id) });
  return (
    <>
      <Part
        icon={Scissors}
        label={t('services')}
        value={lines.length > 0 ? naming.services(lines) : null}
        prompt={hasServices ? t('pickServices') : booking('setUpServices')}
        note={lines.length > 0 && dotted(isUsual && t('theUsual'), format.money(totalPrice(lines)))}
        onPress={() => (hasServices ? setOpen(true) : router.navigate('/settings/services'))}
      />
      {open && (
        <Sheet
          title={t('services')}
          onClose={close}
          footer={<Button kind="primary" label={t('finish')} onPress={close} />}
        >
          <Column inset>
            <ServiceChips selectedIds={ids} onToggle={toggle} />
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function Preview({ withReply, ...proposal }: Proposal & { withReply: boolean }): ReactNode {
  const t = useText(voiceText);
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const { client, day, time, barberId, freeBarberId, fix } = proposal;
  const { isTeam, barberById } = useShop();

  async function fixDay(): Promise<void> {
    const picked = await pickDay(t('date'), day ?? today);
    if (picked !== null) fix({ day: picked });
  }

  async function fixTime(): Promise<void> {
    const picked = await pickTime({ label: t('time'), value: time ?? DAY / 2 });
    if (picked !== null) fix({ time: picked });
  }

  return (
    <>
      <ClientPart client={client} onChange={(picked) => fix({ client: picked })} />
      <Part
        icon={CalendarDays}
        label={t('date')}
        value={day === null ? null : naming.date(day)}
        prompt={t('pickDate')}
        note={day !== null && naming.nearDay(day)}
        onPress={fixDay}
      />
      <Part
        icon={Clock}
        label={t('time')}
        value={time === null ? null : format.time(time)}
        prompt={t('pickTime')}
        note={freeBarberId !== null && dotted(t('free'), isTeam && barberById(freeBarberId)?.name)}
        onPress={fixTime}
      />
      <OtherTimes {...proposal} />
      <ServicesPart {...proposal} />
      {withReply && <Reply {...proposal} />}
      <BarberChoice
        nobodyLabel={t('anyBarber')}
        value={barberId}
        onChange={(picked) => fix({ barberId: picked })}
      />
    </>
  );
}
