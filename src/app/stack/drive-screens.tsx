import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import type { RootStack } from '../routes';

export type DriveParamList = {
  DriveDetail: { driveId: string };
  DriveForm: { driveId: string } | undefined;
  Vehicles: undefined;
};

export function renderDriveScreens(_Stack: RootStack, _t: TFunction): ReactNode {
  return null;
}
