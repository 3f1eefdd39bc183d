import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { DriveDetailScreen } from '@/features/drives/screens/DriveDetailScreen';
import { DriveFormScreen, type DriveFormParams } from '@/features/drives/screens/DriveFormScreen';
import { SplitDriveScreen } from '@/features/drives/screens/SplitDriveScreen';
import { ReadingFormScreen } from '@/features/vehicles/screens/ReadingFormScreen';
import { VehicleDetailScreen } from '@/features/vehicles/screens/VehicleDetailScreen';
import { VehicleFormScreen } from '@/features/vehicles/screens/VehicleFormScreen';
import { VehiclesScreen } from '@/features/vehicles/screens/VehiclesScreen';
import type { RootStack } from '../routes';

export type DriveParamList = {
  DriveDetail: { driveId: string };
  DriveForm: DriveFormParams | undefined;
  SplitDrive: { driveId: string };
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId: string } | undefined;
  ReadingForm: { vehicleId: string; readingId?: string };
};

export function renderDriveScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen
        name="DriveDetail"
        component={DriveDetailScreen}
        options={{ title: t('drives.detail.title') }}
      />
      <Stack.Screen
        name="DriveForm"
        component={DriveFormScreen}
        options={({ route }) => ({ title: t(route.params?.driveId ? 'drives.edit' : 'drives.add') })}
      />
      <Stack.Screen
        name="SplitDrive"
        component={SplitDriveScreen}
        options={{ title: t('drives.split.title') }}
      />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} options={{ title: t('vehicles.title') }} />
      <Stack.Screen
        name="VehicleDetail"
        component={VehicleDetailScreen}
        options={{ title: t('vehicles.detailTitle') }}
      />
      <Stack.Screen
        name="VehicleForm"
        component={VehicleFormScreen}
        options={({ route }) => ({ title: t(route.params ? 'vehicles.edit' : 'vehicles.add') })}
      />
      <Stack.Screen
        name="ReadingForm"
        component={ReadingFormScreen}
        options={({ route }) => ({
          title: t(route.params.readingId ? 'vehicles.reading.edit' : 'vehicles.reading.add'),
        })}
      />
    </>
  );
}
