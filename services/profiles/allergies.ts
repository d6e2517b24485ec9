import type { Connection } from '@/db/database';
import { deleteAllergy, insertAllergy, selectAllergies } from '@/db/profileRepository';
import { allergyNameSchema, normalizeAllergyName } from '@/domain/allergies/allergy';
import type { Services } from '@/services/services';

export async function loadAllergyNames(
  { database }: Services,
  profileId: string,
): Promise<string[]> {
  const allergies = await database.read((connection) => selectAllergies(connection, profileId));
  return allergies.map(({ name }) => name);
}

/** For use inside a write. */
export async function insertAllergies(
  { createId }: Services,
  connection: Connection,
  { profileId, names }: { profileId: string; names: string[] },
): Promise<void> {
  for (const typedName of names) {
    const name = allergyNameSchema.parse(typedName);
    await insertAllergy(connection, {
      id: createId(),
      profileId,
      name,
      normalized: normalizeAllergyName(name),
    });
  }
}

export function addAllergies(
  services: Services,
  profileId: string,
  names: string[],
): Promise<void> {
  return services.database.write((connection) =>
    insertAllergies(services, connection, { profileId, names }),
  );
}

export function removeAllergy(
  { database }: Services,
  profileId: string,
  name: string,
): Promise<void> {
  return database.write((connection) =>
    deleteAllergy(connection, profileId, normalizeAllergyName(name)),
  );
}
