import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import type { ChatLabel } from '@/domain/aura/chatMessage';
import { createThemedStyles, useColors, useIsCompact } from '@/hooks/useTheme';

interface ChatToolbarProps {
  label: ChatLabel | null;
  onPickLabel(): void;
  onRemoveLabel(): void;
  /** Unset while the chat is empty. */
  onClear?(): void;
}

/** Sits on the header: the label in context, and the button that clears the chat. */
export function ChatToolbar({ label, onPickLabel, onRemoveLabel, onClear }: ChatToolbarProps) {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useIsCompact();
  const color = label ? colors.tones.info.text : colors.onHeader;
  const title = label ? `About ${label.productName}` : 'Pick a medicine';
  return (
    <View style={styles.toolbar}>
      <View style={[styles.pill, label && styles.activePill]}>
        <Touchable
          aria-label={label ? `${title}. Pick another medicine` : title}
          onPress={onPickLabel}
          style={[styles.picker, label && styles.activePicker]}
        >
          <Icon name={label ? 'link' : 'medkit-outline'} size={20} color={color} />
          <Text variant="smallStrong" color={color} numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {label && isCompact ? label.productName : title}
          </Text>
        </Touchable>
        {label && (
          <IconButton
            icon="close"
            accessibilityLabel={`Stop asking about ${label.productName}`}
            color={color}
            onPress={onRemoveLabel}
          />
        )}
      </View>
      {onClear && (
        <IconButton
          icon="trash-outline"
          accessibilityLabel="Clear this chat"
          color={colors.onHeader}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.sm,
    marginRight: -10,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    borderRadius: radius.header,
    backgroundColor: colors.headerControl,
  },
  activePill: {
    backgroundColor: colors.tones.info.tint,
    boxShadow: `0 0 0 1px ${colors.tones.info.border}`,
  },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  activePicker: { paddingRight: 0 },
}));
