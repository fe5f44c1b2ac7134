import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { lineOf } from '../../domain/lines';
import type { Line } from '../../domain/model';
import { parseMoney } from '../../domain/money';
import { lineSchema } from '../../domain/schemas';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Column, Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Hint } from '../../ui/text';
import { DurationAndPrice } from '../shared/duration-and-price';
import { FormSheet, useEditor } from '../shared/form';
import { ServiceChips } from '../shared/service-chips';
import { ServiceRow } from '../shared/service-row';
import { useFormat, useShop } from '../shared/shop';

interface LinesProps {
  lines: Line[];
  /** Answering false keeps an open sheet open. */
  onChange: (lines: Line[]) => Promise<boolean> | void;
}

type InSheet = LinesProps & { onClose: () => void };

const setUpServices = (): void => router.navigate('/settings/services');

async function applyAndClose({ onChange, onClose }: InSheet, lines: Line[]): Promise<void> {
  if ((await onChange(lines)) !== false) onClose();
}

function LineSheet({ line, ...sheet }: InSheet & { line: Line }): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const replaceWith = (...own: Line[]): Promise<void> =>
    applyAndClose(
      sheet,
      sheet.lines.flatMap((other) => (other === line ? own : other)),
    );
  const editor = useEditor({
    initial: { durationMin: String(line.durationMin), price: format.amount(line.price) },
    schema: lineSchema,
    read: ({ durationMin, price }) => ({
      ...line,
      durationMin: Number(durationMin),
      price: parseMoney(price),
    }),
    onSave: (changed) => replaceWith(changed),
  });
  return (
    <FormSheet
      title={line.name}
      editor={editor}
      onClose={sheet.onClose}
      extra={<Button label={t('remove')} onPress={() => replaceWith()} />}
    >
      <DurationAndPrice editor={editor} />
      <Hint>{t('thisOneOnly')}</Hint>
    </FormSheet>
  );
}

function AddServiceSheet(sheet: InSheet): ReactNode {
  return (
    <Sheet title={useText(bookingText)('addService')} onClose={sheet.onClose}>
      {useShop().activeServices.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          onPress={() => applyAndClose(sheet, [...sheet.lines, lineOf(service)])}
        />
      ))}
    </Sheet>
  );
}

export function LineRows(props: LinesProps): ReactNode {
  return props.lines.map((line, index) => (
    <ServiceRow
      key={index}
      service={line}
      onPress={() => openSheet(LineSheet, { ...props, line })}
    />
  ));
}

export function AddServiceRow(props: LinesProps): ReactNode {
  const t = useText(bookingText);
  const none = useShop().activeServices.length === 0;
  return (
    <Row
      icon={Plus}
      tone="accent"
      title={t(none ? 'setUpServices' : 'addService')}
      trailing={null}
      onPress={none ? setUpServices : () => openSheet(AddServiceSheet, props)}
    />
  );
}

export function LinesField({ lines, onChange }: LinesProps): ReactNode {
  const t = useText(bookingText);
  const none = useShop().activeServices.length === 0;
  return (
    <Section title={t('services')}>
      <Column inset>
        <ServiceChips
          selectedIds={lines.map(({ serviceId }) => serviceId)}
          onToggle={(service, selected) =>
            onChange(
              selected
                ? [...lines, lineOf(service)]
                : lines.filter(({ serviceId }) => serviceId !== service.id),
            )
          }
        >
          {none && <Chip icon={Plus} label={t('setUpServices')} onPress={setUpServices} />}
        </ServiceChips>
      </Column>
      <LineRows lines={lines} onChange={onChange} />
    </Section>
  );
}
