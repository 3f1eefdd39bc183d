import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type ReportParamList = {
  Reports: undefined;
};

export function renderReportScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
