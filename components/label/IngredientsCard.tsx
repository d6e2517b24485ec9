import { useMemo } from 'react';

import { Badge } from '@/components/ui/Badge';
import { WrapRow } from '@/components/ui/WrapRow';
import type { LabelRecord } from '@/domain/label';
import {
  createAllergyHighlighter,
  listMatchingIngredients,
} from '@/domain/labels/allergyHighlights';
import { getIngredientSections } from '@/domain/labels/labelOutline';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

import { TopicCard } from './TopicCard';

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
