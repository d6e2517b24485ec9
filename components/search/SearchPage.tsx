import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { pageContent } from '@/constants/layout';

/** The area under the search field, for every state that is not a list of candidates. */
export function SearchPage({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
    >
      {children}
    </ScrollView>
  );
}
