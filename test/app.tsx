import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { alerts } from '../dev/stand-ins/alerts';
import { contacts } from '../dev/stand-ins/contacts';
import { links } from '../dev/stand-ins/links';
import { useOutside } from '../dev/stand-ins/outside';
import { speech } from '../dev/stand-ins/speech';
import { Launch } from '../src/screens/launch/launch';
import { openShop } from './shop';
import { scratchFolder } from './storage';

const routes = getMockContext('src/app');
const PHONE = { x: 0, y: 0, width: 360, height: 740 };
const measured = new WeakSet();

/** Lets reads arrive, and tells new lists their size, since they draw no rows until they know it. */
export async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
    const lists = screen.UNSAFE_root.findAll(
      (node) => node.type === 'RCTScrollView' && node.props.onLayout && !measured.has(node),
    );
    for (const list of lists) {
      measured.add(list);
      act(() => list.props.onLayout({ nativeEvent: { layout: PHONE } }));
    }
  }
}

/** Launches the whole app on real SQLite. `fill` sets the book up first; other options go to `openShop`. */
export async function launchApp({ fill = undefined, ports = {}, guide = false, ...phone } = {}) {
  const shop = await openShop({ file: join(scratchFolder(), 'book.db'), ...phone });
  await shop.settings({ guideDone: !guide });
  const filled = await fill?.(shop);
  await shop.book.close();

  const { storage, system } = shop;
  useOutside.setState({ events: [] });
  render(
    <Launch
      ports={{ storage, system, haptics: { play() {} }, links, alerts, contacts, speech, ...ports }}
    >
      <ExpoRoot context={routes} location="/" />
    </Launch>,
  );
  await screen.findByRole('tab', { selected: true }, { timeout: 60_000 });
  await settle();
  return {
    filled,
    storage,
    system,
    sql: (sql, params?) => storage.db.execute(sql, params),
    outside: () => useOutside.getState().events,
  };
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}
