import { useState } from 'react';

import { AddMedicineSheet } from '@/components/cabinet/AddMedicineSheet';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';

export function EmptyToday() {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <StateView
        icon="leaf-outline"
        title="No medicines yet"
        message="Add what you take, and your next dose will show here."
      >
        <Button label="Add a medicine" icon="add" onPress={() => setIsAdding(true)} />
      </StateView>
      {isAdding && <AddMedicineSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
