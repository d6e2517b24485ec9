import { createContext, useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { ItemFormValues } from '@/domain/items/itemForm';

export type FieldName = keyof ItemFormValues;

/** The mounted view of each field that can have an error. */
export const FieldViewsContext = createContext(new Map<FieldName, View | null>());

function measureTop(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_, top) => resolve(top)));
}

/** `contentRef` goes on the one child of the scroll view. */
export function useErrorScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<FieldName, View | null>());

  async function scrollToFirstError(errors: FieldErrors<ItemFormValues>): Promise<void> {
    const content = contentRef.current;
    if (!content) return;
    Keyboard.dismiss();
    const tops = await Promise.all(
      [...fieldViews].flatMap(([name, view]) =>
        view && errors[name] ? [measureTop(view, content)] : [],
      ),
    );
    if (tops.length > 0) scrollRef.current?.scrollTo({ y: Math.min(...tops) - spacing.lg });
  }

  return { scrollRef, contentRef, fieldViews, scrollToFirstError };
}
