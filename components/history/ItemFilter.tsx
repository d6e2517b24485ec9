import { Chip, ChipScroller } from '@/components/ui/Chip';
import type { Item } from '@/domain/items/item';

interface ItemFilterProps {
  items: Item[];
  /** Null selects all items. */
  itemId: string | null;
  onSelect(itemId: string | null): void;
}

export function ItemFilter({ items, itemId, onSelect }: ItemFilterProps) {
  if (items.length === 0) return null;
  return (
    <ChipScroller>
      <Chip label="All" isSelected={itemId === null} onPress={() => onSelect(null)} />
      {items.map(({ id, name, archived }) => (
        <Chip
          key={id}
          label={archived ? `${name} (deleted)` : name}
          isSelected={id === itemId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
