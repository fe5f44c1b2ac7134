import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { planText } from '../../i18n/text/plan';
import { useText } from '../../i18n/use-text';
import type { Ad, Ads } from '../../ports/vendors';
import { Column, Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { inTime } from '../shared/patience';
import { openPlan, usePlan } from '../shared/plan';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';

function Banner({ ads }: { ads: Ads }): ReactNode {
  const t = useText(planText);
  const backgroundColor = useColors().sunken;
  const { system } = usePorts();
  const { language } = useShop().settings;
  const [ad, setAd] = useState<Ad | null | 'awaited'>('awaited');

  useEffect(() => {
    async function load(): Promise<void> {
      try {
        setAd(await inTime(ads.loadBanner(language)));
      } catch {
        setAd(null);
      }
    }
    void load();
    return system.onResume(load);
  }, [ads, language, system]);

  if (ad === null) return null;
  // Its place is held, so a late banner never slides under a thumb that was aiming for a button.
  if (ad === 'awaited') return <Column style={styles.banner} />;
  return (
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
      <Touchable onPress={openPlan} style={styles.remove}>
        <Text variant="small" tone="muted" style={styles.link}>
          {t('removeAds')}
        </Text>
      </Touchable>
    </Inline>
  );
}

export function AdBanner(): ReactNode {
  const { ads } = usePorts();
  const plan = usePlan();
  return ads && plan?.pro === false && <Banner ads={ads} />;
}

const styles = StyleSheet.create({
  banner: { minHeight: TARGET, paddingLeft: space.lg },
  image: { width: 36, height: 36, borderRadius: radius.tag },
  remove: { maxWidth: '33%', justifyContent: 'center', paddingHorizontal: space.lg },
  link: { textAlign: 'right', textDecorationLine: 'underline' },
});
