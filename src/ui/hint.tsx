import type { ComponentProps, ReactNode } from 'react';
import { Text } from './text';

/** Quiet words beside or under the main ones. */
export const Hint = (props: ComponentProps<typeof Text>): ReactNode => (
  <Text variant="caption" tone="muted" {...props} />
);
