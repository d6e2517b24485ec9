import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProductTile } from '@/components/ui/ProductTile';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type ChatLabel, toChatLabel } from '@/domain/aura/chatMessage';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { useIsCompact } from '@/hooks/useTheme';
import { loadCabinetLabels } from '@/services/aura/cabinetLabels';

interface LabelPickerSheetProps {
  onPick(label: ChatLabel): void;
  onClose(): void;
}

export function LabelPickerSheet({ onPick, onClose }: LabelPickerSheetProps) {
  const { activeProfile } = useProfiles();
  const isCompact = useIsCompact();
  const query = useDatabaseQuery(['cabinetLabels', activeProfile.id], (services) =>
    loadCabinetLabels(services, activeProfile.id),
  );

  function openScan(): void {
    onClose();
    router.navigate('/scan');
  }

  return (
    <Sheet title="Which medicine?" onClose={onClose}>
      <QueryView query={query}>
        {(entries) => (
          <>
            <Text variant="small" isSecondary>
              {entries.length > 0
                ? `These items in ${activeProfile.name}’s Cabinet have an official label.`
                : `Nothing in ${activeProfile.name}’s Cabinet has an official label yet. Scan a product, then tap Ask Aura.`}
            </Text>
            {entries.length > 0 && (
              <RowGroup>
                {entries.map(({ itemId, itemName, label }) => (
                  <ListRow
                    key={itemId}
                    isStrong
                    title={itemName}
                    subtitle={[label.productName !== itemName && label.productName, label.maker]
                      .filter(Boolean)
                      .join(' · ')}
                    leading={!isCompact && <ProductTile kind={label.kind} />}
                    accessibilityLabel={`Ask about ${itemName}`}
                    onPress={() => onPick(toChatLabel(label))}
                  />
                ))}
              </RowGroup>
            )}
            <Button
              label="Scan a product"
              icon="scan"
              variant={entries.length > 0 ? 'outline' : 'primary'}
              onPress={openScan}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
