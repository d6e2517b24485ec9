import { eq } from 'drizzle-orm';

import type { Connection } from './database';
import { scheduleZone, zoneChangeNotices } from './schema/doseEvents';

const ROW_ID = 1;

export async function selectScheduleZone(connection: Connection): Promise<string | undefined> {
  const [row] = await connection.select().from(scheduleZone);
  return row?.timeZone;
}

export async function upsertScheduleZone(connection: Connection, timeZone: string): Promise<void> {
  await connection
    .insert(scheduleZone)
    .values({ id: ROW_ID, timeZone })
    .onConflictDoUpdate({ target: scheduleZone.id, set: { timeZone } });
}

/** Returns the previous zone, if the profile has a notice. */
export async function selectZoneChangeNotice(
  connection: Connection,
  profileId: string,
): Promise<string | undefined> {
  const [row] = await connection
    .select()
    .from(zoneChangeNotices)
    .where(eq(zoneChangeNotices.profileId, profileId));
  return row?.previousTimeZone;
}

export async function upsertZoneChangeNotice(
  connection: Connection,
  profileId: string,
  previousTimeZone: string,
): Promise<void> {
  await connection
    .insert(zoneChangeNotices)
    .values({ profileId, previousTimeZone })
    .onConflictDoUpdate({ target: zoneChangeNotices.profileId, set: { previousTimeZone } });
}

export async function deleteZoneChangeNotice(
  connection: Connection,
  profileId: string,
): Promise<void> {
  await connection.delete(zoneChangeNotices).where(eq(zoneChangeNotices.profileId, profileId));
}
