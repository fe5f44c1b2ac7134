import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { updateSettings } from '../../book/shop';
import { chooseTemplate } from '../../book/templates';
import { MESSAGING_APPS } from '../../domain/model';
import { messageText } from '../../i18n/text/messages';
import { settingsText } from '../../i18n/text/settings';
import { templateText } from '../../i18n/text/templates';
import { useText } from '../../i18n/use-text';
import { openSheet } from '../../ui/ask';
import { Button, IconButton } from '../../ui/button';
import { ChoiceSection } from '../../ui/chip';
import { Column, Inline, Section } from '../../ui/layout';
import { CheckMark } from '../../ui/marks';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { space, TARGET } from '../../ui/theme';
import { useWordings, type Wording } from '../shared/messaging';
import { useShop } from '../shared/shop';
import { useWrite } from '../shared/write';
import { TemplateEditor } from './template-editor';

export function TemplatesScreen(): ReactNode {
  const t = useText(templateText);
  const title = useText(settingsText)('templates');
  const appName = useText(messageText);
  const write = useWrite();
  const wordings = useWordings();
  const { settings } = useShop();

  // Editing the standard reminder makes a copy, so that it is always there to go back to.
  function edit({ id, name, body }: Wording): Promise<unknown> {
    const fresh = t('numbered', { number: wordings?.all.length ?? 1 });
    return openSheet(TemplateEditor, { wording: { id, body, name: id === null ? fresh : name } });
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label={t('newTemplate')}
          onPress={() => edit({ id: null, name: '', body: '' })}
        />
      }
    >
      <ChoiceSection
        label={t('messagingApp')}
        options={MESSAGING_APPS.map((value) => ({ value, label: appName(value) }))}
        value={settings.messagingApp}
        onChange={(messagingApp) => write(updateSettings, { messagingApp })}
      />
      <Section title={t('inUse')}>
        {wordings?.all.map((wording) => {
          const checked = wording.id === wordings.usual.id;
          return (
            <Inline key={wording.id}>
              <Column grow>
                <Row
                  role="radio"
                  checked={checked}
                  title={wording.name}
                  detail={wording.body}
                  leading={<CheckMark checked={checked} />}
                  trailing={<Column style={{ width: TARGET - space.xl }} />}
                  onPress={() => write(chooseTemplate, wording.id)}
                />
              </Column>
              {/* It lies over the row, since one control cannot hold another. */}
              <Column style={{ position: 'absolute', right: space.xs }}>
                <IconButton
                  icon={Pencil}
                  label={t('editTemplate', wording)}
                  onPress={() => edit(wording)}
                />
              </Column>
            </Inline>
          );
        })}
      </Section>
    </Screen>
  );
}
