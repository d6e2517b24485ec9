import { checkAllergies } from '@/domain/allergies/checkAllergies';
import { createSubstanceFinder, getSubstances } from '@/domain/allergies/substances';
import type { LabelSummary } from '@/domain/label';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

export type Highlighter = (text: string) => TextSegment[];

/** Marks each mention of one of `allergyNames`, except in an absence claim such as "lactose-free". */
export function createAllergyHighlighter(allergyNames: string[]): Highlighter {
  const substances = allergyNames.flatMap(getSubstances);
  return (text) => {
    const spans = substances
      .flatMap(createSubstanceFinder(text))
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

export function listMatchingIngredients(allergyNames: string[], label: LabelSummary): string[] {
  const finding = checkAllergies(allergyNames, { label });
  const matches = finding.status === 'match' ? finding.matches : [];
  const listedMatches = matches.filter(({ basis }) => basis === 'listed');
  return [...new Set(listedMatches.map(({ ingredient }) => ingredient))];
}
