import type { LockScreenEntry } from '@/domain/reminders/lockScreenTimeline';
import type {
  LocalNotification,
  NotificationResponse,
  PendingNotification,
} from '@/domain/reminders/notification';

/** `undetermined`: the OS prompt can still be shown. `denied`: only system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface PushAddress {
  deviceAddress: string;
  platform: 'ios' | 'android';
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification that has the same identifier. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Returns the identifiers of the delivered notifications that are still on screen. */
  listPresented(): Promise<string[]>;
  dismiss(identifier: string): Promise<void>;
  /** Rejects when the platform's push gateway gives no token. */
  getPushAddress(): Promise<PushAddress>;
  /** Also delivers the response that launched the app. Returns the unsubscriber. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

export interface LockScreen {
  /** Shows each entry from its `startsAt`. An empty timeline shows no dose. */
  setTimeline(entries: LockScreenEntry[]): Promise<void>;
}

/** Holds the bearer secret of the server registration, outside the database and its backups. */
export interface RegistrationSecretStore {
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
}

export interface ExactAlarms {
  /** True on Android 12 and later. JavaScript cannot read whether the permission is granted. */
  needsPermission: boolean;
  /** Resolves when the user returns from the system screen. */
  openSettings(): Promise<void>;
}

export interface ReminderDevices {
  exactAlarms: ExactAlarms;
  lockScreen: LockScreen;
  notifications: Notifications;
  registrationSecretStore: RegistrationSecretStore;
}
