import { useMemo, useState, type ReactNode } from 'react';
import { fold } from '../../domain/text';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { ask } from '../../ui/ask';
import { SearchField } from '../../ui/field';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { CheckRow, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

interface LongList {
  title: string;
  options: readonly { value: string; label: string; detail?: string }[];
  value: string;
}

function SearchSheet({
  title,
  options,
  value,
  onAnswer,
}: LongList & { onAnswer: (value: string | null) => void }): ReactNode {
  const t = useText(pickerText);
  const [text, setText] = useState('');
  const sorted = useMemo(
    () =>
      options
        .map((option) => ({ ...option, folded: fold(`${option.label} ${option.detail ?? ''}`) }))
        .sort(
          (a, b) =>
            Number(b.value === value) - Number(a.value === value) || (a.folded < b.folded ? -1 : 1),
        ),
    [options, value],
  );
  const wanted = fold(text);
  return (
    <Sheet title={title} onClose={() => onAnswer(null)} tall>
      <Column inset>
        <SearchField label={t('search')} value={text} onChangeText={setText} />
      </Column>
      <List
        data={sorted.filter(({ folded }) => folded.includes(wanted))}
        keyExtractor={(option) => option.value}
        ListEmptyComponent={<Row title={t('nothingFound')} tone="muted" />}
        renderItem={({ item }) => (
          <CheckRow
            radio
            title={item.label}
            detail={item.detail}
            checked={item.value === value}
            onChange={() => onAnswer(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

/** One of many, in alphabetical order after the current one. */
export const pickFromList = (list: LongList): Promise<string | null> =>
  ask<string>((answer) => <SearchSheet {...list} onAnswer={answer} />);
