import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { type FieldName, FieldViewsContext } from '@/hooks/editor/useErrorScroll';

/** Marks where the editor scrolls to when the field `name` has an error. */
export function FieldAnchor({ name, children }: { name: FieldName; children: ReactNode }) {
  const fieldViews = use(FieldViewsContext);
  return (
    <View ref={(view) => void fieldViews.set(name, view)} collapsable={false} style={styles.field}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.md } });
