import { getSearchTerms } from '@/domain/allergies/allergyTerms';
import { classifyMention } from '@/domain/allergies/classifyMention';
import { createMentionFinder } from '@/domain/allergies/findMentions';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

export type Highlighter = (text: string) => TextSegment[];

/** Marks each mention of one of `allergyNames`, except in an absence claim such as "lactose-free". */
export function createAllergyHighlighter(allergyNames: string[]): Highlighter {
  const terms = allergyNames.flatMap((name) => getSearchTerms(name).flat());
  return (text) => {
    const spans = terms
      .flatMap(createMentionFinder(text))
      .filter((span) => classifyMention(text, span) !== 'absent')
      .sort((first, second) => first.start - second.start);
    const segments: TextSegment[] = [];
    let offset = 0;
    for (const span of spans) {
      const start = Math.max(offset, span.start);
      const end = Math.max(offset, span.end);
      segments.push(
        { text: text.slice(offset, start), isHighlighted: false },
        { text: text.slice(start, end), isHighlighted: true },
      );
      offset = end;
    }
    segments.push({ text: text.slice(offset), isHighlighted: false });
    return segments.filter((segment) => segment.text !== '');
  };
}
