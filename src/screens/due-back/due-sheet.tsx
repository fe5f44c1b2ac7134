import type { ReactNode } from 'react';
import { readInvitation, snoozeClient, type DueClient } from '../../book/due-back';
import type { Day } from '../../domain/time';
import { dueBackText } from '../../i18n/text/due-back';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Labelled } from '../../ui/field';
import { Column, Inline } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Hint } from '../../ui/text';
import type { Action } from '../../ui/touchable';
import { useRead } from '../shared/book';
import { Bubble } from '../shared/bubble';
import { useToday } from '../shared/clock';
import { useNaming } from '../shared/naming';
import { bookOffer } from '../shared/offers';
import { openClient } from '../shared/routes';
import { useFormat } from '../shared/shop';
import { useWrite } from '../shared/write';
import { useInvitationText, useRoughSpan } from './wording';

const SNOOZE_DAYS = [14, 42, 90];

interface DueSheetProps {
  due: DueClient;
  onInvite: Action;
  onClose: () => void;
}

export function DueSheet({ due, onInvite, onClose }: DueSheetProps): ReactNode {
  const t = useText(dueBackText);
  const write = useWrite();
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const roughly = useRoughSpan();
  const invitationText = useInvitationText();
  const { id, name } = due.client;
  const invitation = useRead(readInvitation, id, { follows: 'clock' });
  if (!invitation) return null;
  const serviceIds = invitation.lines.map(({ serviceId }) => serviceId);

  const closeAnd = (action: Action) => () => {
    onClose();
    return action();
  };

  function snooze(until: Day): unknown {
    const done = t('snoozed', { name, date: format.day(until, 'withYear') });
    return write(snoozeClient, { id, until }, { done });
  }

  const footer = (
    <Inline>
      <Button label={t('profile')} onPress={closeAnd(() => openClient(id))} />
      <Button grow kind="primary" label={t('sendTimes')} onPress={closeAnd(onInvite)} />
    </Inline>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      <Column inset gap="md">
        <Hint>{t('habit', { span: roughly(due.rhythmDays), date: naming.date(due.lastDay) })}</Hint>
        <Bubble>{invitationText(name, invitation)}</Bubble>
        {invitation.slots.length > 0 && (
          <Labelled label={t('orBook')}>
            <ChipWrap>
              {invitation.slots.map((slot) => (
                <Chip
                  key={slot.start}
                  label={naming.dayAndTime(slot.start)}
                  spoken={`${t('orBook')}: ${naming.dayAndTime(slot.start)}`}
                  onPress={closeAnd(() => bookOffer(slot, id, serviceIds))}
                />
              ))}
            </ChipWrap>
          </Labelled>
        )}
        <Labelled label={t('snoozeFor')}>
          <ChipWrap>
            {SNOOZE_DAYS.map((days) => (
              <Chip
                key={days}
                label={roughly(days)}
                spoken={`${t('snoozeFor')} ${roughly(days)}`}
                onPress={closeAnd(() => snooze(today + days))}
              />
            ))}
          </ChipWrap>
        </Labelled>
      </Column>
    </Sheet>
  );
}
