import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppSurface } from './AppSurface';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider preference="system">
      <AppSurface>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('errors.startupTitle')}
          message={t('errors.startupMessage')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </StatusMessage>
      </AppSurface>
    </ThemeProvider>
  );
}
