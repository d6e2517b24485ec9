import {
  deleteMessages,
  insertMessage,
  insertMessageBefore,
  selectLatestMessages,
  selectMessagesFrom,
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

export type NewQuestion = Pick<ChatMessage, 'profileId' | 'text' | 'label'>;

/**
 * A question is stored before it is sent, so that a failed request loses nothing. If it repeats an
 * unanswered latest question, as a double tap does, that one is returned instead.
 */
export function storeQuestion(
  { database, clock, createId }: Services,
  { profileId, text, label }: NewQuestion,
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
  return database.write(async (connection) => {
    const [latest] = await selectLatestMessages(connection, profileId, 1);
    const isRepeat =
      latest?.role === 'user' && latest.text === question.text && latest.label?.id === label?.id;
    if (isRepeat) return latest;
    await insertMessage(connection, question);
    return question;
  });
}

/**
 * Fetches the reply to a stored question and stores it directly after that question. Rejects with
 * `ApiError`. The reply is dropped if the question was deleted or answered while the request ran.
 */
export async function fetchReply(
  { api, database, clock, createId }: Services,
  question: ChatMessage,
): Promise<void> {
  const { profileId, label } = question;
  const { data } = await answerQuestion({
    client: api,
    body: { question: question.text, label: label && { source: label.source, id: label.id } },
    throwOnError: true,
  });
  const { text, sourceRef, kind, introduction, quotes, action, phoneNumbers, needsLabel } = data;
  const reply: ChatMessage = {
    id: createId(),
    profileId,
    role: 'assistant',
    text,
    sourceRef,
    label,
    answer: { kind, introduction, quotes, action, phoneNumbers, needsLabel },
    createdAt: clock.getNow(),
  };
  await database.write(async (connection) => {
    const [storedQuestion, ...laterMessages] = await selectMessagesFrom(connection, question);
    if (!storedQuestion || laterMessages[0]?.role === 'assistant') return;
    await insertMessageBefore(connection, reply, laterMessages);
  });
}

export function clearChat({ database }: Services, profileId: string): Promise<void> {
  return database.write((connection) => deleteMessages(connection, profileId));
}
