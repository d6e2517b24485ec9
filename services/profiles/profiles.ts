import {
  deleteProfileRow,
  insertProfile,
  selectProfiles,
  updateProfile,
} from '@/db/profileRepository';
import { type Profile, type ProfileDetails, profileDetailsSchema } from '@/domain/profile';
import type { Services } from '@/services/services';

import { insertAllergies } from './allergies';

export function loadProfiles({ database }: Services): Promise<Profile[]> {
  return database.read(selectProfiles);
}

interface NewProfile {
  name: string;
  notes?: string;
  allergyNames?: string[];
}

/** The first profile is the primary one. */
export function createProfile(
  services: Services,
  { name, notes = '', allergyNames = [] }: NewProfile,
): Promise<Profile> {
  return services.database.write(async (connection) => {
    const profile = {
      ...profileDetailsSchema.parse({ name, notes }),
      id: services.createId(),
      isPrimary: (await selectProfiles(connection)).length === 0,
      createdAt: services.clock.getNow(),
    };
    await insertProfile(connection, profile);
    await insertAllergies(services, connection, { profileId: profile.id, names: allergyNames });
    return profile;
  });
}

export function saveProfileDetails(
  { database }: Services,
  id: string,
  details: ProfileDetails,
): Promise<void> {
  return database.write((connection) =>
    updateProfile(connection, id, profileDetailsSchema.parse(details)),
  );
}

/** When the primary profile is deleted, the oldest remaining one becomes primary. */
export function deleteProfile({ database }: Services, id: string): Promise<void> {
  return database.write(async (connection) => {
    await deleteProfileRow(connection, id);
    const [firstProfile] = await selectProfiles(connection);
    if (firstProfile) await updateProfile(connection, firstProfile.id, { isPrimary: true });
  });
}
