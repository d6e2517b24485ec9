import { type Href, router } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

const METHODS: { title: string; subtitle: string; icon: IconName; href: Href }[] = [
  { title: 'Scan the package', subtitle: 'Its barcode or label', icon: 'scan', href: '/scan' },
  { title: 'Search by name', subtitle: 'Find the official label', icon: 'search', href: '/search' },
  { title: 'Add by hand', subtitle: 'Works offline', icon: 'create-outline', href: '/items/new' },
];

export function AddMedicineSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Add a medicine" onClose={onClose}>
      <RowGroup>
        {METHODS.map(({ title, subtitle, icon, href }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            accessibilityLabel={title}
            isStrong
            leading={<IconTile icon={icon} tone="success" />}
            onPress={() => {
              onClose();
              router.navigate(href);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
