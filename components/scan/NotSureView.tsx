import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import type { ScannedBarcode } from '@/domain/barcodes/parseBarcode';
import { toUnknownBarcodeContext } from '@/hooks/label/labelRoute';
import { replaceWithSearch, returnToCamera } from '@/hooks/scan/scanNavigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompact } from '@/hooks/useTheme';
import type { UnidentifiedReason } from '@/services/identification/outcome';

import { UNIDENTIFIED_WORDING } from './unidentifiedWording';

interface NotSureViewProps {
  reason: UnidentifiedReason;
  /** Carried on to the next photo or search, so that its product can be linked. */
  unknownBarcode: ScannedBarcode | null;
}

export function NotSureView({ reason, unknownBarcode }: NotSureViewProps) {
  const isCompact = useIsCompact();
  const { cause, tips } = UNIDENTIFIED_WORDING[reason];
  const isBarcode = reason === 'unknownBarcode';
  const title = isBarcode ? 'This barcode isn’t listed' : 'Not sure what this is';
  useAnnouncement(`${title}. ${cause}`);

  const actions = (
    <>
      <Button
        label={isBarcode ? 'Photograph the label' : 'Take another photo'}
        icon={isCompact ? undefined : 'camera-outline'}
        onPress={() => returnToCamera('label', unknownBarcode)}
      />
      <ButtonRow>
        <Button
          label={isBarcode ? 'Scan again' : 'Scan barcode'}
          variant="outline"
          onPress={() => returnToCamera('barcode')}
        />
        <Button
          label="Type a name"
          variant="outline"
          onPress={() => replaceWithSearch(toUnknownBarcodeContext(unknownBarcode))}
        />
      </ButtonRow>
    </>
  );
  // With large text, three buttons in a footer would leave no room for the explanation.
  return (
    <Screen title="Scan" footer={!isCompact && actions}>
      <StateView
        icon={isBarcode ? 'barcode-outline' : 'help'}
        tone={isBarcode ? 'info' : 'warning'}
        title={title}
        message={cause}
      >
        {isCompact && actions}
        <RowGroup>
          {tips.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </RowGroup>
      </StateView>
    </Screen>
  );
}
