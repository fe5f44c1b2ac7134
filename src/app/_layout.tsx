import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertKeeper } from '../screens/alerts/alert-keeper';
import { CopyKeeper } from '../screens/backup/copy-keeper';
import { PlanKeeper } from '../screens/plan/plan-keeper';
import { useElapsed } from '../screens/shared/chores';
import { useColors } from '../ui/theme';

// A screen opened from a link still has the agenda under it.
export const unstable_settings = { anchor: '(tabs)' };

/** Background work, whose code is not even loaded until the agenda has had time to draw. */
function Keepers(): ReactNode {
  return (
    <>
      {useElapsed(500) && <AlertKeeper />}
      {useElapsed(1000) && (
        <>
          <PlanKeeper />
          <CopyKeeper />
        </>
      )}
    </>
  );
}

export default function RootLayout(): ReactNode {
  const backgroundColor = useColors().ground;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
      <Keepers />
    </>
  );
}
