import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { selectHasPremium } from '@/features/subscription/entitlement-slice';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectEnabledPlatforms, selectHasReaderConsent } from '../offer-settings-slice';
import { getReaderState, type ReaderState } from '../reader-state';

export function useReaderState(): ReaderState {
  const { offerReader } = useServices();
  const hasConsent = useAppSelector(selectHasReaderConsent);
  const hasEnabledPlatform = useAppSelector(selectEnabledPlatforms).length > 0;
  const hasPremium = useAppSelector(selectHasPremium);

  // The system switch sends no event if the service fails to bind, so the status is also read on resume.
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        offerReader?.addListener('onStatusChange', onChange),
        AppState.addEventListener('change', onChange),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
    [offerReader],
  );

  return useSyncExternalStore(subscribe, () =>
    offerReader
      ? getReaderState({ ...offerReader.getStatus(), hasConsent, hasEnabledPlatform, hasPremium })
      : 'unsupported',
  );
}
