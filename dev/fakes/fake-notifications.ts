import type { NotificationPermission, Notifications, OngoingNotification } from '@/services/notifications';
import { createObservable, type Observable } from './observable';

export interface FakeNotifications extends Notifications {
  permission: Observable<NotificationPermission>;
  ongoing: Observable<OngoingNotification | null>;
}

/** Granted by default. Pass `{ isGranted: false }` for a phone that has not asked yet. */
export function createFakeNotifications(
  initialPermission: Partial<NotificationPermission> = {},
): FakeNotifications {
  const permission = createObservable({ isGranted: true, canPrompt: true, ...initialPermission });
  const ongoing = createObservable<OngoingNotification | null>(null);
  const grantPermission = async (): Promise<void> => permission.set({ isGranted: true, canPrompt: true });
  return {
    permission,
    ongoing,
    getPermission: async () => permission.get(),
    requestPermission: grantPermission,
    // Stands for a driver who allows notifications and returns.
    openSettings: grantPermission,
    showOngoing: async (notification) => ongoing.set(notification),
    dismissOngoing: async () => ongoing.set(null),
  };
}
