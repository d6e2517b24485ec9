import { z } from 'zod';

import { createTextSchema } from './textSchema';

export interface Profile {
  id: string;
  name: string;
  notes: string;
  isPrimary: boolean;
  createdAt: Date;
}

const MAX_PROFILE_NAME_LENGTH = 60;
const MAX_PROFILE_NOTES_LENGTH = 2000;

export const profileDetailsSchema = z.object({
  name: createTextSchema(MAX_PROFILE_NAME_LENGTH).min(1, 'Enter a name.'),
  notes: createTextSchema(MAX_PROFILE_NOTES_LENGTH),
});

export type ProfileDetails = z.infer<typeof profileDetailsSchema>;

/** Reminders name the person, so two profiles must not share a name. */
export function createProfileDetailsSchema(otherProfiles: Profile[]): typeof profileDetailsSchema {
  const takenNames = otherProfiles.map(({ name }) => name.toLowerCase());
  return profileDetailsSchema.refine(({ name }) => !takenNames.includes(name.toLowerCase()), {
    path: ['name'],
    message: 'Someone already has this name. Add an initial to tell them apart.',
  });
}
