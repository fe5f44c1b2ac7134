import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';

export default function Tab(): ReactNode {
  return (
    <Screen tab title="metrics">
      {null}
    </Screen>
  );
}
