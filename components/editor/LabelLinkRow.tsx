import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { spacing, spreadRow } from '@/constants/layout';
import type { Item } from '@/domain/items/item';
import type { LabelSummary } from '@/domain/label';
import { SOURCE_NAMES } from '@/domain/labels/describeProduct';
import { useItemFormContext } from '@/hooks/editor/useItemForm';
import { getSearchHref, getStoredLabelHref } from '@/hooks/label/labelRoute';

interface LabelLinkRowProps {
  item: Item | null;
  label: LabelSummary | null;
  onUnlink(): void;
}

export function LabelLinkRow({ item, label, onUnlink }: LabelLinkRowProps) {
  const { getValues } = useItemFormContext();
  if (label) {
    const openLabel = () => router.push(getStoredLabelHref(label, item?.id));
    return (
      <View style={styles.row}>
        <Badge label={SOURCE_NAMES[label.source].short} tone="info" icon="link" />
        <View style={styles.links}>
          {/* A new item’s label is the screen behind the editor. */}
          {item && <TextLink label="View label" onPress={openLabel} />}
          <TextLink label="Unlink" accessibilityLabel="Unlink label" onPress={onUnlink} />
        </View>
      </View>
    );
  }
  if (!item) {
    return (
      <Text variant="caption" isSecondary>
        You can link its official label after saving.
      </Text>
    );
  }
  return (
    <TextLink
      label="Link a label"
      icon="link"
      onPress={() => router.push(getSearchHref({ linkItemId: item.id }, getValues('name')))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    ...spreadRow,
    gap: spacing.md,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xl },
});
