import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { planText } from '../../i18n/text/plan';
import { useText } from '../../i18n/use-text';
import type { Ad, Ads } from '../../ports/vendors';
import { Button } from '../../ui/button';
import { Column, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { openPlan, usePlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';

function Banner({ ads }: { ads: Ads }): ReactNode {
  const t = useText(planText);
  const backgroundColor = useColors().sunken;
  const { system } = usePorts();
  const { language } = useShop().settings;
  const [ad, setAd] = useState<Ad | null>(null);

  // Asked for only as the app comes forward: a banner that appeared later would move the buttons
  // under the owner's thumb.
  useEffect(() => {
    const load = (): void => void ads.loadBanner(language).then(setAd, () => undefined);
    load();
    return system.onResume(load);
  }, [ads, language, system]);

  return (
    ad && (
      <Inline role="group" aria-label={t('ad')} style={[styles.banner, { backgroundColor }]}>
        <Image aria-hidden source={ad.image} style={styles.image} />
        <Column grow>
          <Text variant="small" numberOfLines={1}>
            {ad.title}
          </Text>
          <Text variant="fine" tone="muted" numberOfLines={1}>
            {t('ad')} · {ad.text}
          </Text>
        </Column>
        <Button kind="quiet" label={t('removeAds')} onPress={openPlan} />
      </Inline>
    )
  );
}

export function AdBanner(): ReactNode {
  const { ads } = usePorts();
  const plan = usePlan();
  return ads && plan?.pro === false && <Banner ads={ads} />;
}

const styles = StyleSheet.create({
  banner: { paddingLeft: space.lg, paddingRight: space.xs },
  image: { width: 36, height: 36, borderRadius: radius.tag },
});
