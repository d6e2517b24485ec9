import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import type { TableBlock } from '@/domain/label';
import type { Highlighter } from '@/domain/labels/allergyHighlights';
import { fitColumns, isSpanningRow, measureColumns } from '@/domain/labels/tableLayout';
import { createThemedStyles, useTextScale } from '@/hooks/useTheme';

import { HighlightedText } from './HighlightedText';

/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;
const CELL_PADDING = 6;

interface LabelTableProps {
  table: TableBlock;
  highlighter?: Highlighter;
}

function useColumnWidths(table: TableBlock, frameWidth: number): number[] {
  const fontScale = Math.min(useWindowDimensions().fontScale, textVariants.small.maxSystemScale);
  const fontSize = textVariants.small.fontSize * useTextScale() * fontScale;
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const columns = useMemo(() => measureColumns(table), [table]);
  const textWidth = frameWidth - 2 * CELL_PADDING * columns.length;
  return fitColumns(columns, textWidth / characterWidth).map(
    (length) => length * characterWidth + 2 * CELL_PADDING,
  );
}

/** Fits the page when its words allow, and otherwise scrolls sideways. */
export function LabelTable({ table, highlighter }: LabelTableProps) {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const columnWidths = useColumnWidths(table, frameWidth);
  const tableWidth = columnWidths.reduce((total, width) => total + width, 0);
  const isScrollable = frameWidth > 0 && tableWidth > frameWidth + 1;

  const renderRow = (row: string[], rowIndex: number) => {
    const isHeader = rowIndex < table.headerRowCount;
    const isSpanning = isSpanningRow(row);
    return (
      <View
        key={rowIndex}
        role="row"
        style={[styles.row, rowIndex > 0 && styles.rule, isHeader && styles.headerRow]}
      >
        {(isSpanning ? row.slice(0, 1) : row).map((cell, index) => (
          <View
            key={index}
            role={isHeader ? 'columnheader' : 'cell'}
            style={[styles.cell, { width: isSpanning ? frameWidth : columnWidths[index] }]}
          >
            <HighlightedText
              text={cell}
              highlighter={highlighter}
              variant={isHeader ? 'smallStrong' : 'small'}
            />
          </View>
        ))}
      </View>
    );
  };

  return (
    <View style={styles.table}>
      {isScrollable && (
        <View style={styles.hint}>
          <Icon name="swap-horizontal" size={18} />
          <Text variant="caption" isSecondary>
            Swipe sideways for more
          </Text>
        </View>
      )}
      <View style={styles.frame}>
        <ScrollView
          horizontal
          persistentScrollbar
          scrollEnabled={isScrollable}
          onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
        >
          <View role="table">{frameWidth > 0 && table.rows.map(renderRow)}</View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: spacing.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  frame: {
    overflow: 'hidden',
    borderColor: colors.tones.neutral.border,
    borderRadius: radius.sm,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  rule: { borderTopColor: colors.tones.neutral.border, borderTopWidth: 1 },
  headerRow: { backgroundColor: colors.fill },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
