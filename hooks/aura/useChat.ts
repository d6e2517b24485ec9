import { useMutation, useMutationState, type UseQueryResult } from '@tanstack/react-query';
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
const REPLY_MUTATION_KEY = ['chatReply'];

export interface ChatControl {
  query: UseQueryResult<Chat>;
  /** The latest request for each question asked since launch. `error` is null unless it failed. */
  requestsByQuestionId: Map<string, { error: Error | null }>;
  /** `onStored` is not called when the question could not be stored. */
  askQuestion(question: Omit<NewQuestion, 'profileId'>, onStored?: () => void): void;
  retryQuestion(question: ChatMessage): void;
  loadOlderMessages(): void;
  clearChat(): void;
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
    mutationKey: REPLY_MUTATION_KEY,
    mutationFn: (question: ChatMessage) => fetchReply(services, question),
  });
  // The mutation cache keeps a request's state across a profile switch and a newer question.
  const requests = useMutationState({
    filters: { mutationKey: REPLY_MUTATION_KEY, predicate: ({ state }) => state.status !== 'idle' },
    select: ({ state }) => ({ id: (state.variables as ChatMessage).id, error: state.error }),
  });

  const requestedExchange = query.data?.exchanges.find(
    ({ question }) => question.id === request.variables?.id,
  );
  useAnnouncement(requestedExchange?.reply?.text);

  const ask = useAction<Parameters<ChatControl['askQuestion']>>(
    async (_services, question, onStored) => {
      request.mutate(await storeQuestion(services, { ...question, profileId }));
      onStored?.();
      Keyboard.dismiss();
      void impactAsync(ImpactFeedbackStyle.Light);
    },
  );

  const clear = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Clear this chat?',
      message: 'Its questions and answers are deleted from this phone.',
      confirmLabel: 'Clear chat',
      isDestructive: true,
    });
    if (isConfirmed) await clearChat(services, profileId);
  });

  return {
    query,
    requestsByQuestionId: new Map(requests.map(({ id, error }) => [id, { error }])),
    askQuestion: ask.run,
    retryQuestion: (question) => request.mutate(question),
    loadOlderMessages() {
      if (query.data?.hasOlderMessages && !query.isPlaceholderData) {
        setMessageLimit(messageLimit + PAGE_SIZE);
      }
    },
    clearChat: clear.run,
  };
}
