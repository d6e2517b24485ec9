import type { LabelRecord, LabelSection } from '@/domain/label';

export function getSections(label: LabelRecord, topic: LabelSection['topic']): LabelSection[] {
  return label.sections.filter((section) => section.topic === topic);
}

function createListSection(heading: string, texts: string[]): LabelSection[] {
  const blocks = texts.map((text) => ({ type: 'bullet' as const, text }));
  return blocks.length > 0 ? [{ topic: 'ingredients', heading, blocks }] : [];
}

/** A prescription label has no printed list of active ingredients, so its record's list leads. */
export function getIngredientSections(label: LabelRecord): LabelSection[] {
  const sections = getSections(label, 'ingredients');
  const hasActiveList = sections.some(({ heading }) => /^active/i.test(heading));
  if (label.kind === 'supplement' || hasActiveList) return sections;
  const names = label.activeIngredients.map(({ name, strength }) =>
    strength ? `${name} ${strength}` : name,
  );
  return [...createListSection('Active ingredients', names), ...sections];
}
