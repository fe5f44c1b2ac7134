import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { pickerText } from '../../i18n/text/pickers';
import { useText } from '../../i18n/use-text';
import { confirm } from '../../ui/ask';

export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useText(pickerText);
  return () => confirm({ title: t('discardTitle'), yes: t('discard'), no: t('keepEditing') });
}

/** Asks before a changed screen is left. Call the result once saved, to leave without the question. */
export function useUnsavedGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
