import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { DeleteDataScreen } from '@/features/backup/screens/DeleteDataScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { RootStack } from '../routes';

export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
  Backup: undefined;
  DeleteData: undefined;
};

export function renderSettingsScreens(Stack: RootStack, t: TFunction): ReactNode {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{ title: t('settings.links.Privacy.title') }}
      />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: t('settings.links.Backup.title') }}
      />
      <Stack.Screen
        name="DeleteData"
        component={DeleteDataScreen}
        options={{ title: t('settings.links.DeleteData.title') }}
      />
    </>
  );
}
