import {
  deleteMessage,
  deleteMessages,
  insertMessage,
  selectLatestMessages,
} from '@/db/chatMessageRepository';
import type { ChatMessage } from '@/domain/aura/chatMessage';
import { type Exchange, groupExchanges } from '@/domain/aura/exchanges';
import { answerQuestion } from '@/services/api';
import type { Services } from '@/services/services';

export interface Chat {
  /** Newest first. */
  exchanges: Exchange[];
  hasOlderMessages: boolean;
}

export async function loadChat(
  { database }: Services,
  profileId: string,
  messageLimit: number,
): Promise<Chat> {
  const messages = await database.read((connection) =>
    selectLatestMessages(connection, profileId, messageLimit),
  );
  return {
    exchanges: groupExchanges(messages),
    hasOlderMessages: messages.length === messageLimit,
  };
}

export interface NewQuestion extends Pick<ChatMessage, 'profileId' | 'text' | 'label'> {
  /** An unanswered question that this one repeats. It is deleted. */
  replacedId?: string;
}

/** A question is stored before it is sent, so that a failed request loses nothing. */
export async function storeQuestion(
  { database, clock, createId }: Services,
  { profileId, text, label, replacedId }: NewQuestion,
): Promise<ChatMessage> {
  const question: ChatMessage = {
    id: createId(),
    profileId,
    role: 'user',
    text: text.trim(),
    sourceRef: null,
    label,
    answer: null,
    createdAt: clock.getNow(),
  };
  await database.write(async (connection) => {
    if (replacedId) await deleteMessage(connection, replacedId);
    await insertMessage(connection, question);
  });
  return question;
}

/**
 * Fetches and stores the reply to a stored question. Rejects with `ApiError`. The reply is dropped
 * when the chat was cleared, or another question was asked, while the request ran.
 */
export async function fetchReply(
  { api, database, clock, createId }: Services,
  { id: questionId, profileId, text: question, label }: ChatMessage,
): Promise<void> {
  const { data } = await answerQuestion({
    client: api,
    body: { question, label: label && { source: label.source, id: label.id } },
    throwOnError: true,
  });
  const { text, sourceRef, kind, introduction, quotes, action, phoneNumbers, needsLabel } = data;
  await database.write(async (connection) => {
    const [latestMessage] = await selectLatestMessages(connection, profileId, 1);
    if (latestMessage?.id !== questionId) return;
    await insertMessage(connection, {
      id: createId(),
      profileId,
      role: 'assistant',
      text,
      sourceRef,
      label,
      answer: { kind, introduction, quotes, action, phoneNumbers, needsLabel },
      createdAt: clock.getNow(),
    });
  });
}

export function clearChat({ database }: Services, profileId: string): Promise<void> {
  return database.write((connection) => deleteMessages(connection, profileId));
}
