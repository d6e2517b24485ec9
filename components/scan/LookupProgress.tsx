import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { formatGtin } from '@/domain/barcodes/gtin';
import { goBack } from '@/hooks/goBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useTheme';
import type { Capture } from '@/stores/scanStore';

const STAGE_NAMES: Record<Capture['kind'], string[]> = {
  barcode: ['Reading the barcode', 'Searching official labels'],
  photo: ['Sending the photo', 'Reading it and searching'],
};

interface LookupProgressProps {
  capture: Capture;
  isUploading: boolean;
}

export function LookupProgress({ capture, isUploading }: LookupProgressProps) {
  const colors = useColors();
  const stageNames = STAGE_NAMES[capture.kind];
  const currentIndex = isUploading ? 0 : 1;
  useAnnouncement(stageNames[currentIndex]);

  const renderMark = (index: number) => (
    <View style={styles.mark}>
      {index === currentIndex ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={index < currentIndex ? 'checkmark' : 'ellipse-outline'} />
      )}
    </View>
  );

  return (
    <Screen title="Scan" footer={<Button label="Cancel" variant="subtle" onPress={goBack} />}>
      <StateView
        icon={capture.kind === 'barcode' ? 'barcode-outline' : 'image-outline'}
        tone="info"
        title="Finding the label"
        message={
          capture.kind === 'barcode'
            ? `Barcode ${formatGtin(capture.barcode.gtin)}`
            : 'This usually takes a few seconds.'
        }
      >
        <RowGroup>
          {stageNames.map((name, index) => (
            <ListRow
              key={name}
              title={name}
              isStrong={index === currentIndex}
              leading={renderMark(index)}
            />
          ))}
        </RowGroup>
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: 24, alignItems: 'center' } });
