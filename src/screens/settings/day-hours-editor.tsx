import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import type { Week } from '../../domain/hours';
import { week as weekSchema } from '../../domain/schemas';
import type { Span } from '../../domain/spans';
import { weekdaysFrom, type Weekday } from '../../domain/time';
import { toggled } from '../../domain/toggled';
import { capitalised } from '../../i18n/format';
import { hoursText } from '../../i18n/text/hours';
import { useText } from '../../i18n/use-text';
import { IconButton } from '../../ui/button';
import { Chip, ChipWrap, Choice } from '../../ui/chip';
import { FieldError, Labelled } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormSheet, useEditor } from '../shared/form';
import { useFormat, useShop } from '../shared/shop';
import { TimeChip } from '../shared/time-picker';

const LUNCH: Span = { start: 13 * 60, end: 14 * 60 };

function SpanChips({
  labels,
  span,
  onChange,
  children,
}: {
  labels: [string, string];
  span: Span;
  onChange: (span: Span) => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <Inline wrap>
      <TimeChip
        label={labels[0]}
        value={span.start}
        onChange={(start) => onChange({ ...span, start })}
      />
      <Text aria-hidden>–</Text>
      <TimeChip
        label={labels[1]}
        isEnd
        value={span.end}
        onChange={(end) => onChange({ ...span, end })}
      />
      {children}
    </Inline>
  );
}

interface DayHoursProps {
  week: Week;
  weekday: Weekday;
  onSave: (week: Week) => Promise<boolean>;
  onClose: () => void;
}

export function DayHoursEditor({ week, weekday, onSave, onClose }: DayHoursProps): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const others = weekdaysFrom(useShop().settings.weekStart).filter((other) => other !== weekday);
  const usual = week[weekday] ??
    week.find((hours) => hours !== null) ?? { open: 9 * 60, close: 18 * 60, breaks: [] };
  const editor = useEditor({
    initial: { ...usual, isOpen: week[weekday] !== null, days: [weekday] },
    schema: v.object({ form: weekSchema }),
    read: ({ isOpen, days, ...hours }) => ({
      form: week.map((own, index) =>
        days.includes(index as Weekday) ? (isOpen ? hours : null) : own,
      ),
    }),
    async onSave({ form }) {
      if (await onSave(form)) onClose();
    },
  });
  const { isOpen, open, close, breaks, days } = editor.values;
  const replaceBreak = (index: number, ...spans: Span[]): void =>
    editor.set({ breaks: breaks.flatMap((own, place) => (place === index ? spans : own)) });
  const title = capitalised(format.weekday(weekday));

  return (
    <FormSheet title={title} editor={editor} onClose={onClose}>
      <Choice
        label={title}
        options={[true, false].map((value) => ({ value, label: t(value ? 'open' : 'closed') }))}
        value={isOpen}
        onChange={(value) => editor.set({ isOpen: value })}
      />
      {isOpen && (
        <>
          <SpanChips
            labels={[t('opens'), t('closes')]}
            span={{ start: open, end: close }}
            onChange={({ start, end }) => editor.set({ open: start, close: end })}
          />
          {breaks.map((span, index) => (
            <Labelled key={index} label={t('break')}>
              <SpanChips
                labels={[t('breakStarts'), t('breakEnds')]}
                span={span}
                onChange={(changed) => replaceBreak(index, changed)}
              >
                <IconButton icon={X} label={t('removeBreak')} onPress={() => replaceBreak(index)} />
              </SpanChips>
            </Labelled>
          ))}
          <ChipWrap>
            <Chip
              icon={Plus}
              label={t('addBreak')}
              onPress={() => editor.set({ breaks: [...breaks, LUNCH] })}
            />
          </ChipWrap>
        </>
      )}
      <FieldError>{editor.error('form')}</FieldError>
      <Labelled label={t('sameOn')}>
        <ChipWrap>
          {others.map((other) => (
            <Chip
              key={other}
              role="checkbox"
              label={format.weekday(other, 'weekdayShort')}
              selected={days.includes(other)}
              onPress={() => editor.set({ days: toggled(days, other) })}
            />
          ))}
        </ChipWrap>
      </Labelled>
    </FormSheet>
  );
}
