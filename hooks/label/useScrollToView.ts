import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/layout';

/** Scrolls the enclosing page to the top of `view`. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** `contentRef` goes on the one child of the scroll view. */
export function useScrollToView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: top - spacing.xl, animated: false }),
    );
  }, []);
  return { scrollRef, contentRef, scrollToView };
}
