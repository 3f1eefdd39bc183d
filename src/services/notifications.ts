export interface NotificationPermission {
  isGranted: boolean;
  /** False if only the system's settings can grant it. */
  canPrompt: boolean;
}

/** A silent, persistent notification with buttons. All text is translated. */
export interface OngoingNotification {
  channelName: string;
  title: string;
  body: string;
  actions: { id: string; label: string }[];
}

export interface Notifications {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Replaces the ongoing notification. */
  showOngoing(notification: OngoingNotification): Promise<void>;
  dismissOngoing(): Promise<void>;
}
