import { useMemo } from 'react';

import { Badge, WrapRow } from '@/components/ui/Badge';
import { checkAllergies } from '@/domain/allergies/checkAllergies';
import type { LabelRecord } from '@/domain/label';
import { createAllergyHighlighter } from '@/domain/labels/allergyHighlights';
import { getIngredientSections } from '@/domain/labels/labelOutline';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

import { TopicCard } from './TopicCard';

function listMatchingIngredients(allergyNames: string[], label: LabelRecord): string[] {
  const finding = checkAllergies(allergyNames, { label });
  const matches = finding.status === 'match' ? finding.matches : [];
  const listedMatches = matches.filter(({ basis }) => basis === 'listed');
  return [...new Set(listedMatches.map(({ ingredient }) => ingredient))];
}

/** Never collapsed, so that a highlighted ingredient is not hidden. */
export function IngredientsCard({ label }: { label: LabelRecord }) {
  const { data: allergyNames } = useAllergyNames(useProfiles().activeProfile.id);
  const sections = useMemo(() => getIngredientSections(label), [label]);
  const highlighter = useMemo(() => createAllergyHighlighter(allergyNames ?? []), [allergyNames]);
  const matchingIngredients = useMemo(
    () => listMatchingIngredients(allergyNames ?? [], label),
    [allergyNames, label],
  );

  return (
    <TopicCard
      title="Ingredients"
      label={label}
      sections={sections}
      highlighter={highlighter}
      isAlwaysComplete
      absenceMessage="The label has no ingredient list."
      note={
        label.hasInactiveIngredientData
          ? undefined
          : 'The label has no list of inactive ingredients. Check the package.'
      }
    >
      {matchingIngredients.length > 0 && (
        <WrapRow>
          {matchingIngredients.map((name) => (
            <Badge key={name} tone="danger" icon="alert-circle" label={`Allergy match: ${name}`} />
          ))}
        </WrapRow>
      )}
    </TopicCard>
  );
}
