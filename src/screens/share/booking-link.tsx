import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { fitsQrCode, publicLink } from '../../domain/chat-links';
import { messageText } from '../../i18n/text/messages';
import { shareText } from '../../i18n/text/share';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Tile } from '../../ui/button';
import { Column, Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Notice } from '../../ui/states';
import { Hint, Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useCountry } from '../shared/country';
import { useHandOver } from '../shared/messaging';
import { dotted } from '../shared/naming';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';
import { drawPoster } from './poster';
import { RequestEditor } from './request-editor';

const CODE_SIZE = 216;

export function BookingLink({ phone }: { phone: string }): ReactNode {
  const t = useText(shareText);
  const colors = useColors();
  const handOver = useHandOver();
  const { links } = usePorts();
  const { shopName, requestText, messagingApp: app } = useShop().settings;
  const contact = dotted(useText(messageText)(app), useCountry().show(phone));
  const chat = { app, phone, text: requestText || t('defaultRequest') };
  const link = publicLink(chat);
  // A restored backup can hold a longer text than the editor takes.
  const scannable = fitsQrCode(link);

  async function copy(): Promise<void> {
    if (await handOver(links.copy(link))) showToast({ text: t('copied') });
  }

  function print(): Promise<unknown> {
    const poster = {
      link,
      shopName,
      contact,
      headline: t('posterHeadline'),
      hint: t('posterHint'),
    };
    return handOver(drawPoster(poster).then(links.print));
  }

  return (
    <Column gap="sm">
      <Column inset gap="md">
        {scannable ? (
          <View
            accessible
            role="img"
            aria-label={t('qrCode')}
            style={[styles.code, { borderColor: colors.rule }]}
          >
            <QRCode value={link} size={CODE_SIZE} />
          </View>
        ) : (
          <Notice warning text={t('tooDense')} />
        )}
        <Column>
          <Text variant="strong" center>
            {contact}
          </Text>
          <Hint center numberOfLines={1}>
            {link}
          </Hint>
        </Column>
        <Inline style={styles.tiles}>
          <Tile icon={Share2} label={t('shareLink')} onPress={() => handOver(links.share(link))} />
          <Tile icon={Copy} label={t('copyLink')} onPress={copy} />
          {scannable && <Tile icon={Printer} label={t('printPoster')} onPress={print} />}
        </Inline>
      </Column>
      <Row
        title={t('requestText')}
        detail={chat.text}
        onPress={() => openSheet(RequestEditor, { chat })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Scanners need black on white with a margin, whatever the theme.
  code: {
    alignSelf: 'center',
    padding: space.xl,
    backgroundColor: 'white',
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  tiles: { alignItems: 'stretch' },
});
