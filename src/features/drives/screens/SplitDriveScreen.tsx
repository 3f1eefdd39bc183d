import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/Screen';
import { QueryStatus, StatusMessage } from '@/components/ui/StatusMessage';
import { NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/use-formatter';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { getLocalDate } from '@/units/time';
import { SplitPartCard } from '../components/SplitPartCard';
import type { Drive } from '../drive';
import { useGetDriveQuery, useGetRouteProgressQuery } from '../drive-api';
import { useSplitForm } from '../hooks/use-split-form';
import { getDefaultSplitAtMs } from '../split-drive';

function SplitForm({ storedDrive, hasRoute }: { storedDrive: Drive; hasRoute: boolean }): ReactNode {
  const { t, distanceUnit, formatDistance, formatTime } = useFormatter();
  // Saving turns the stored drive into the first part while this screen is still visible.
  const [drive] = useState(storedDrive);
  const { control, parts, hasEmptyPart, saveSplit } = useSplitForm(drive, hasRoute);
  const endAtMs = drive.endAtMs ?? drive.startAtMs;
  const isOvernight = getLocalDate(endAtMs) !== getLocalDate(drive.startAtMs);

  return (
    <ScrollScreen
      pinnedAction={<Button icon="cut-outline" label={t('drives.split.save')} onPress={saveSplit} />}
    >
      <Card>
        <DateTimeField
          control={control}
          name="splitAtMs"
          modes={isOvernight ? ['date', 'time'] : ['time']}
          label={t('drives.split.at')}
          hint={t('drives.split.original', {
            distance: formatDistance(drive.distanceMiles),
            start: formatTime(drive.startAtMs),
            end: formatTime(endAtMs),
          })}
        />
        {hasEmptyPart && <FieldError message={t('drives.split.emptyPart')} />}
        {!hasRoute && (
          <NumberField
            control={control}
            name="firstMiles"
            label={t('drives.split.firstDistance')}
            hint={t('drives.split.noRoute')}
            suffix={t(`units.${distanceUnit}.symbol`)}
          />
        )}
      </Card>
      {parts ? (
        <>
          <SplitPartCard control={control} order="first" part={parts[0]} />
          <SplitPartCard control={control} order="second" part={parts[1]} />
        </>
      ) : (
        <StatusMessage
          icon="cut-outline"
          title={t('drives.split.previewTitle')}
          message={t('drives.split.previewMessage')}
        />
      )}
    </ScrollScreen>
  );
}

export function SplitDriveScreen({ route }: StaticScreenProps<{ driveId: string }>): ReactNode {
  const { driveId } = route.params;
  const driveQuery = useGetDriveQuery(driveId);
  const drive = driveQuery.data;
  const progressQuery = useGetRouteProgressQuery(
    drive ? { driveId, timestampMs: getDefaultSplitAtMs(drive) } : skipToken,
  );
  useLeaveWhenDeleted(drive);
  if (!drive) return <QueryStatus query={driveQuery} />;
  if (progressQuery.data === undefined) return <QueryStatus query={progressQuery} />;
  return <SplitForm storedDrive={drive} hasRoute={progressQuery.data !== null} />;
}
