import type { ReactNode } from 'react';
import type { Line } from '../../domain/model';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { Row } from '../../ui/row';
import type { Action } from '../../ui/touchable';
import { dotted } from './naming';
import { useFormat } from './shop';

/** A service of the catalogue, or an appointment's line. */
export function ServiceRow({
  service,
  onPress,
}: {
  service: Omit<Line, 'serviceId'>;
  onPress: Action;
}): ReactNode {
  const t = useText(pickerText);
  const { duration, money } = useFormat();
  const { name, price, durationMin, processingMin, cleanupMin } = service;
  const detail = dotted(
    duration(durationMin),
    processingMin > 0 && t('withProcessing', { time: duration(processingMin) }),
    cleanupMin > 0 && t('withCleanup', { time: duration(cleanupMin) }),
  );
  return <Row title={name} detail={detail} value={money(price)} onPress={onPress} />;
}
