import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { DeleteButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { EarningPicker } from '@/features/earnings/components/EarningPicker';
import { useConfirmedDelete } from '@/hooks/use-confirmed-delete';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useSave } from '@/hooks/use-save';
import { CategoryField } from '../components/CategoryField';
import { DriveActions } from '../components/DriveActions';
import { DriveSummaryCard } from '../components/DriveSummaryCard';
import { RouteTimeline } from '../components/RouteTimeline';
import type { Drive } from '../drive';
import {
  useDeleteDriveMutation,
  useGetDriveQuery,
  useLinkEarningMutation,
  useSaveDriveChangesMutation,
} from '../drive-api';
import { hasLookedUpAddress } from '../format-drive';

function RouteCard({ drive }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <RouteTimeline drive={drive} />
      {drive.note !== null && (
        <>
          <Divider />
          <AppText selectable>{drive.note}</AppText>
        </>
      )}
      {hasLookedUpAddress(drive) && (
        <AppText variant="tabLabel" color="secondaryText">
          {t('drives.detail.attribution')}
        </AppText>
      )}
    </Card>
  );
}

/** The edits that save as soon as they are made. */
function QuickEditCard({ drive }: { drive: Drive }): ReactNode {
  const save = useSave();
  const [saveChanges] = useSaveDriveChangesMutation();
  const [linkEarning] = useLinkEarningMutation();
  return (
    <Card>
      <CategoryField
        value={drive.category}
        onChange={(category) => save(() => saveChanges({ drive, changes: { category } }).unwrap())}
      />
      <EarningPicker
        nearMs={drive.endAtMs ?? drive.startAtMs}
        value={drive.earningId}
        onChange={(earningId) => save(() => linkEarning({ driveId: drive.id, earningId }).unwrap())}
      />
    </Card>
  );
}

function DeleteDriveButton({ driveId }: { driveId: string }): ReactNode {
  const { t } = useTranslation();
  const confirmDelete = useConfirmedDelete();
  const [deleteDrive] = useDeleteDriveMutation();

  function removeDrive(): void {
    void confirmDelete({
      title: t('drives.detail.deleteTitle'),
      message: t('drives.detail.deleteMessage'),
      deleteRecord: () => deleteDrive(driveId).unwrap(),
    });
  }

  return <DeleteButton label={t('drives.detail.delete')} onPress={removeDrive} />;
}

export function DriveDetailScreen({ route }: StaticScreenProps<{ driveId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useGetDriveQuery(route.params.driveId);
  const drive = query.data;
  useLeaveWhenDeleted(drive);
  if (!drive) return <QueryStatus query={query} />;
  const isRecording = drive.status === 'recording';

  return (
    <ScrollScreen pinnedAction={!isRecording && <DriveActions drive={drive} />}>
      <DriveSummaryCard drive={drive} />
      <RouteCard drive={drive} />
      {isRecording ? (
        <Footnote>{t('drives.detail.recordingNote')}</Footnote>
      ) : (
        <>
          <QuickEditCard drive={drive} />
          <DeleteDriveButton driveId={drive.id} />
        </>
      )}
    </ScrollScreen>
  );
}
