import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';

import type { ReminderServices } from './reminderServices';

/** In-memory state that the open app and its background tasks share. Losing it is harmless. */
interface ReminderRuntime {
  schedulingMutex: Mutex;
  /** Separate, so that a slow server never delays local notifications. */
  serverMutex: Mutex;
  /** The inputs of the last scheduling run. */
  inputDigest?: string;
  lockScreenDigest?: string;
  /** The push address of the last confirmed upload. */
  uploadedAddress?: string;
}

const runtimes = new WeakMap<Database, ReminderRuntime>();

export function getReminderRuntime({ database }: ReminderServices): ReminderRuntime {
  const runtime = runtimes.get(database) ?? {
    schedulingMutex: new Mutex(),
    serverMutex: new Mutex(),
  };
  runtimes.set(database, runtime);
  return runtime;
}
