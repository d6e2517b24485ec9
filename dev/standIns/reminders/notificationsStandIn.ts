import type { Clock } from '@/device/clock';
import type { NotificationPermission, Notifications } from '@/device/reminders/reminderDevices';
import {
  getFingerprint,
  type LocalNotification,
  MAX_PENDING_NOTIFICATIONS,
  type NotificationResponse,
} from '@/domain/reminders/notification';

import { loadValue, saveValue } from './browserStorage';

const STATE_KEY = 'dev.notifications';
const ADDRESS_KEY = 'dev.deviceAddress';
const PERMISSION_KEY = 'dev.notificationPermission';
const SCHEDULING_KEY = 'dev.notificationScheduling';

export interface StoredNotification extends Pick<
  LocalNotification,
  'identifier' | 'title' | 'body' | 'category'
> {
  timestamp: number;
}

interface State {
  pending: (StoredNotification & { fingerprint: string })[];
  presented: StoredNotification[];
}

/** Behaves like the OS: it limits pending requests and delivers them as `clock` passes them. */
export class NotificationsStandIn implements Notifications {
  private state: State = JSON.parse(loadValue(STATE_KEY) ?? '{"pending":[],"presented":[]}');
  private permission = (loadValue(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
  // The server refuses an address that another install has registered.
  private readonly deviceAddress =
    loadValue(ADDRESS_KEY) ?? `stand-in-${Math.random().toString(36).slice(2)}`;
  private readonly deliveries: StoredNotification[] = [];
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  constructor(private readonly clock: Pick<Clock, 'getNow'>) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.setPermission('granted');
    return this.permission;
  }

  async schedule(notification: LocalNotification) {
    if (loadValue(SCHEDULING_KEY) === 'refused') throw new Error(`${SCHEDULING_KEY} is refused`);
    await this.cancel(notification.identifier);
    if (this.state.pending.length >= MAX_PENDING_NOTIFICATIONS) return;
    const { identifier, title, body, category, triggerAt } = notification;
    const fingerprint = getFingerprint(notification);
    const stored = { identifier, title, body, category, fingerprint, timestamp: +triggerAt };
    this.updateState({ pending: [...this.state.pending, stored] });
  }

  async cancel(identifier: string) {
    this.deliverDue();
    this.updateState({ pending: omitIdentifier(this.state.pending, identifier) });
  }

  async listPending() {
    this.deliverDue();
    return this.state.pending;
  }

  async listPresented() {
    return this.getPresented().map(({ identifier }) => identifier);
  }

  async dismiss(identifier: string) {
    this.updateState({ presented: omitIdentifier(this.getPresented(), identifier) });
  }

  async getPushAddress() {
    saveValue(ADDRESS_KEY, this.deviceAddress);
    return { deviceAddress: this.deviceAddress, platform: 'android' as const };
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Changes the permission, as the user can in system settings. */
  setPermission(permission: NotificationPermission) {
    this.deliverDue();
    this.permission = permission;
    saveValue(PERMISSION_KEY, permission);
  }

  getPresented(): StoredNotification[] {
    this.deliverDue();
    return this.state.presented;
  }

  /** Returns every local notification delivered since this object was created, oldest first. */
  getDeliveries(): StoredNotification[] {
    this.deliverDue();
    return this.deliveries;
  }

  /** Taps a presented notification or one of its buttons. */
  respond({ identifier, timestamp }: StoredNotification, action: NotificationResponse['action']) {
    this.listeners.forEach((listener) =>
      listener({ identifier, action, deliveryTimestamp: timestamp }),
    );
  }

  private deliverDue() {
    const now = this.clock.getNow().getTime();
    const due = this.state.pending.filter(({ timestamp }) => timestamp <= now);
    if (due.length === 0) return;

    let { presented } = this.state;
    if (this.permission === 'granted') {
      for (const notification of due.sort((first, second) => first.timestamp - second.timestamp)) {
        presented = [...omitIdentifier(presented, notification.identifier), notification];
        this.deliveries.push(notification);
      }
    }
    const pending = this.state.pending.filter(({ timestamp }) => timestamp > now);
    this.updateState({ pending, presented });
  }

  private updateState(change: Partial<State>) {
    this.state = { ...this.state, ...change };
    saveValue(STATE_KEY, JSON.stringify(this.state));
  }
}

function omitIdentifier<Entry extends StoredNotification>(entries: Entry[], identifier: string) {
  return entries.filter((entry) => entry.identifier !== identifier);
}
