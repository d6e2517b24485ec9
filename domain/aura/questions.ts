import type { ChatLabel } from './chatMessage';
import type { Exchange } from './exchanges';

/** The server's limit, in code points. */
const MAX_QUESTION_LENGTH = 500;

const HELP_QUESTIONS = [
  'How do I add a medicine?',
  'How do I set a reminder?',
  'How do I record an allergy?',
  'How do I add a family member?',
];

const LABEL_QUESTIONS = [
  'What is it for?',
  'What are the directions?',
  'What are the warnings?',
  'What are the ingredients?',
];

export function getQuestionError(text: string): string | undefined {
  if ([...text.trim()].length <= MAX_QUESTION_LENGTH) return undefined;
  return `That’s too long for Aura. Keep it to ${MAX_QUESTION_LENGTH} characters.`;
}

/**
 * Omits the questions that `exchanges` has answered for the same label. Nothing is suggested beside
 * an unanswered question or an emergency answer.
 */
export function listSuggestedQuestions(label: ChatLabel | null, exchanges: Exchange[]): string[] {
  const latest = exchanges.at(0);
  if (latest && (!latest.reply || latest.reply.answer?.kind === 'emergency')) return [];
  const answeredTexts = exchanges
    .filter(({ question, reply }) => reply && question.label?.id === label?.id)
    .map(({ question }) => question.text);
  return (label ? LABEL_QUESTIONS : HELP_QUESTIONS).filter((text) => !answeredTexts.includes(text));
}
