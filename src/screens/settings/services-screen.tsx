import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { addService, reactivateService } from '../../book/services';
import { fold } from '../../domain/text';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button } from '../../ui/button';
import { Chip, ChipWrap } from '../../ui/chip';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { ServiceRow } from '../shared/service-row';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';
import { Archived } from './archive';
import { ServiceEditor } from './service-editor';

// They come without a price, since any guess would be wrong in most currencies.
const COMMON_MINUTES = {
  haircut: 30,
  fade: 45,
  beard: 20,
  shave: 30,
  kids: 30,
  eyebrows: 10,
  dye: 60,
};

export function ServicesScreen(): ReactNode {
  const t = useText(settingsText);
  const write = useWrite();
  const { services, activeServices } = useShop();
  const [settingUp] = useState(activeServices.length === 0);
  const common = Object.entries(COMMON_MINUTES)
    .map(([key, durationMin]) => ({
      name: t(key as keyof typeof COMMON_MINUTES),
      durationMin,
      price: 0,
    }))
    .filter(({ name }) => !services.some((service) => fold(service.name) === fold(name)));

  return (
    <Screen
      title={t('services')}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label={t('newService')}
          onPress={() => openSheet(ServiceEditor, {})}
        />
      }
    >
      {activeServices.length === 0 && (
        <Empty icon={Scissors} title={t('noServices')} detail={t('noServicesHint')} />
      )}
      {activeServices.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          onPress={() => openSheet(ServiceEditor, { service })}
        />
      ))}
      {(settingUp || activeServices.length === 0) && common.length > 0 && (
        <Section title={t('commonServices')} inset>
          <ChipWrap>
            {common.map((service) => (
              <Chip
                key={service.name}
                icon={Plus}
                label={service.name}
                onPress={() => write(addService, service, { done: t('addedUnpriced', service) })}
              />
            ))}
          </ChipWrap>
        </Section>
      )}
      <Archived records={services} reactivate={reactivateService} />
    </Screen>
  );
}
