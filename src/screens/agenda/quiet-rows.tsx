import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exception } from '../../domain/model';
import type { Span } from '../../domain/spans';
import { DAY, dayOf, timeOf, type WallTime } from '../../domain/time';
import { agendaText } from '../../i18n/text/agenda';
import { useText } from '../../i18n/use-text';
import { Icon, type Glyph } from '../../ui/icon';
import { Dot } from '../../ui/marks';
import { Hint, Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { Touchable, type Action } from '../../ui/touchable';
import { editException } from '../shared/exception-sheet';
import { dotted } from '../shared/naming';
import { openNewAppointment } from '../shared/routes';
import { useFormat, useShop } from '../shared/shop';
import type { GapEntry } from './entries';
import { ledger, TimeMargin } from './ledger';

function QuietRow({
  time,
  text,
  icon,
  shaded,
  onPress,
}: {
  time: string;
  text: string;
  icon: Glyph;
  shaded?: boolean;
  onPress: Action;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={dotted(time, text)}
      onPress={onPress}
      style={[
        ledger.line,
        ledger.ruled,
        styles.quiet,
        { borderBottomColor: colors.rule },
        shaded && { backgroundColor: colors.sunken },
      ]}
    >
      <TimeMargin>
        <Text variant="label" tone="muted">
          {time}
        </Text>
      </TimeMargin>
      <Hint grow style={styles.text}>
        {text}
      </Hint>
      <Icon glyph={icon} tone={shaded ? 'muted' : 'accent'} size={20} />
    </Touchable>
  );
}

export function GapRow({ gap: { start, end, owners, barberIds } }: { gap: GapEntry }): ReactNode {
  const t = useText(agendaText);
  const format = useFormat();
  const { isTeam, barberById } = useShop();
  const text = dotted(
    t('free'),
    format.duration(end - start),
    isTeam && owners.map((id) => barberById(id)?.name).join(', '),
  );
  return (
    <QuietRow
      time={format.time(start)}
      text={text}
      icon={Plus}
      onPress={() => openNewAppointment({ day: dayOf(start), time: timeOf(start), barberIds })}
    />
  );
}

export function TimeOffRow({ span, exception }: { span: Span; exception: Exception }): ReactNode {
  const t = useText(agendaText);
  const format = useFormat();
  const allDay = span.end - span.start === DAY;
  const text = dotted(
    exception.note || t('timeOff'),
    allDay ? t('allDay') : format.span(span),
    useShop().barberById(exception.barberId ?? '')?.name,
  );
  return (
    <QuietRow
      shaded
      time={allDay ? '' : format.time(span.start)}
      text={text}
      icon={Coffee}
      onPress={() => editException(exception)}
    />
  );
}

export function NowLine({ now }: { now: WallTime }): ReactNode {
  const t = useText(agendaText);
  const { accent } = useColors();
  const time = useFormat().time(now);
  return (
    <View
      accessible
      role="separator"
      aria-label={`${t('now')}: ${time}`}
      style={[ledger.line, styles.now]}
    >
      <TimeMargin>
        <Text variant="small" tone="accent">
          {time}
        </Text>
      </TimeMargin>
      <Dot color={accent} size={8} />
      <View style={[styles.thread, { backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingRight: 19, paddingVertical: space.xs },
  text: { marginLeft: space.lg },
  now: { gap: 6, paddingRight: 0, paddingVertical: 2 },
  thread: { flex: 1, height: 1.5, marginLeft: -6 },
});
