import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useListVehiclesQuery } from '@/features/vehicles/vehicle-api';
import { useOnResume } from '@/hooks/use-on-resume';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferences-slice';
import { MS_PER_SECOND } from '@/units/time';
import { checkLocationStatus } from '../sync-device';
import { applyTrackingSettings, checkDriveTimeout, handleAppResume } from '../tracking-commands';
import { useTrackingDispatch } from './use-tracking-dispatch';

const CHECK_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Keeps tracking in step with the app while its screens are mounted. Mount it once. */
export function useTrackingLifecycle(): void {
  const dispatchCommand = useTrackingDispatch();
  const language = useAppSelector(selectLanguage);
  const defaultVehicleId = useListVehiclesQuery().data?.find((vehicle) => vehicle.isDefault)?.id;

  useOnResume(() => dispatchCommand(handleAppResume()));

  // The language decides the notifications' text, and a new default vehicle splits the active drive.
  useEffect(() => {
    if (defaultVehicleId) void dispatchCommand(applyTrackingSettings());
  }, [language, defaultVehicleId, dispatchCommand]);

  useEffect(() => {
    const timer = setInterval(() => {
      // Timers also fire during a background task, whose batch may be older than the clock.
      if (AppState.currentState !== 'active') return;
      void dispatchCommand(checkDriveTimeout());
      void dispatchCommand(checkLocationStatus());
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatchCommand]);
}
