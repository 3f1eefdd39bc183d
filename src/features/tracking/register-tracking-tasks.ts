import { defineLocationTask } from '@/services/device/location';
import { subscribeToNotificationActions } from '@/services/device/notifications';
import type { AppThunk } from '@/store/types';
import { recordLocationBatch } from './record-location-batch';
import { handleNotificationAction } from './tracking-commands';

/** Call it at module scope, because the system can start these tasks with no screen. */
export function registerTrackingTasks(runTask: (task: AppThunk<unknown>) => Promise<void>): void {
  defineLocationTask((fixes) => runTask(recordLocationBatch(fixes)));
  subscribeToNotificationActions((actionId) => runTask(handleNotificationAction(actionId)));
}
