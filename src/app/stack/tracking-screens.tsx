import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { TrackingSettingsScreen } from '@/features/tracking/screens/TrackingSettingsScreen';
import type { RootStack } from '../routes';

export type TrackingParamList = {
  TrackingSettings: undefined;
};

export function renderTrackingScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <Stack.Screen
      name="TrackingSettings"
      component={TrackingSettingsScreen}
      options={{ title: t('tracking.settings.title') }}
    />
  );
}
