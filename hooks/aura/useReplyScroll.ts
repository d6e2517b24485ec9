import { useEffect, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import { spacing } from '@/constants/layout';

/** The list's two paddings, and the gap between a question and its reply. */
const TOTAL_SPACING = 3 * spacing.md;
/** Keeps a long question from pushing its reply, such as emergency numbers, off the screen. */
const MAX_QUESTION_FRACTION = 0.25;

/**
 * An inverted list rests on its last line, but a taller reply must be read from its first. Unless
 * `endsWithReply`, the last lines are emergency numbers, which stay in view.
 */
export function useReplyScroll<Item>(questionId: string, endsWithReply: boolean) {
  const listRef = useRef<FlatList<Item>>(null);
  const [heights, setHeights] = useState({ list: 0, question: 0, reply: 0 });
  const questionHeight = Math.min(heights.question, heights.list * MAX_QUESTION_FRACTION);
  const isReplyTooTall = endsWithReply && heights.reply + spacing.md > heights.list;
  const offset = isReplyTooTall ? questionHeight + heights.reply + TOTAL_SPACING - heights.list : 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, questionId]);

  const measurePart = (part: keyof typeof heights) => (event: LayoutChangeEvent) => {
    const { height } = event.nativeEvent.layout;
    setHeights((previous) => ({ ...previous, [part]: height }));
  };

  return { listRef, measurePart };
}
