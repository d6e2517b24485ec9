import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import type { ChatMessage } from '@/domain/aura/chatMessage';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

export function QuestionBubble({ question }: { question: ChatMessage }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.question}>
      {question.label && (
        <Text variant="caption" isSecondary style={styles.subject}>
          About {question.label.productName}
        </Text>
      )}
      <View style={styles.questionBubble}>
        <Text selectable aria-label={`You asked: ${question.text}`} color={colors.onSelected}>
          {question.text}
        </Text>
      </View>
    </View>
  );
}

interface ReplyBubbleProps {
  /** Takes the whole width, for quotes, tables and phone numbers. */
  isWide?: boolean;
  children: ReactNode;
}

export function ReplyBubble({ isWide, children }: ReplyBubbleProps) {
  const styles = useStyles();
  return <Card style={[styles.reply, !isWide && styles.narrowReply]}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  question: { alignSelf: 'flex-end', alignItems: 'flex-end', gap: spacing.xs, maxWidth: '88%' },
  subject: { textAlign: 'right' },
  questionBubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.selected,
  },
  reply: { borderBottomLeftRadius: spacing.xs },
  narrowReply: { alignSelf: 'flex-start', maxWidth: '94%', paddingVertical: spacing.md },
}));
