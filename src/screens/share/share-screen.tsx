import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { updateSettings } from '../../book/shop';
import { messageText } from '../../i18n/text/messages';
import { settingsText } from '../../i18n/text/settings';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { PhoneField } from '../shared/phone-field';
import { usePhoneEditor } from '../shared/phone-prompt';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';
import { BookingLink } from './booking-link';

function OwnerPhonePrompt(): ReactNode {
  const t = useText(shareText);
  const words = useText(settingsText);
  const write = useWrite();
  const app = useText(messageText)(useShop().settings.messagingApp);
  const editor = usePhoneEditor((ownerPhone) =>
    write(updateSettings, { ownerPhone }, { done: t('saved') }),
  );
  return (
    <>
      <Empty icon={QrCode} title={t('askPhone')} detail={t('askPhoneHint', { app })} />
      <Column inset gap="md">
        <PhoneField
          label={words('ownerPhone')}
          hint={words('ownerPhoneHint')}
          onSubmitEditing={editor.submit}
          {...editor.field('phone')}
        />
        <Button label={t('makeCode')} onPress={editor.submit} />
      </Column>
    </>
  );
}

export function ShareScreen(): ReactNode {
  const t = useText(shareText);
  const { ownerPhone } = useShop().settings;
  return (
    <Screen
      tab
      title={t('title')}
      footer={
        <Button
          kind="primary"
          icon={CalendarClock}
          label={t('sendFreeTimes')}
          onPress={() => router.navigate('/free-times')}
        />
      }
    >
      {ownerPhone === null ? <OwnerPhonePrompt /> : <BookingLink phone={ownerPhone} />}
    </Screen>
  );
}
