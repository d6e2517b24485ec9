import type { ResponseOutcome } from './responseOutcome';

/** `undecided` until the user has answered what the server will store. `on` is the consent. */
export type ServerReminderChoice = 'undecided' | 'on' | 'off';

/**
 * `offline`: no response. `pushUnavailable`: the server has no push credentials.
 * `noPushAddress`: the phone got no push token. `refused`: the server rejected the registration.
 * `serverError`: any other failure.
 */
export type SyncFailure =
  'offline' | 'pushUnavailable' | 'noPushAddress' | 'refused' | 'serverError';

export interface ReminderSettings {
  serverReminders: ServerReminderChoice;
  isLockScreenOn: boolean;
  hasAskedForPermission: boolean;
  hasAskedForExactAlarms: boolean;
  /** JSON of what the server should hold, or null for nothing. */
  plannedRegistration: string | null;
  /** JSON of what the server confirmed. Null from the start of a request until its success. */
  confirmedRegistration: string | null;
  /** True from the first attempt to register until the server confirms a deletion. */
  mayBeOnServer: boolean;
  deletionConfirmedAt: Date | null;
  syncFailure: SyncFailure | null;
  hasSchedulingFailed: boolean;
  lastOutcome: ResponseOutcome | null;
}

/**
 * `off`: the server never held anything. `synced`: it holds what it should.
 * `updatePending` and `deletionPending`: not yet confirmed, and retried.
 * `deleted`: the server confirmed the deletion. `unavailable`: the server cannot send pushes.
 */
export type ServerStatus =
  'off' | 'synced' | 'updatePending' | 'deletionPending' | 'deleted' | 'unavailable';

export function getServerStatus(settings: ReminderSettings): ServerStatus {
  const { plannedRegistration, confirmedRegistration, mayBeOnServer } = settings;
  if (settings.serverReminders !== 'on') {
    if (mayBeOnServer) return 'deletionPending';
    return settings.deletionConfirmedAt ? 'deleted' : 'off';
  }
  if (plannedRegistration === null) return mayBeOnServer ? 'updatePending' : 'synced';
  if (plannedRegistration === confirmedRegistration) return 'synced';
  return settings.syncFailure === 'pushUnavailable' ? 'unavailable' : 'updatePending';
}
