import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ChatMessage } from '@/domain/aura/chatMessage';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import {
  type Chat,
  clearChat,
  fetchReply,
  loadChat,
  type NewQuestion,
  storeQuestion,
} from '@/services/aura/chat';
import { askConfirmation } from '@/stores/overlayStore';

const PAGE_SIZE = 40;

export interface ChatControl {
  query: UseQueryResult<Chat>;
  /** An unanswered latest question is still expecting its reply. */
  isWaiting: boolean;
  /** Why the latest request failed. */
  error: Error | null;
  /** `onStored` is not called when the question could not be stored. */
  ask(question: Omit<NewQuestion, 'profileId'>, onStored?: () => void): void;
  loadOlder(): void;
  clear(): void;
}

/** The caller must remount when `profileId` changes. */
export function useChat(profileId: string): ChatControl {
  const services = useServices();
  const [messageLimit, setMessageLimit] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['chat', profileId, messageLimit],
    () => loadChat(services, profileId, messageLimit),
    { keepsPreviousData: true },
  );
  const request = useMutation({
    mutationFn: (question: ChatMessage) => fetchReply(services, question),
  });

  const latestExchange = query.data?.exchanges[0];
  const isLatestRequested =
    !!latestExchange && latestExchange.question.id === request.variables?.id;
  useAnnouncement(isLatestRequested ? latestExchange.reply?.text : undefined);

  const ask = useAction<Parameters<ChatControl['ask']>>(async (_services, question, onStored) => {
    request.mutate(await storeQuestion(services, { ...question, profileId }));
    onStored?.();
    Keyboard.dismiss();
    void impactAsync(ImpactFeedbackStyle.Light);
  });

  const clear = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Clear this chat?',
      message: 'Its questions and answers are deleted from this phone.',
      confirmLabel: 'Clear chat',
      isDestructive: true,
    });
    if (isConfirmed) await clearChat(services, profileId);
  });

  // The list loads a moment after a question or a reply is stored.
  const isListStale = isLatestRequested
    ? request.isSuccess && !latestExchange.reply
    : !request.isIdle && query.isFetching;

  return {
    query,
    isWaiting: ask.isRunning || request.isPending || isListStale,
    error: isLatestRequested ? request.error : null,
    ask: ask.run,
    loadOlder() {
      if (query.data?.hasOlderMessages && !query.isPlaceholderData) {
        setMessageLimit(messageLimit + PAGE_SIZE);
      }
    },
    clear: clear.run,
  };
}
