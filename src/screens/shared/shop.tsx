import { createContext, useMemo, type ReactNode } from 'react';
import { readShop } from '../../book/shop';
import type { Barber, Service, Shop } from '../../domain/model';
import { createFormat, type Format } from '../../i18n/format';
import { LanguageContext } from '../../i18n/use-text';
import { useRead } from './book';
import { usePlan } from './plan';
import { useProvided } from './provided';

export interface ShopView extends Shop {
  /** Never empty: one barber always stays active. */
  activeBarbers: [Barber, ...Barber[]];
  activeServices: Service[];
  /** A solo barber never sees team controls. */
  isTeam: boolean;
  barberById(id: string): Barber | undefined;
}

const ShopContext = createContext<ShopView | null>(null);
const FormatContext = createContext<Format | null>(null);

export const useShop = (): ShopView => useProvided(ShopContext);
export const useFormat = (): Format => useProvided(FormatContext);

function viewOf(shop: Shop): ShopView {
  const activeBarbers = shop.barbers.filter(({ active }) => active) as ShopView['activeBarbers'];
  return {
    ...shop,
    activeBarbers,
    activeServices: shop.services.filter(({ active }) => active),
    isTeam: activeBarbers.length > 1,
    barberById: (id) => shop.barbers.find((barber) => barber.id === id),
  };
}

function Loaded({ shop, children }: { shop: Shop; children: ReactNode }): ReactNode {
  const { language, country, currency, hour12 } = shop.settings;
  const view = useMemo(() => viewOf(shop), [shop]);
  const format = useMemo(
    () => createFormat({ language, country, currency, hour12 }),
    [language, country, currency, hour12],
  );
  return (
    <ShopContext value={view}>
      <FormatContext value={format}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </FormatContext>
    </ShopContext>
  );
}

export function ShopProvider({ children }: { children: ReactNode }): ReactNode {
  const shop = useRead(readShop);
  // Known before the first frame, so that an ad banner never moves the buttons under a thumb.
  const plan = usePlan();
  return shop && plan && <Loaded shop={shop}>{children}</Loaded>;
}
