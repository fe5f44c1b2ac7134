import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { hoursText } from '../../i18n/text/hours';
import { settingsText } from '../../i18n/text/settings';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useCountry } from '../shared/country';
import { useShop } from '../shared/shop';
import { AlertBanner, AlertRow } from './alert-rows';
import { BackupRow } from './backup-row';
import { AnalyticsRow, PlanRow } from './plan-rows';
import { ShopEditor } from './shop-editor';

const go = (path: string) => (): void => router.navigate(path);

export function SettingsScreen(): ReactNode {
  const t = useText(settingsText);
  const hours = useText(hoursText);
  const { settings, activeBarbers, activeServices } = useShop();
  return (
    <Screen tab title={t('settings')}>
      <AlertBanner />
      <Row
        icon={Store}
        title={settings.shopName}
        detail={useCountry().show(settings.ownerPhone) || t('addOwnerPhone')}
        onPress={() => openSheet(ShopEditor, {})}
      />
      <Row
        icon={Scissors}
        title={t('services')}
        value={String(activeServices.length)}
        onPress={go('/settings/services')}
      />
      <Row
        icon={Users}
        title={t('barbers')}
        value={String(activeBarbers.length)}
        onPress={go('/settings/barbers')}
      />
      <Row icon={Clock} title={hours('workingHours')} onPress={go('/settings/hours')} />
      <Row icon={Coffee} title={hours('exceptions')} onPress={go('/settings/time-off')} />
      <Row icon={Globe} title={t('region')} onPress={go('/settings/region')} />
      <PlanRow />
      <Section title={t('messages')}>
        <Row
          icon={MessageSquareText}
          title={t('templates')}
          detail={t('templatesHint')}
          onPress={go('/settings/templates')}
        />
        <AlertRow />
      </Section>
      <Section title={t('yourData')}>
        <BackupRow />
        <Row icon={FileDown} title={t('importFile')} onPress={go('/import/file')} />
        <Row icon={FileSpreadsheet} title={t('exportCsv')} onPress={go('/export')} />
        <Row icon={Merge} title={t('mergeDuplicates')} onPress={go('/merge')} />
        <Row icon={Lock} title={t('privacy')} onPress={go('/settings/privacy')} />
        <AnalyticsRow />
      </Section>
    </Screen>
  );
}
