import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { SnackbarProvider } from '@/components/ui/Snackbar';
import { selectIsOnboardingComplete } from '@/features/onboarding/onboarding-slice';
import { ServicesContext, useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectThemePreference } from '@/store/preferences-slice';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { AppSurface } from './AppSurface';
import type { AppStore } from './create-store';
import { ErrorBoundary } from './ErrorBoundary';
import { FailedWriteNotice } from './FailedWriteNotice';
import { ForegroundTasks } from './ForegroundTasks';
import { OnboardingNavigator } from './OnboardingNavigator';
import { RootNavigator } from './RootNavigator';
import type { Runtime, StartOptions } from './runtime';
import { StartupErrorScreen } from './StartupErrorScreen';

function ThemedApp(): ReactNode {
  const { crashReporter } = useServices();
  const isOnboardingComplete = useAppSelector(selectIsOnboardingComplete);
  return (
    <ThemeProvider preference={useAppSelector(selectThemePreference)}>
      <AppSurface>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SnackbarProvider>
              <ErrorBoundary crashReporter={crashReporter}>
                {isOnboardingComplete ? (
                  <>
                    <RootNavigator />
                    <ForegroundTasks />
                  </>
                ) : (
                  <OnboardingNavigator />
                )}
              </ErrorBoundary>
              <FailedWriteNotice />
            </SnackbarProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AppSurface>
    </ThemeProvider>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const [store, setStore] = useState<AppStore | null>(null);
  const [startupError, setStartupError] = useState<unknown>(null);
  const startRuntime = useCallback(
    (options?: StartOptions) => void runtime.start(options).then(setStore, setStartupError),
    [runtime],
  );

  useEffect(() => startRuntime(), [startRuntime]);

  // The splash screen stays up while this renders nothing.
  return (
    <ServicesContext value={runtime.services}>
      {store ? (
        <StoreProvider store={store}>
          <ThemedApp />
        </StoreProvider>
      ) : (
        startupError !== null && <StartupErrorScreen error={startupError} onRetry={startRuntime} />
      )}
    </ServicesContext>
  );
}
