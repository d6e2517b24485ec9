import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AllergyFindingCard } from '@/components/findings/AllergyFindingCard';
import { RepeatedIngredientNotice } from '@/components/findings/RepeatedIngredientNotice';
import { getAllergyBadge } from '@/components/findings/findingWording';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { checkAllergies } from '@/domain/allergies/checkAllergies';
import type { LabelSummary } from '@/domain/label';
import { useItemFormContext } from '@/hooks/editor/useItemForm';
import { useAllergyNames } from '@/hooks/useAllergyNames';
import { useProfiles } from '@/hooks/useProfiles';

interface EditorFindingsProps {
  itemId?: string;
  label: LabelSummary | null;
}

/** An allergy match is shown in full. Any other finding is one line that expands. */
export function EditorFindings({ itemId, label }: EditorFindingsProps) {
  const { control } = useItemFormContext();
  const itemName = useDeferredValue(useWatch({ control, name: 'name' }));
  const { data: allergyNames } = useAllergyNames(useProfiles().activeProfile.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const finding = useMemo(
    () => allergyNames && checkAllergies(allergyNames, { label, itemName }),
    [allergyNames, itemName, label],
  );
  if (!finding || (!label && itemName.trim() === '')) return null;

  return (
    <>
      {finding.status !== 'match' && !isExpanded ? (
        <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)} style={styles.summary}>
          <Text variant="smallStrong" style={styles.title}>
            Allergies
          </Text>
          <Badge {...getAllergyBadge(finding)} />
          <Icon name="chevron-down" size={20} />
        </Touchable>
      ) : (
        <AllergyFindingCard label={label} itemName={itemName} canSwitchProfile={false} />
      )}
      {label && <RepeatedIngredientNotice label={label} itemId={itemId} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 0 },
});
