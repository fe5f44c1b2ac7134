import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { voiceText } from '../../i18n/text/voice';
import { useText } from '../../i18n/use-text';
import type { SpeechFault } from '../../ports/speech';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { useHandOver } from '../shared/messaging';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';

export function FaultNotice({ fault }: { fault: SpeechFault }): ReactNode {
  const t = useText(voiceText);
  const handOver = useHandOver();
  const { speech, links } = usePorts();
  const { settings } = useShop();

  async function download(): Promise<void> {
    const started = await speech.download(settings);
    showToast({ text: t(started ? 'downloading' : 'downloadFailed'), failed: !started });
  }

  return (
    <Notice icon={MicOff} text={t(fault)} warning={fault !== 'unavailable'}>
      {fault === 'denied' && (
        <Button label={t('openSettings')} onPress={() => handOver(links.openSystemSettings())} />
      )}
      {fault === 'needsDownload' && <Button label={t('download')} onPress={download} />}
    </Notice>
  );
}
