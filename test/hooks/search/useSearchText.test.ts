import { act, renderHook } from '@testing-library/react-native';

import { useSearchText } from '@/hooks/search/useSearchText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns every query that typing `texts` gives, with `intervalMs` between keystrokes. */
function typeTexts(texts: string[], intervalMs: number) {
  const queries = new Set<string>();
  const { result } = renderHook(() => {
    const searchText = useSearchText('');
    if (searchText.query) queries.add(searchText.query);
    return searchText;
  });
  for (const text of texts) {
    act(() => result.current.setText(text));
    act(() => jest.advanceTimersByTime(intervalMs));
  }
  act(() => jest.runAllTimers());
  return [...queries];
}

test('steady typing gives one query', () => {
  expect(typeTexts(['ibu', 'ibup', 'ibupr', ' ibuprofen '], 200)).toEqual(['ibuprofen']);
});

test('a short name or a partial code gives no query', () => {
  expect(typeTexts(['i', 'ib', '99001-1'], 1000)).toEqual([]);
});

test('a submitted short name is searched', () => {
  const { result } = renderHook(() => useSearchText(''));
  act(() => result.current.submitText('D3'));
  act(() => jest.runAllTimers());
  expect(result.current.query).toBe('D3');
});
