import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import type { ProductKind } from '@/domain/label';
import { KIND_NAMES } from '@/domain/labels/describeProduct';
import type {
  FilterName,
  FilterOptions,
  SearchFilters,
} from '@/services/identification/searchByName';

import { FilterSheet } from './FilterSheet';

const FILTER_TITLES: Record<FilterName, string> = {
  maker: 'Maker',
  strength: 'Strength',
  form: 'Form',
  kind: 'Type',
};
const FILTER_NAMES = Object.keys(FILTER_TITLES) as FilterName[];

function formatValue(name: FilterName, value: string): string {
  return name === 'kind' ? KIND_NAMES[value as ProductKind] : value;
}

interface FilterChipsProps {
  options: FilterOptions | null;
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

/** A filter is offered only when it has something to choose between. Applied ones come first. */
export function FilterChips({ options, filters, onChange }: FilterChipsProps) {
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const appliedFilters = FILTER_NAMES.flatMap((name) => {
    const value = filters[name];
    return value ? [{ name, label: formatValue(name, value) }] : [];
  });
  const offeredNames = FILTER_NAMES.filter(
    (name) => !filters[name] && options && options[name].length > 1,
  );
  if (appliedFilters.length + offeredNames.length === 0) return null;

  return (
    <>
      <ChipScroller>
        {appliedFilters.map(({ name, label }) => (
          <Chip
            key={name}
            isSelected
            label={label}
            accessibilityLabel={`${label}, remove filter`}
            trailingIcon="close"
            onPress={() => onChange({ ...filters, [name]: undefined })}
          />
        ))}
        {offeredNames.map((name) => (
          <Chip
            key={name}
            label={FILTER_TITLES[name]}
            accessibilityLabel={`${FILTER_TITLES[name]} filter`}
            trailingIcon="chevron-down"
            onPress={() => {
              Keyboard.dismiss();
              setOpenName(name);
            }}
          />
        ))}
      </ChipScroller>
      {openName && options && (
        <FilterSheet
          title={FILTER_TITLES[openName]}
          options={options[openName].map((option) => ({
            ...option,
            name: formatValue(openName, option.value),
          }))}
          onSelect={(value) => {
            setOpenName(null);
            onChange({ ...filters, [openName]: value });
          }}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
