import { create } from 'zustand';

/** Something that would have happened outside the app on a phone. */
export interface OutsideEvent {
  kind: 'link' | 'share' | 'copy' | 'print' | 'settings' | 'file' | 'alert';
  title: string;
  text?: string;
  url?: string;
  /** Makes the banner tappable, as a notification is. */
  onPress?: () => void;
}

export const useOutside = create<{ events: OutsideEvent[] }>(() => ({ events: [] }));

export function report(event: OutsideEvent): void {
  useOutside.setState(({ events }) => ({ events: [...events, event] }));
}
