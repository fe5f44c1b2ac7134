import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import type { Ports } from './ports';
import { Launch } from './screens/launch/launch';

const routes = require.context('./app');

/** Runs the app on the given ports, inside the entry point's own frame if it has one. */
export function start(
  ports: Ports,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Frame>
      <Launch ports={ports}>
        <ExpoRoot context={routes} />
      </Launch>
    </Frame>
  ));
}
