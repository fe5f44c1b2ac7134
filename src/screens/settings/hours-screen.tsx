import { useState, type ReactNode } from 'react';
import { editBarber } from '../../book/barbers';
import { updateSettings } from '../../book/shop';
import { shiftsOf, type Week } from '../../domain/hours';
import { SLOT_STEPS } from '../../domain/model';
import { weekdaysFrom } from '../../domain/time';
import { capitalised } from '../../i18n/format';
import { hoursText } from '../../i18n/text/hours';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { ChoiceSection } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Row, SwitchRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Hint } from '../../ui/text';
import { BarberChips } from '../shared/barber-choice';
import { useFormat, useShop } from '../shared/shop';
import { useWrite } from '../shared/write';
import { DayHoursEditor } from './day-hours-editor';

export function HoursScreen(): ReactNode {
  const t = useText(hoursText);
  const write = useWrite();
  const format = useFormat();
  const { settings, activeBarbers, isTeam } = useShop();
  const [barberId, setBarberId] = useState<string | null>(null);
  // A barber left alone may still have hours of their own, and those are the ones in force.
  const barber = activeBarbers.find(({ id, week }) => (isTeam ? id === barberId : week));
  const week = barber ? barber.week : settings.week;
  const done = { done: t('saved') };

  const save = async (changed: Week): Promise<boolean> =>
    (await (barber
      ? write(editBarber, { id: barber.id, week: changed }, done)
      : write(updateSettings, { week: changed }, done))) !== null;

  return (
    <Screen title={t('workingHours')}>
      <Column inset>
        <BarberChips nobodyLabel={t('wholeShop')} value={barberId} onChange={setBarberId} />
      </Column>
      {barber && (
        <SwitchRow
          title={t('ownHours')}
          detail={t('followsShop')}
          checked={week !== null}
          onChange={(own) =>
            write(editBarber, { id: barber.id, week: own ? settings.week : null }, done)
          }
        />
      )}
      {week &&
        weekdaysFrom(settings.weekStart).map((weekday) => (
          <Row
            key={weekday}
            title={capitalised(format.weekday(weekday))}
            value={shiftsOf(week[weekday]).map(format.span).join('\n') || t('closed')}
            onPress={() => openSheet(DayHoursEditor, { week, weekday, onSave: save })}
          />
        ))}
      <ChoiceSection
        label={t('slotStep')}
        options={SLOT_STEPS.map((value) => ({ value, label: format.duration(value) }))}
        value={settings.slotStepMin}
        onChange={(slotStepMin) => write(updateSettings, { slotStepMin })}
      >
        <Hint>{t('slotStepHint')}</Hint>
      </ChoiceSection>
    </Screen>
  );
}
