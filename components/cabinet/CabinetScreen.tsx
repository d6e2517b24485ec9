import { router } from 'expo-router';
import { useState } from 'react';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { StateView } from '@/components/ui/StateView';
import { formatCount } from '@/domain/formatter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useProfiles } from '@/hooks/useProfiles';
import { loadItems } from '@/services/items/loadItems';

import { AddMedicineSheet } from './AddMedicineSheet';
import { CabinetList } from './CabinetList';

export function CabinetScreen() {
  const { id: profileId, name } = useProfiles().activeProfile;
  const items = useDatabaseQuery(['cabinetItems', profileId], (services) =>
    loadItems(services, profileId),
  );
  const [isAdding, setIsAdding] = useState(false);
  const openAddSheet = () => setIsAdding(true);

  return (
    <TabScreen
      title="Cabinet"
      subtitle={items.data ? formatCount(items.data.length, 'item') : '…'}
      hasOwnScrolling={items.isSuccess && items.data.length > 0}
    >
      <QueryView query={items}>
        {(overviews) =>
          overviews.length > 0 ? (
            <CabinetList items={overviews} onAdd={openAddSheet} />
          ) : (
            <StateView
              icon="medkit-outline"
              title={`${name}’s Cabinet is empty`}
              message="Scan a box or bottle to read its official label and set reminders."
            >
              <Button
                label="Scan a medicine"
                icon="scan"
                onPress={() => router.navigate('/scan')}
              />
              <Button label="Add a medicine" variant="outline" icon="add" onPress={openAddSheet} />
            </StateView>
          )
        }
      </QueryView>
      {isAdding && <AddMedicineSheet onClose={() => setIsAdding(false)} />}
    </TabScreen>
  );
}
