import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Linking, Share } from 'react-native';
import type { Links } from '../ports/links';

export const links: Links = {
  // The rejection holds the client's number and the message, so it goes no further.
  open: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  share: async (message) => void (await Share.share({ message })),
  copy: async (text) => void (await setStringAsync(text)),
  print: (html) =>
    printAsync({ html }).catch((error: { code?: string }) => {
      // This is how iOS says that the owner closed the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
  openSystemSettings: () => Linking.openSettings(),
};
