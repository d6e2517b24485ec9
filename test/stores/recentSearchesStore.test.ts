import {
  addRecentSearch,
  clearRecentSearches,
  useRecentSearchesStore,
} from '@/stores/recentSearchesStore';

const getQueries = (profileId: string) =>
  useRecentSearchesStore.getState().queriesByProfileId[profileId];

beforeEach(() => useRecentSearchesStore.setState({ queriesByProfileId: {} }));

test('a repeated search moves to the front', () => {
  ['aspirin', 'fish oil', 'Aspirin'].forEach((query) => addRecentSearch('sam', query));
  expect(getQueries('sam')).toEqual(['Aspirin', 'fish oil']);
});

test('only the newest eight are kept', () => {
  [...'abcdefghij'].forEach((query) => addRecentSearch('sam', query));
  expect(getQueries('sam')).toEqual([...'jihgfedc']);
});

test('clearing leaves the searches of other profiles', () => {
  addRecentSearch('sam', 'aspirin');
  addRecentSearch('mum', 'metformin');
  clearRecentSearches('sam');
  expect([getQueries('sam'), getQueries('mum')]).toEqual([undefined, ['metformin']]);
});
