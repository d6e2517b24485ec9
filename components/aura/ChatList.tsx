import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/TextLink';
import { pageContent, spacing } from '@/constants/layout';
import type { ChatMessage } from '@/domain/aura/chatMessage';
import type { Exchange } from '@/domain/aura/exchanges';
import type { ChatControl } from '@/hooks/aura/useChat';
import { describeError, OFFLINE_DESCRIPTION } from '@/services/describeError';

import { QuestionBubble, WaitingBubble } from './Bubbles';
import { Reply } from './Reply';
import { UnavailableCard } from './UnavailableCard';

const UNANSWERED_DESCRIPTION = {
  title: 'Not answered yet',
  message: 'Your question is saved, so there’s no need to type it again.',
};

interface ChatListProps {
  chat: ChatControl;
  /** Newest first, and not empty. */
  exchanges: Exchange[];
  isOnline: boolean;
  onPickLabel(question: ChatMessage): void;
}

export function ChatList({ chat, exchanges, isOnline, onPickLabel }: ChatListProps) {
  const listRef = useRef<FlatList<Exchange>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [latestHeight, setLatestHeight] = useState(0);
  const [latestExchange, ...olderExchanges] = exchanges;

  // An inverted list rests on its last line, but a long answer must be read from its first.
  useEffect(() => {
    const offset = Math.max(0, latestHeight + 2 * spacing.md - listHeight);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [latestHeight, listHeight, latestExchange.question.id]);

  const retryQuestion = ({ id, text, label }: ChatMessage) =>
    chat.ask({ text, label, replacedId: id });

  const renderMessages = ({ question, reply }: Exchange) => (
    <>
      <QuestionBubble question={question} />
      {reply && <Reply reply={reply} onPickLabel={() => onPickLabel(question)} />}
    </>
  );

  function renderLatestStatus({ question, reply }: Exchange) {
    if (reply) return !isOnline && <UnavailableCard description={OFFLINE_DESCRIPTION} />;
    if (chat.isWaiting && isOnline) return <WaitingBubble />;
    const description = chat.error ? describeError(chat.error) : UNANSWERED_DESCRIPTION;
    return (
      <UnavailableCard
        description={isOnline ? description : OFFLINE_DESCRIPTION}
        onRetry={() => retryQuestion(question)}
      />
    );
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
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onEndReached={chat.loadOlder}
      ListHeaderComponent={
        <View
          style={styles.exchange}
          onLayout={({ nativeEvent }) => setLatestHeight(nativeEvent.layout.height)}
        >
          {renderMessages(latestExchange)}
          {renderLatestStatus(latestExchange)}
        </View>
      }
      renderItem={({ item }) => (
        <View style={[styles.exchange, styles.olderExchange]}>
          {renderMessages(item)}
          {!item.reply && (
            <View style={styles.retry}>
              <TextLink
                label="Not answered. Ask again"
                icon="refresh"
                onPress={() => retryQuestion(item.question)}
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
