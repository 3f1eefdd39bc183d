import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/Snackbar';
import { Columns } from '@/components/ui/Stack';
import type { Drive } from '../drive';
import { canSplitDrive } from '../split-drive';

export function DriveActions({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function openSplit(): void {
    if (canSplitDrive(drive)) navigation.navigate('SplitDrive', { driveId: drive.id });
    else showSnackbar({ message: t('drives.split.tooShort') });
  }

  return (
    <Columns gap="sm">
      <Button variant="secondary" icon="cut-outline" label={t('drives.split.open')} onPress={openSplit} />
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('DriveForm', { driveId: drive.id })}
      />
    </Columns>
  );
}
