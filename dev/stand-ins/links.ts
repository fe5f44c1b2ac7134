import { create } from 'zustand';
import type { Links } from '../../src/ports/links';
import { report } from './outside';

export const useMessagingApp = create(() => ({ installed: true }));

export const links: Links = {
  async open(url) {
    if (!useMessagingApp.getState().installed) return false;
    const text = decodeURIComponent(/[?&](?:text|body)=([^&]*)/.exec(url)?.[1] ?? '');
    report({ kind: 'link', title: 'The messaging app opens', url, text });
    return true;
  },

  share: async (text) => report({ kind: 'share', title: 'The share sheet opens', text }),

  async copy(text) {
    report({ kind: 'copy', title: 'Copied', text });
    await globalThis.navigator?.clipboard?.writeText(text).catch(() => undefined);
  },

  async print(html) {
    const onPress = (): void =>
      void window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    report({
      kind: 'print',
      title: 'The print dialog opens. Tap to see the page',
      text: html,
      onPress,
    });
  },

  openSystemSettings: async () => report({ kind: 'settings', title: 'The phone’s settings open' }),
};
