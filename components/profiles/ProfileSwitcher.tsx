import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useDueProfileIds } from '@/hooks/doses/useDueProfileIds';
import { useProfiles } from '@/hooks/useProfiles';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

import { ProfileSheet } from './ProfileSheet';

/** The header's pill. An alarm mark shows when another profile has a dose due. */
export function ProfileSwitcher() {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const { activeProfile } = useProfiles();
  const [isOpen, setIsOpen] = useState(false);
  const dueProfileIds = useDueProfileIds();
  const isOtherDoseDue = dueProfileIds.some((id) => id !== activeProfile.id);
  const dueSentence = isOtherDoseDue ? '. Someone else has a dose due' : '';

  return (
    <>
      <Touchable
        aria-label={`Switch person. Now showing ${activeProfile.name}${dueSentence}`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, isCompact && styles.pillWithoutAvatar]}
      >
        {!isCompact && <Avatar name={activeProfile.name} size={30} />}
        <Text
          variant="smallStrong"
          color={colors.onHeader}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {activeProfile.name}
        </Text>
        <Icon name="chevron-down" size={16} color={colors.onHeader} />
        {isOtherDoseDue && (
          <View style={styles.dueMark}>
            <Icon name="alarm" size={14} color={colors.navy} />
          </View>
        )}
      </Touchable>
      {isOpen && <ProfileSheet dueProfileIds={dueProfileIds} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingLeft: 7,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  pillWithoutAvatar: { paddingLeft: spacing.md },
  dueMark: {
    position: 'absolute',
    top: -5,
    right: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.headerWarning,
  },
}));
