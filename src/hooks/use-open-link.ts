import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnackbar } from '@/components/ui/Snackbar';

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => void Linking.openURL(url).catch(() => showSnackbar({ message: t('errors.linkFailed') }));
}
