import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

interface SwipeToDeleteProps {
  name: string;
  onDelete(): void;
  children: ReactNode;
}

/** A swipe only uncovers the Delete button, so that a slip of the thumb deletes nothing. */
export function SwipeToDelete({ name, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const color = useColors().surface;
  const [isOpen, setIsOpen] = useState(false);

  const renderAction = () => (
    <View aria-hidden={!isOpen} collapsable={false} style={styles.action}>
      <Touchable aria-label={`Delete ${name}`} onPress={() => onDelete()} style={styles.button}>
        <Icon name="trash-outline" color={color} />
        <Text variant="smallStrong" color={color}>
          Delete
        </Text>
      </Touchable>
    </View>
  );
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: { paddingLeft: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    borderRadius: radius.lg,
    backgroundColor: colors.tones.danger.text,
  },
}));
