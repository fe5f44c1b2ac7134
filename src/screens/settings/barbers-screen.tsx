import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { reactivateBarber } from '../../book/barbers';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Dot } from '../../ui/marks';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useFormat, useShop } from '../shared/shop';
import { Archived } from './archive';
import { BarberEditor } from './barber-editor';

export function BarbersScreen(): ReactNode {
  const t = useText(settingsText);
  const format = useFormat();
  const { barbers, activeBarbers } = useShop();
  return (
    <Screen
      title={t('barbers')}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label={t('addBarber')}
          onPress={() => openSheet(BarberEditor, {})}
        />
      }
    >
      {activeBarbers.map((barber) => (
        <Row
          key={barber.id}
          leading={<Dot color={barber.color} size={16} />}
          title={barber.name}
          detail={
            barber.commissionRate === null
              ? undefined
              : t('onCommission', { rate: format.number(barber.commissionRate / 100) })
          }
          onPress={() => openSheet(BarberEditor, { barber })}
        />
      ))}
      <Archived records={barbers} reactivate={reactivateBarber} />
    </Screen>
  );
}
