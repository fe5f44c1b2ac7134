import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../src/ui/button';
import { Section } from '../../src/ui/layout';
import { Hint, Text } from '../../src/ui/text';
import { inBrowser } from '../ports';
import { clearApp, loadSampleShop } from '../rewrite-book';
import { AlertsPanel } from './alerts';
import { ContactsPanel } from './contacts';
import { OutsidePanel } from './outside';
import { SpeechPanel } from './speech';
import { VendorsPanel } from './vendors';

const restart = (): Promise<void> => reloadAppAsync();

export function Panel(): ReactNode {
  return (
    <ScrollView
      role="complementary"
      aria-label="Dev tools"
      contentContainerStyle={{ paddingBottom: 48 }}
    >
      <Section inset>
        <Text variant="heading">Dev tools</Text>
        <Hint>
          None of this is in the release. The first two buttons replace every record in the book.
        </Hint>
        <Button label="Load a sample shop" onPress={() => loadSampleShop().then(restart)} />
        <Button label="Clear the app" onPress={() => clearApp().then(restart)} />
      </Section>
      <VendorsPanel />
      {inBrowser && (
        <>
          <SpeechPanel />
          <AlertsPanel />
          <ContactsPanel />
          <OutsidePanel />
        </>
      )}
    </ScrollView>
  );
}
