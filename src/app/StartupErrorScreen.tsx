import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useServices } from '@/services/services-context';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppSurface } from './AppSurface';
import { ErrorScreen } from './ErrorScreen';
import type { StartOptions } from './runtime';
import { StartupError, type StartupFailure } from './startup-error';

const FAILURE_ICONS: Record<StartupFailure, IconName> = {
  newerVersion: 'arrow-up-circle-outline',
  failedMigration: 'server-outline',
  unreadableSettings: 'settings-outline',
  invalidSettings: 'construct-outline',
};

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: (options?: StartOptions) => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const failure = error instanceof StartupError ? error.failure : null;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.startup.reset.title'),
      message: t('settings.startup.reset.message'),
      confirmLabel: t('settings.startup.reset.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onRetry({ resetsInvalidSettings: true });
  }

  return (
    <ThemeProvider preference="system">
      <AppSurface>
        <SafeAreaProvider>
          <ErrorScreen
            icon={failure ? FAILURE_ICONS[failure] : 'alert-circle-outline'}
            title={t(failure ? `settings.startup.${failure}.title` : 'errors.startupTitle')}
            message={t(failure ? `settings.startup.${failure}.message` : 'errors.startupMessage')}
          >
            {failure === 'invalidSettings' ? (
              <Button label={t('settings.startup.reset.action')} onPress={confirmReset} />
            ) : (
              <Button label={t('common.retry')} onPress={onRetry} />
            )}
          </ErrorScreen>
        </SafeAreaProvider>
      </AppSurface>
    </ThemeProvider>
  );
}
