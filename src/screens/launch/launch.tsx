import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Copy } from '../../book/backup/copies';
import { recover } from '../../book/backup/recovery';
import type { Book } from '../../book/book';
import { openBook } from '../../book/open';
import { commonText } from '../../i18n/text/common';
import { translator } from '../../i18n/translate';
import { LanguageContext } from '../../i18n/use-text';
import type { Ports } from '../../ports';
import { useFontsSettled } from '../../ui/fonts';
import { useColors } from '../../ui/theme';
import { PortsContext } from '../shared/ports';
import { BookProvider } from './book-provider';
import { CrashBoundary } from './crash-boundary';
import { RecoverContext, Recovery } from './recovery';

function open(ports: Ports): Promise<Book> {
  const region = ports.system.region();
  const t = translator(commonText, region.language);
  return openBook(ports, {
    region,
    shopName: t('defaultShopName'),
    barberName: t('defaultBarberName'),
  });
}

/** Opens the book, then shows the app. */
export function Launch({ ports, children }: { ports: Ports; children: ReactNode }): ReactNode {
  const colors = useColors();
  const fontsSettled = useFontsSettled();
  const [language] = useState(() => ports.system.region().language);
  const [opened, setOpened] = useState<{ book: Book } | { error: unknown } | null>(null);

  useEffect(() => {
    if (opened) return;
    open(ports).then(
      (book) => setOpened({ book }),
      (error: unknown) => setOpened({ error }),
    );
  }, [ports, opened]);

  async function recoverFrom(copy: Copy | null): Promise<void> {
    try {
      if (opened && 'book' in opened) await opened.book.close();
      await recover(ports, copy);
      setOpened(null);
    } catch (error) {
      setOpened({ error });
    }
  }

  const ready = fontsSettled && opened !== null;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PortsContext value={ports}>
            <LanguageContext value={language}>
              <StatusBar />
              <RecoverContext value={recoverFrom}>
                {ready &&
                  ('book' in opened ? (
                    <CrashBoundary>
                      <BookProvider book={opened.book}>{children}</BookProvider>
                    </CrashBoundary>
                  ) : (
                    <Recovery error={opened.error} atLaunch onRetry={() => setOpened(null)} />
                  ))}
              </RecoverContext>
            </LanguageContext>
          </PortsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
