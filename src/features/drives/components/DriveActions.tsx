import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useSnackbar } from '@/components/ui/Snackbar';
import { Row } from '@/components/ui/Stack';
import type { Drive } from '../drive';
import { canSplitDrive } from '../split-drive';

/** Side by side at every font scale, so that the pinned footer stays one row high. */
export function DriveActions({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function openSplit(): void {
    if (canSplitDrive(drive)) navigation.navigate('SplitDrive', { driveId: drive.id });
    else showSnackbar({ message: t('drives.split.tooShort') });
  }

  return (
    <Row gap="sm">
      <View style={styles.action}>
        <Button variant="secondary" icon="cut-outline" label={t('drives.split.open')} onPress={openSplit} />
      </View>
      <View style={styles.action}>
        <Button
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('DriveForm', { driveId: drive.id })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
