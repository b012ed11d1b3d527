import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, TextInput } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { FoodForm } from '@/components/food-form/useFoodForm';

type OnLayout = (event: LayoutChangeEvent) => void;

/** Where not everything fits above the keyboard, typing a name scrolls its rows into view. */
export function useRowsInView(
  { store }: FoodForm,
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
  nameRef: RefObject<TextInput | null>,
): { onScrollLayout: OnLayout; onNameLayout: OnLayout } {
  const page = useRef<LayoutRectangle>(null);
  const name = useRef<LayoutRectangle>(null);

  const reveal = (): void => {
    const { food } = store.getState().state;
    if (food.name === '' || food.list === 'closed' || !page.current || !name.current) return;
    const { y, height } = name.current;
    const hidden = y + height - (page.current.height - KeyboardController.state().height);
    if (hidden > 0 && nameRef.current?.isFocused())
      scrollRef.current?.scrollTo({ y: Math.min(y, hidden), animated: false });
  };
  useEffect(() =>
    store.subscribe((now, before) => now.fields.text.name !== before.fields.text.name && reveal()),
  );

  return {
    onScrollLayout: ({ nativeEvent }) => void (page.current = nativeEvent.layout),
    onNameLayout({ nativeEvent }) {
      name.current = nativeEvent.layout;
      reveal();
    },
  };
}
