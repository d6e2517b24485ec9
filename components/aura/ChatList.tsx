import { FlatList, StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { pageContent, spacing } from '@/constants/layout';
import type { ChatMessage } from '@/domain/aura/chatMessage';
import type { Exchange } from '@/domain/aura/exchanges';
import type { ChatControl } from '@/hooks/aura/useChat';
import { useReplyScroll } from '@/hooks/aura/useReplyScroll';
import { describeError, OFFLINE_DESCRIPTION } from '@/services/describeError';

import { QuestionBubble } from './ChatBubbles';
import { Reply } from './Reply';
import { UnavailableCard } from './UnavailableCard';
import { WaitingBubble } from './WaitingBubble';

const UNANSWERED_DESCRIPTION = {
  title: 'Not answered yet',
  message: 'Your question is saved.',
};

interface ChatListProps {
  chat: ChatControl;
  /** Newest first, and not empty. */
  exchanges: Exchange[];
  isOnline: boolean;
  onPickLabel(question: ChatMessage): void;
}

export function ChatList({ chat, exchanges, isOnline, onPickLabel }: ChatListProps) {
  const [latest, ...olderExchanges] = exchanges;
  const { listRef, measurePart } = useReplyScroll<Exchange>(
    latest.question.id,
    isOnline && !!latest.reply,
  );

  function isWaiting({ question, reply }: Exchange): boolean {
    const request = chat.requestsByQuestionId.get(question.id);
    return !reply && !!request && !request.error;
  }

  const renderReply = ({ question, reply }: Exchange) =>
    reply && <Reply reply={reply} onPickLabel={() => onPickLabel(question)} />;

  function renderLastBlock() {
    const onRetry = latest.reply ? undefined : () => chat.retryQuestion(latest.question);
    if (!isOnline) return <UnavailableCard description={OFFLINE_DESCRIPTION} onRetry={onRetry} />;
    if (latest.reply) return renderReply(latest);
    if (isWaiting(latest)) return <WaitingBubble key={latest.question.id} />;
    const error = chat.requestsByQuestionId.get(latest.question.id)?.error;
    const description = error ? describeError(error) : UNANSWERED_DESCRIPTION;
    return <UnavailableCard description={description} onRetry={onRetry} />;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={olderExchanges}
      keyExtractor={({ question }) => question.id}
      initialNumToRender={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={measurePart('list')}
      onEndReached={chat.loadOlderMessages}
      ListHeaderComponent={
        <View style={styles.exchange}>
          <View style={styles.exchange} onLayout={measurePart('question')}>
            <QuestionBubble question={latest.question} />
            {!isOnline && renderReply(latest)}
          </View>
          <View onLayout={measurePart('reply')}>{renderLastBlock()}</View>
        </View>
      }
      renderItem={({ item }) => (
        <View style={[styles.exchange, styles.olderExchange]}>
          <QuestionBubble question={item.question} />
          {renderReply(item)}
          {isWaiting(item) && <WaitingBubble />}
          {!item.reply && !isWaiting(item) && (
            <View style={styles.retry}>
              <TextLink
                label="Not answered. Ask again"
                icon="refresh"
                onPress={() => chat.retryQuestion(item.question)}
              />
            </View>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...pageContent,
    justifyContent: 'flex-end',
    gap: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  exchange: { gap: spacing.md },
  olderExchange: { paddingBottom: spacing.lg },
  retry: { alignItems: 'flex-end' },
});
