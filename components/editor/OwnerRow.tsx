import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileSheet } from '@/components/profiles/ProfileSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing } from '@/constants/layout';
import { useProfiles } from '@/hooks/useProfiles';

/** Names whose Cabinet the item is in. Only a new item can change its owner. */
export function OwnerRow({ isNew }: { isNew: boolean }) {
  const { profiles, activeProfile } = useProfiles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Avatar name={activeProfile.name} size={32} />
      <Text variant="bodyStrong" style={styles.name}>
        {activeProfile.name}’s Cabinet
      </Text>
      {isNew && profiles.length > 1 && (
        <TextLink
          label="Change"
          accessibilityLabel="Change person"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <ProfileSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
