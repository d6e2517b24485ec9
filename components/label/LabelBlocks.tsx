import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Highlighter } from '@/domain/labels/allergyHighlights';
import type { LabelBlock } from '@/domain/labels/blocks';
import { createThemedStyles } from '@/hooks/useTheme';

import { HighlightedText } from './HighlightedText';
import { LabelTable } from './LabelTable';

interface LabelBlocksProps {
  blocks: LabelBlock[];
  highlighter?: Highlighter;
}

/** Quoted label text behind a left rule. A table takes the rule's width too. */
export function LabelBlocks({ blocks, highlighter }: LabelBlocksProps) {
  return (
    <View>
      {blocks.map((block, index) => (
        <QuotedBlock key={index} block={block} isFirst={index === 0} highlighter={highlighter} />
      ))}
    </View>
  );
}

interface QuotedBlockProps {
  block: LabelBlock;
  isFirst: boolean;
  highlighter?: Highlighter;
}

const QuotedBlock = memo(function QuotedBlock({ block, isFirst, highlighter }: QuotedBlockProps) {
  const styles = useStyles();
  if (block.type === 'table') {
    return (
      <View style={!isFirst && styles.afterBlock}>
        <LabelTable table={block} highlighter={highlighter} />
      </View>
    );
  }
  const isSubheading = block.type === 'subheading';
  return (
    <View
      style={[styles.quote, !isFirst && (isSubheading ? styles.afterGroup : styles.afterBlock)]}
    >
      {block.type === 'bullet' && (
        <Text aria-hidden style={styles.bullet}>
          •
        </Text>
      )}
      <HighlightedText
        selectable
        text={block.text}
        highlighter={highlighter}
        variant={isSubheading ? 'bodyStrong' : 'body'}
        style={styles.text}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  quote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftColor: colors.tones.neutral.border,
    borderLeftWidth: 3,
  },
  afterBlock: { paddingTop: spacing.sm },
  afterGroup: { paddingTop: spacing.lg },
  bullet: { flexShrink: 0 },
  text: { flexShrink: 1 },
}));
