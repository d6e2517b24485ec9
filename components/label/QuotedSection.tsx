import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import type { LabelRecord, LabelSection } from '@/domain/label';
import type { Highlighter } from '@/domain/labels/allergyHighlights';
import { getExcerpt } from '@/domain/labels/blocks';

import { LabelBlocks } from './LabelBlocks';
import { SourceLine } from './SourceLine';

/** In characters. Most Drug Facts sections fit whole; a prescription label's rarely do. */
const PREVIEW_LENGTHS = { prescription: 350, other: 2500 };
/** One tap mounts no more than this, so that a 200 KB section cannot freeze the screen. */
const EXPANSION_LENGTH = 8000;

interface QuotedSectionProps {
  label: LabelRecord;
  section: LabelSection;
  isAlwaysComplete?: boolean;
  highlighter?: Highlighter;
}

/** One section of the label with its source. A long one starts as an excerpt. */
export function QuotedSection({
  label,
  section,
  isAlwaysComplete,
  highlighter,
}: QuotedSectionProps) {
  const [expansionCount, setExpansionCount] = useState(0);
  const previewLength = PREVIEW_LENGTHS[label.isPrescription ? 'prescription' : 'other'];
  const length = isAlwaysComplete ? Infinity : previewLength + expansionCount * EXPANSION_LENGTH;
  const excerpt = useMemo(() => getExcerpt(section.blocks, length), [length, section.blocks]);

  return (
    <View style={styles.section}>
      <LabelBlocks blocks={excerpt.blocks} highlighter={highlighter} />
      <SourceLine source={label.source} heading={section.heading} />
      {!excerpt.isComplete && (
        <Button
          label="Read more"
          accessibilityLabel={`Read more of ${section.heading}`}
          icon="chevron-down"
          variant="subtle"
          size="small"
          onPress={() => setExpansionCount(expansionCount + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
