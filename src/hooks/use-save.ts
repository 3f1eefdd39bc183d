import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '@/components/ui/Snackbar';
import { useServices } from '@/services/services-context';

/**
 * Returns a function that runs a write and resolves to whether it succeeded. Success plays a haptic,
 * failure shows a message, and a call made while another runs is ignored.
 */
export function useSave(): (write: () => unknown) => Promise<boolean> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const isSaving = useRef(false);

  return async (write) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    try {
      await write();
      haptics.playLightImpact();
      // An earlier failure's message would make this write look failed too.
      showSnackbar((visibleContent) =>
        visibleContent?.message === t('errors.saveFailed') && !visibleContent.action ? null : visibleContent,
      );
      return true;
    } catch {
      showSnackbar({ message: t('errors.saveFailed') });
      return false;
    } finally {
      isSaving.current = false;
    }
  };
}
