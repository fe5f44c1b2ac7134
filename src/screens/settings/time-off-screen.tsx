import Coffee from 'lucide-react-native/icons/coffee';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { comingExceptions } from '../../book/exceptions';
import type { Span } from '../../domain/spans';
import { DAY, dayOf, timeOf, type Day, type WallTime } from '../../domain/time';
import { hoursText } from '../../i18n/text/hours';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useRead } from '../shared/book';
import { useToday } from '../shared/clock';
import { addException, editException } from '../shared/exception-sheet';
import { dotted, useNaming } from '../shared/naming';
import { useFormat, useShop } from '../shared/shop';

export function TimeOffScreen(): ReactNode {
  const t = useText(hoursText);
  const today = useToday();
  const format = useFormat();
  const naming = useNaming();
  const { barberById } = useShop();
  const exceptions = useRead(comingExceptions);

  function describe({ start, end }: Span): string {
    const [first, last] = [dayOf(start), dayOf(end - 1)];
    const edge = (day: Day, moment: WallTime): string =>
      timeOf(moment) === 0 ? naming.date(day) : `${naming.date(day)}, ${format.time(moment)}`;
    if (first !== last) return `${edge(first, start)} – ${edge(last, end)}`;
    return end - start === DAY
      ? naming.date(first)
      : `${naming.date(first)}, ${format.span({ start, end })}`;
  }

  const footer = (
    <Inline>
      <Button grow label={t('extraOpening')} onPress={() => addException('open', today)} />
      <Button grow kind="primary" label={t('timeOff')} onPress={() => addException('off', today)} />
    </Inline>
  );
  return (
    <Screen title={t('exceptions')} footer={footer}>
      {exceptions?.length === 0 && (
        <Empty icon={Coffee} title={t('noExceptions')} detail={t('exceptionsHint')} />
      )}
      {exceptions?.map((exception) => (
        <Row
          key={exception.id}
          icon={exception.kind === 'off' ? Coffee : DoorOpen}
          title={describe(exception)}
          detail={dotted(
            t(exception.kind === 'off' ? 'timeOff' : 'extraOpening'),
            barberById(exception.barberId ?? '')?.name,
            exception.note,
          )}
          onPress={() => editException(exception)}
        />
      ))}
    </Screen>
  );
}
