import type { LocalDateTime } from '@/domain/wallClock';

/** iOS silently drops pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type DoseAction = 'taken' | 'notYet';

export const ACTION_TITLES: Record<DoseAction, string> = { taken: 'I took it', notYet: 'Not yet' };

/** The server's pushes name the `dose` category too. */
export const CATEGORY_ACTIONS = {
  dose: ['taken', 'notYet'],
  doseWithoutSnooze: ['taken'],
} satisfies Record<string, DoseAction[]>;

export type NotificationCategory = keyof typeof CATEGORY_ACTIONS;

export interface LocalNotification {
  identifier: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** Set when the trigger should follow the device's time zone, where the OS supports that. */
  localDateTime?: LocalDateTime;
  category?: NotificationCategory;
}

export interface PendingNotification {
  identifier: string;
  fingerprint: string;
}

export interface NotificationResponse {
  identifier: string;
  /** `open` is a tap on the notification itself. */
  action: DoseAction | 'open';
  /** Distinguishes deliveries that share an identifier. The unit depends on the platform. */
  deliveryTimestamp: number;
}

export interface DoseReference {
  entryId: string;
  localDateTime: LocalDateTime;
}

/** Equal fingerprints mean that a pending notification needs no rescheduling. */
export function getFingerprint({ title, body, triggerAt, category }: LocalNotification): string {
  return JSON.stringify([title, body, triggerAt.getTime(), category]);
}

/** Returns the 32 hex digits of the item's random UUID, which mean nothing off the phone. */
export function toEntryId(itemId: string): string {
  return itemId.replace(/-/g, '').toLowerCase();
}

/** The server gives its push for a dose the same identifier. */
export function toDoseIdentifier(itemId: string, localDateTime: LocalDateTime): string {
  return `dose:${toEntryId(itemId)}:${localDateTime}`;
}

export function parseDoseIdentifier(identifier: string): DoseReference | null {
  const match = /^dose:([^:]+):(\d{4}-\d\d-\d\dT\d\d:\d\d)$/.exec(identifier);
  return match && { entryId: match[1], localDateTime: match[2] };
}
