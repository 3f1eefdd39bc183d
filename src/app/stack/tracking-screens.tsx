import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type TrackingParamList = {
  TrackingSettings: undefined;
};

export function renderTrackingScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
