import type { Clock } from '@/device/clock';
import type { LockScreenEntry } from '@/domain/reminders/lockScreenTimeline';

import { loadValue, saveValue } from './browserStorage';
import { NotificationsStandIn } from './notificationsStandIn';

const SECRET_KEY = 'dev.registrationSecret';

export function createReminderStandIns(clock: Pick<Clock, 'getNow'>) {
  let secret = loadValue(SECRET_KEY);
  let timeline: LockScreenEntry[] = [];

  return {
    exactAlarms: { needsPermission: false as boolean, openSettings: async () => undefined },
    lockScreen: {
      async setTimeline(entries: LockScreenEntry[]) {
        timeline = entries;
      },
      getVisibleEntry: () => timeline.filter(({ startsAt }) => startsAt <= clock.getNow()).pop(),
    },
    notifications: new NotificationsStandIn(clock),
    registrationSecretStore: {
      getSecret: async () => secret,
      async setSecret(newSecret: string) {
        secret = newSecret;
        saveValue(SECRET_KEY, newSecret);
      },
    },
  };
}
