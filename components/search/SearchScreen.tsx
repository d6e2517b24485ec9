import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { pageColumn, spacing } from '@/constants/layout';
import { MAX_QUERY_LENGTH } from '@/domain/labels/searchQuery';
import type { LookupContext } from '@/hooks/label/labelRoute';
import { useNameSearch } from '@/hooks/search/useNameSearch';
import { useOpenCandidate } from '@/hooks/search/useOpenCandidate';
import { useSearchText } from '@/hooks/search/useSearchText';

import { SearchPage } from './SearchPage';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';

export function SearchScreen() {
  const { query: initialText = '', ...context } = useLocalSearchParams<
    LookupContext & { query?: string }
  >();
  const { text, query, setText, submitText } = useSearchText(initialText);
  const search = useNameSearch(query);
  const firstPage = search.results.data?.pages[0];
  const openCandidate = useOpenCandidate(query, firstPage, context);
  const hasSeveralCandidates = (firstPage?.candidates.length ?? 0) > 1;

  return (
    <Screen title={hasSeveralCandidates ? 'Which one is yours?' : 'Find a label'} hasOwnScrolling>
      <View style={styles.field}>
        <SearchField
          label="Name or code"
          placeholder="Name or code"
          autoFocus={initialText === ''}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitText(text)}
        />
      </View>
      {query === '' ? (
        <SearchPage>
          <SearchStart onSelect={submitText} />
        </SearchPage>
      ) : (
        <SearchResults
          query={query}
          search={search}
          canScanInstead={!context.linkItemId && !context.unknownGtin}
          onSelect={openCandidate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    ...pageColumn,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
