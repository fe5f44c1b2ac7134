import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../ports/haptics';

export const haptics: Haptics = {
  play(kind) {
    const type =
      kind === 'saved' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
    // Some phones have no motor, which is no reason to trouble the user.
    (kind === 'picked' ? selectionAsync() : notificationAsync(type)).catch(() => undefined);
  },
};
