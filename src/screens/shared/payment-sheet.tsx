import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { recordPayment } from '../../book/appointments';
import { PAYMENT_METHODS, type Booking, type PaymentMethod } from '../../domain/model';
import { parseMoney } from '../../domain/money';
import { paymentSchema } from '../../domain/schemas';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Chip, ChipWrap } from '../../ui/chip';
import { Field } from '../../ui/field';
import { FormSheet, useEditor } from './form';
import { dotted } from './naming';
import { useFormat } from './shop';
import { useWrite } from './write';

export const METHOD_ICONS = { cash: Banknote, card: CreditCard, transfer: ArrowLeftRight };

/** Tapping the chosen method again clears it. */
export function MethodChips({
  value,
  onChange,
}: {
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod | null) => unknown;
}): ReactNode {
  const t = useText();
  return (
    <ChipWrap>
      {PAYMENT_METHODS.map((method) => (
        <Chip
          key={method}
          role="checkbox"
          icon={METHOD_ICONS[method]}
          label={t(method)}
          selected={method === value}
          onPress={() => onChange(method === value ? null : method)}
        />
      ))}
    </ChipWrap>
  );
}

function PaymentSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const write = useWrite();
  const editor = useEditor({
    initial: {
      paymentMethod: booking.paymentMethod,
      tip: booking.tip === 0 ? '' : format.amount(booking.tip),
    },
    schema: paymentSchema,
    read: (values) => ({ ...values, tip: parseMoney(values.tip.trim() || '0') }),
    async onSave(payment) {
      if (await write(recordPayment, { id: booking.id, ...payment }, { done: t('saved') }))
        onClose();
    },
  });
  return (
    <FormSheet
      title={dotted(t('payment'), format.money(booking.totalPrice))}
      editor={editor}
      onClose={onClose}
    >
      <MethodChips
        value={editor.values.paymentMethod}
        onChange={(paymentMethod) => editor.set({ paymentMethod })}
      />
      <Field
        label={t('tip')}
        hint={t('tipsApart')}
        inputMode="decimal"
        onSubmitEditing={editor.submit}
        {...editor.field('tip')}
      />
    </FormSheet>
  );
}

export const openPayment = (booking: Booking): Promise<unknown> =>
  openSheet(PaymentSheet, { booking });
