import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services-context';

/**
 * Asks before the driver leaves a screen with unsaved input. Returns a function that goes back without
 * the question, for use after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isLeaving.current ||
      (await dialogs.confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeaving.current = true;
    navigation.goBack();
  };
}
