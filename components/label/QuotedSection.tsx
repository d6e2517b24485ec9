import { use, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { spacing } from '@/constants/layout';
import type { LabelRecord, LabelSection } from '@/domain/label';
import type { Highlighter } from '@/domain/labels/allergyHighlights';
import { getExcerpt } from '@/domain/labels/blocks';
import { ScrollToViewContext } from '@/hooks/label/useScrollToView';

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
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const previewLength = PREVIEW_LENGTHS[label.isPrescription ? 'prescription' : 'other'];
  const length = isAlwaysComplete ? Infinity : previewLength + expansionCount * EXPANSION_LENGTH;
  const excerpt = useMemo(() => getExcerpt(section.blocks, length), [length, section.blocks]);

  function collapse(): void {
    setExpansionCount(0);
    if (viewRef.current) scrollToView?.(viewRef.current);
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.section}>
      <LabelBlocks blocks={excerpt.blocks} highlighter={highlighter} />
      <SourceLine source={label.source} heading={section.heading} />
      {(!excerpt.isComplete || expansionCount > 0) && (
        <ButtonRow>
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
          {expansionCount > 0 && (
            <Button
              label="Show less"
              accessibilityLabel={`Show less of ${section.heading}`}
              icon="chevron-up"
              variant="subtle"
              size="small"
              onPress={collapse}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
