import { useState, type ReactNode } from 'react';
import type { Service } from '../../domain/model';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { Chip, ChipWrap } from '../../ui/chip';
import { useShop } from './shop';

const SHOWN_AT_FIRST = 8;

interface ServiceChipsProps {
  selectedIds: readonly string[];
  onToggle: (service: Service, selected: boolean) => unknown;
  /** Further chips. */
  children?: ReactNode;
}

export function ServiceChips({ selectedIds, onToggle, children }: ServiceChipsProps): ReactNode {
  const t = useText(pickerText);
  const { activeServices } = useShop();
  const [showAll, setShowAll] = useState(false);
  const shown = activeServices.filter(
    ({ id }, index) => showAll || index < SHOWN_AT_FIRST || selectedIds.includes(id),
  );
  const hidden = activeServices.length - shown.length;
  return (
    <ChipWrap>
      {shown.map((service) => {
        const selected = selectedIds.includes(service.id);
        return (
          <Chip
            key={service.id}
            role="checkbox"
            label={service.name}
            selected={selected}
            onPress={() => onToggle(service, !selected)}
          />
        );
      })}
      {hidden > 0 && (
        <Chip label={t('showMore', { number: hidden })} onPress={() => setShowAll(true)} />
      )}
      {children}
    </ChipWrap>
  );
}
