import type { Notifications } from '@/services/notifications';

export interface FakeNotifications extends Notifications {}

export function createFakeNotifications(): FakeNotifications {
  return {};
}
