import { router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Profile } from '@/domain/profile';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

export function ProfileListScreen() {
  const { profiles } = useProfiles();
  return (
    <Screen title="People">
      <Text isSecondary>
        Each person has their own medicines and allergies. Everyone’s reminders ring on this phone.
      </Text>
      <RowGroup>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} />
        ))}
      </RowGroup>
      <Button
        label="Add a person"
        variant="outline"
        icon="person-add-outline"
        onPress={() => router.push('/profiles/new')}
      />
    </Screen>
  );
}

function ProfileRow({ profile }: { profile: Profile }) {
  const { data: allergyNames } = useAllergyNames(profile.id);
  const summary = allergyNames?.length
    ? `Allergies: ${allergyNames.join(', ')}`
    : 'No allergies recorded';
  return (
    <ListRow
      isStrong
      title={profile.name}
      subtitle={allergyNames && summary}
      leading={<Avatar name={profile.name} />}
      onPress={() => router.push(`/profiles/${profile.id}`)}
    />
  );
}
