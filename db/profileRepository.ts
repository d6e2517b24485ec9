import { and, asc, desc, eq, sql } from 'drizzle-orm';

import type { Allergy } from '@/domain/allergies/allergy';
import type { Profile } from '@/domain/profile';

import type { Connection } from './database';
import { allergies, profiles } from './schema/profiles';

/** The primary profile comes first, then the others in order of creation. */
export function selectProfiles(connection: Connection): Promise<Profile[]> {
  return connection
    .select()
    .from(profiles)
    .orderBy(desc(profiles.isPrimary), asc(profiles.createdAt), sql`rowid`);
}

export async function insertProfile(connection: Connection, profile: Profile): Promise<void> {
  await connection.insert(profiles).values(profile);
}

export async function updateProfile(
  connection: Connection,
  id: string,
  changes: Partial<Profile>,
): Promise<void> {
  await connection.update(profiles).set(changes).where(eq(profiles.id, id));
}

/** Foreign keys delete everything that belongs to the profile. */
export async function deleteProfileRow(connection: Connection, id: string): Promise<void> {
  await connection.delete(profiles).where(eq(profiles.id, id));
}

export function selectAllergies(connection: Connection, profileId: string): Promise<Allergy[]> {
  return connection
    .select()
    .from(allergies)
    .where(eq(allergies.profileId, profileId))
    .orderBy(sql`rowid`);
}

/** Skips an allergy that the profile already has. */
export async function insertAllergy(connection: Connection, allergy: Allergy): Promise<void> {
  await connection.insert(allergies).values(allergy).onConflictDoNothing();
}

export async function deleteAllergy(
  connection: Connection,
  profileId: string,
  normalized: string,
): Promise<void> {
  await connection
    .delete(allergies)
    .where(and(eq(allergies.profileId, profileId), eq(allergies.normalized, normalized)));
}
