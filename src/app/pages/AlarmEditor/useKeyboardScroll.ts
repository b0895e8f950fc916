import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

type KeyboardScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The `onLayout` handler of the scroll view's child that contains the text field. */
  measureTarget(event: LayoutChangeEvent): void;
  /** The `onLayout` handler of the scroll view. */
  revealTarget(): void;
};

/**
 * Scrolls a text field above the keyboard. iOS shrinks the scroll view before
 * `keyboardDidShow` and Android shrinks it after, so both events scroll.
 */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const targetYRef = useRef(0);

  const revealTarget = useCallback(() => {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollTo({ y: targetYRef.current });
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealTarget);
    return () => subscription.remove();
  }, [revealTarget]);

  function measureTarget({ nativeEvent }: LayoutChangeEvent): void {
    targetYRef.current = nativeEvent.layout.y;
  }

  return { scrollViewRef, measureTarget, revealTarget };
}
