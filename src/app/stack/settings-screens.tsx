import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type SettingsParamList = {
  Settings: undefined;
};

export function renderSettingsScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
