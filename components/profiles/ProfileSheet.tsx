import { type Href, router } from 'expo-router';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow, RadioRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { WrapRow } from '@/components/ui/WrapRow';
import { useProfiles } from '@/hooks/useProfiles';
import { setActiveProfile } from '@/stores/preferencesStore';

interface ProfileSheetProps {
  /** Profiles to mark as having a dose due. */
  dueProfileIds?: string[];
  onClose(): void;
}

/** Changes the active profile. */
export function ProfileSheet({ dueProfileIds = [], onClose }: ProfileSheetProps) {
  const { profiles, activeProfile } = useProfiles();

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title="Whose medicines?" onClose={onClose}>
      <RowGroup>
        {profiles.map(({ id, name }) => (
          <RadioRow
            key={id}
            isStrong
            title={name}
            leading={<Avatar name={name} />}
            isSelected={id === activeProfile.id}
            onSelect={() => {
              setActiveProfile(id);
              onClose();
            }}
          >
            {dueProfileIds.includes(id) && (
              <WrapRow>
                <Badge label="Dose due" tone="warning" icon="alarm-outline" />
              </WrapRow>
            )}
          </RadioRow>
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title="Health Profile"
          accessibilityLabel="Health Profile"
          subtitle={`${activeProfile.name}’s allergies and notes`}
          onPress={() => openScreen(`/profiles/${activeProfile.id}`)}
        />
        <ListRow
          icon="person-add-outline"
          title="Add a person"
          onPress={() => openScreen('/profiles/new')}
        />
      </RowGroup>
    </Sheet>
  );
}
