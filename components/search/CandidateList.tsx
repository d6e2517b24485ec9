import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/ui/RowGroup';
import { pageContent, radius, spacing } from '@/constants/layout';
import type { Candidate } from '@/domain/label';
import { createThemedStyles } from '@/hooks/useTheme';

import { CandidateRow } from './CandidateRow';

interface CandidateListProps {
  candidates: Candidate[];
  header: ReactElement;
  footer: ReactElement;
  onSelect(candidate: Candidate): void;
  onEndReached?(): void;
}

/** The disambiguation list of a search, a barcode or a photo. Its rows are drawn as one card. */
export function CandidateList(props: CandidateListProps) {
  const { candidates, onSelect } = props;
  const styles = useStyles();
  return (
    <FlatList
      data={candidates}
      // One label can fill several rows, and rows are only ever appended.
      keyExtractor={(candidate, index) => `${index}:${candidate.id}`}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={props.footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === candidates.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <CandidateRow candidate={item} onPress={() => onSelect(item)} />
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { ...pageContent, gap: 0, paddingTop: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
