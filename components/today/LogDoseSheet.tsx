import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField, TimeField } from '@/components/ui/DateTimeField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Item } from '@/domain/items/item';
import { useAsNeededLog } from '@/hooks/today/useAsNeededLog';

interface LogDoseSheetProps {
  item: Item;
  lastDoseDescription: string;
  onClose(): void;
}

/** Shows the last dose of an as-needed item before another one is logged. */
export function LogDoseSheet({ item, lastDoseDescription, onClose }: LogDoseSheetProps) {
  const { takenAt, setTakenAt, save } = useAsNeededLog(item.id, onClose);
  return (
    <Sheet title={item.name} onClose={onClose}>
      {item.doseText !== '' && <Text isSecondary>{item.doseText}</Text>}
      <Notice tone="info" icon="time-outline" message={lastDoseDescription} />
      <Card>
        <DateField
          label="Day"
          value={takenAt.date}
          onChange={(date) => setTakenAt({ ...takenAt, date })}
        />
        <TimeField
          label="Taken at"
          value={takenAt.time}
          onChange={(time) => setTakenAt({ ...takenAt, time })}
        />
      </Card>
      <Button
        label="Log this dose"
        icon="checkmark"
        isLoading={save.isRunning}
        onPress={save.run}
      />
    </Sheet>
  );
}
