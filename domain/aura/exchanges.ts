import type { ChatMessage } from './chatMessage';

export interface Exchange {
  question: ChatMessage;
  /** Null while the question waits, and after its request failed. */
  reply: ChatMessage | null;
}

/** Both lists run from newest to oldest. A reply whose question is not in `messages` is omitted. */
export function groupExchanges(messages: ChatMessage[]): Exchange[] {
  return messages.flatMap((message, index) => {
    if (message.role !== 'user') return [];
    const nextMessage = messages[index - 1];
    return { question: message, reply: nextMessage?.role === 'assistant' ? nextMessage : null };
  });
}
