import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { Notifications, OngoingNotification } from '../notifications';

const TASK_NAME = 'NotificationActions';

/** Identifies the ongoing notification, its category and its Android channel. */
const ONGOING_ID = 'ongoing';

/** Call it at module scope. Android can report one tap twice, so `handleAction` must be idempotent. */
export function subscribeToNotificationActions(handleAction: (actionId: string) => Promise<void>): void {
  function handleResponse({ actionIdentifier }: ExpoNotifications.NotificationResponse): Promise<void> {
    ExpoNotifications.clearLastNotificationResponse();
    return handleAction(actionIdentifier);
  }

  ExpoNotifications.addNotificationResponseReceivedListener((response) => void handleResponse(response));

  if (Platform.OS === 'android') {
    // Only this task receives a tap while the process is not running.
    defineTask<ExpoNotifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
      if ('actionIdentifier' in data) await handleResponse(data);
    });
    void ExpoNotifications.registerTaskAsync(TASK_NAME);
  } else {
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) void handleResponse(launchResponse);
  }
}

async function showOngoing({ channelName, title, body, actions }: OngoingNotification): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(ONGOING_ID, {
      name: channelName,
      importance: ExpoNotifications.AndroidImportance.LOW,
      showBadge: false,
    });
  }
  await ExpoNotifications.setNotificationCategoryAsync(
    ONGOING_ID,
    actions.map(({ id, label }) => ({
      identifier: id,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: ONGOING_ID,
    content: {
      title,
      body,
      categoryIdentifier: ONGOING_ID,
      sticky: true,
      autoDismiss: false,
      sound: false,
      interruptionLevel: 'passive',
    },
    trigger: { channelId: ONGOING_ID },
  });
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that is posted in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      return { isGranted: granted, canPrompt: canAskAgain };
    },
    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true } });
    },
    openSettings: () => Linking.openSettings(),
    showOngoing,
    dismissOngoing: () => ExpoNotifications.dismissNotificationAsync(ONGOING_ID),
  };
}
