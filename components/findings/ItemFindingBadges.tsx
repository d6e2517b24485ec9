import { Badge } from '@/components/ui/Badge';
import { useCabinetFindings } from '@/hooks/findings/useCabinetFindings';

import { getMatchBadge } from './findingWording';

/** A badge for each concern about a Cabinet item, for use inside a `WrapRow`. */
export function ItemFindingBadges({ itemId }: { itemId: string }) {
  const findings = useCabinetFindings().data?.find(({ item }) => item.id === itemId);
  if (!findings) return null;
  const { allergy, recall, repeatedIngredients, isExpired } = findings;
  return (
    <>
      {allergy.status === 'match' && <Badge {...getMatchBadge(allergy.matches)} />}
      {recall.status === 'found' && <Badge label="Recall found" tone="danger" icon="megaphone" />}
      {isExpired && <Badge label="Expired" tone="danger" icon="calendar" />}
      {repeatedIngredients.length > 0 && (
        <Badge label="Same ingredient twice" tone="warning" icon="copy" />
      )}
    </>
  );
}
