import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useProfiles } from '@/hooks/useProfiles';
import { clearRecentSearches, useRecentSearchesStore } from '@/stores/recentSearchesStore';

/** Shown until there is a query: the profile's recent searches, and what can be typed. */
export function SearchStart({ onSelect }: { onSelect(query: string): void }) {
  const profileId = useProfiles().activeProfile.id;
  const queries = useRecentSearchesStore((state) => state.queriesByProfileId[profileId]);
  return (
    <>
      {queries && (
        <>
          <SectionHeading
            title="Recent searches"
            trailing={
              <Button
                label="Clear"
                accessibilityLabel="Clear recent searches"
                variant="plain"
                size="small"
                onPress={() => clearRecentSearches(profileId)}
              />
            }
          />
          <RowGroup>
            {queries.map((query) => (
              <ListRow
                key={query}
                icon="time-outline"
                title={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title="You can type" />
      <RowGroup>
        <ListRow
          icon="text-outline"
          title="A brand or an ingredient"
          subtitle="Add the strength or the maker to get a shorter list"
        />
        <ListRow
          icon="barcode-outline"
          title="A code from the package"
          subtitle="The NDC number, or the digits under the barcode"
        />
      </RowGroup>
    </>
  );
}
