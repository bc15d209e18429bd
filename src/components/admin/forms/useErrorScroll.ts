import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const MARGIN_ABOVE_FIELD = 6;

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** After each submission, scrolls to the topmost of the fields in `invalidNames`. */
export function useErrorScroll(submitCount: number, invalidNames: string[]) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [fieldViews] = useState(() => new Map<string, View>());

  const scrollToFirstError = useEffectEvent(async () => {
    const content = contentRef.current;
    const invalidViews = invalidNames.flatMap((name) => fieldViews.get(name) ?? []);
    if (!content || invalidViews.length === 0) return;
    const tops = await Promise.all(invalidViews.map((view) => measureTop(view, content)));
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - MARGIN_ABOVE_FIELD) });
  });
  useEffect(() => void scrollToFirstError(), [submitCount]);

  return { scrollRef, contentRef, fieldViews };
}
