import { useState } from 'react';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getRecallFinding, type RecallCheck } from '@/domain/findings/recallFinding';
import { MAX_LOT_LENGTH } from '@/domain/items/item';

import { RecallDetails } from './RecallDetails';

interface RecallSheetProps {
  check: RecallCheck;
  /** The scanned or saved lot, if any. */
  packageLot: string | null;
  onClose(typedLot: string): void;
}

export function RecallSheet({ check, packageLot, onClose }: RecallSheetProps) {
  const [lot, setLot] = useState(packageLot ?? '');
  const { current, earlier } = getRecallFinding(check, lot);
  return (
    <Sheet title="Recall details" onClose={() => onClose(lot.trim())}>
      <TextField
        label="Lot on your package"
        hint="Look for “Lot” near the expiry date. It stays on this phone."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LOT_LENGTH}
        value={lot}
        onChangeText={setLot}
      />
      {current.map(({ recall, lotStatus }, index) => (
        <RecallDetails
          key={`${recall.recallNumber}-${index}`}
          recall={recall}
          lotStatus={lotStatus}
        />
      ))}
      {earlier.length > 0 && <SectionHeading title="Earlier recalls that FDA has closed" />}
      {earlier.map((recall, index) => (
        <RecallDetails key={`${recall.recallNumber}-${index}`} recall={recall} />
      ))}
      <Text variant="small" isSecondary>
        Source: FDA enforcement reports. They are updated weekly, and a new recall can take weeks to
        appear. Ask your pharmacist before you stop a medicine.
      </Text>
    </Sheet>
  );
}
