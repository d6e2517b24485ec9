import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/formatter';
import { normalizeQuery } from '@/domain/labels/searchQuery';

/** A common generic has hundreds of makers; the rest are reached through the field. */
const MAX_VISIBLE_COUNT = 25;
const MAX_COUNT_WITHOUT_FIELD = 8;

interface FilterSheetProps {
  title: string;
  options: { value: string; name: string; count: number }[];
  onSelect(value: string): void;
  onClose(): void;
}

export function FilterSheet({ title, options, onSelect, onClose }: FilterSheetProps) {
  const [text, setText] = useState('');
  const searchText = normalizeQuery(text).toLowerCase();
  const matches = options.filter(({ name }) => name.toLowerCase().includes(searchText));
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;
  const fieldLabel = `Find a ${title.toLowerCase()}`;
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MAX_COUNT_WITHOUT_FIELD && (
        <SearchField
          label={fieldLabel}
          placeholder={fieldLabel}
          value={text}
          onChangeText={setText}
        />
      )}
      {matches.length > 0 && (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_COUNT).map(({ value, name, count }) => (
            <ListRow
              key={value}
              title={name}
              accessibilityLabel={`${name}, ${formatCount(count, 'label')}`}
              trailing={<Text isSecondary>{count}</Text>}
              onPress={() => onSelect(value)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length === 0 && <Text isSecondary>Nothing in this list has those letters.</Text>}
      {hiddenCount > 0 && <Text isSecondary>Type above to find the other {hiddenCount}.</Text>}
    </Sheet>
  );
}
