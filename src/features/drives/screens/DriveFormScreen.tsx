import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { ScrollScreen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/SectionHeader';
import { QueryStatus } from '@/components/ui/StatusMessage';
import { NumberField, TextField } from '@/components/ui/TextField';
import { createVehicleOptions, type Vehicle } from '@/features/vehicles/vehicle';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useFormatter } from '@/hooks/use-formatter';
import { useLeaveWhenDeleted } from '@/hooks/use-leave-when-deleted';
import { useServices } from '@/services/services-context';
import { CategoryField } from '../components/CategoryField';
import { OdometerFields } from '../components/OdometerFields';
import { createBlankDrive, type Drive } from '../drive';
import { useGetDriveQuery } from '../drive-api';
import { getDriveStops } from '../format-drive';
import { useDriveForm } from '../hooks/use-drive-form';

/** `driveId` edits a drive. Otherwise the form adds one, at `times` or now. */
export interface DriveFormParams {
  driveId?: string;
  times?: { startAtMs: number; endAtMs: number };
  /** The driver tapped Start, which cannot record without location. */
  isLocationMissing?: boolean;
}

interface DriveFormProps extends Omit<DriveFormParams, 'driveId'> {
  storedDrive: Drive | undefined;
  /** The default vehicle is first. */
  vehicles: Vehicle[];
}

function DriveForm({ storedDrive, vehicles, times, isLocationMissing }: DriveFormProps): ReactNode {
  const { t, distanceUnit } = useFormatter();
  const { createId } = useServices();
  const [drive] = useState(
    () =>
      storedDrive ?? {
        ...createBlankDrive(createId(), vehicles[0]!.id, times?.startAtMs ?? Date.now()),
        ...times,
      },
  );
  const { control, saveDrive } = useDriveForm(drive);
  // An address can arrive while the form is open. Its field stays empty and shows it as the placeholder.
  const [startPlaceholder, endPlaceholder] = getDriveStops(storedDrive ?? drive).map(
    (stop) => (stop.coordinates && (stop.address ?? stop.coordinates)) ?? undefined,
  );
  const vehicleOptions = createVehicleOptions(
    vehicles.filter(({ id, isArchived }) => !isArchived || id === drive.vehicleId),
  );

  // The tracker reopens a drive that timed out if later points show that it continued.
  const pinnedAction =
    storedDrive?.status === 'recording' ? (
      <Footnote>{t('drives.detail.recordingNote')}</Footnote>
    ) : (
      <Button label={t('common.save')} onPress={saveDrive} />
    );

  return (
    <ScrollScreen pinnedAction={pinnedAction}>
      {isLocationMissing && (
        <Notice icon="location-outline" tone="warning" message={t('drives.form.noLocation')} />
      )}
      <Card>
        <NumberField
          control={control}
          name="distanceMiles"
          size="title"
          placeholder="0"
          label={t('drives.form.distance')}
          suffix={t(`units.${distanceUnit}.symbol`)}
          autoFocus={!storedDrive}
        />
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <Card>
        <DateTimeField control={control} name="startAtMs" label={t('drives.form.started')} />
        <TextField
          control={control}
          name="startAddress"
          label={t('drives.form.startAddress')}
          placeholder={startPlaceholder}
          autoCapitalize="words"
        />
        <DateTimeField control={control} name="endAtMs" label={t('drives.form.ended')} />
        <TextField
          control={control}
          name="endAddress"
          label={t('drives.form.endAddress')}
          placeholder={endPlaceholder}
          autoCapitalize="words"
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="vehicleId"
          render={({ field }) => (
            <PickerField
              label={t('drives.vehicle')}
              options={vehicleOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <OdometerFields control={control} drive={drive} />
        <TextField control={control} name="note" label={t('common.note')} multiline />
      </Card>
    </ScrollScreen>
  );
}

export function DriveFormScreen({ route }: { route: { params?: DriveFormParams } }): ReactNode {
  const { driveId, ...options } = route.params ?? {};
  const driveQuery = useGetDriveQuery(driveId ?? skipToken);
  const vehiclesQuery = useListVehiclesQuery();
  useLeaveWhenDeleted(driveQuery.data);
  if (driveId && !driveQuery.data) return <QueryStatus query={driveQuery} />;
  if (!vehiclesQuery.data) return <QueryStatus query={vehiclesQuery} />;
  return <DriveForm storedDrive={driveQuery.data ?? undefined} vehicles={vehiclesQuery.data} {...options} />;
}
