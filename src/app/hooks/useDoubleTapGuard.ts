import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_RADIUS = 20;

type Tap = { controlId: string; x: number; y: number; timeMs: number };

type PressHandlers = {
  onPressIn(event: GestureResponderEvent): void;
  onPress(): void;
};

/** Shared by all controls, because the two taps reach different ones. */
let previousTap: Tap | undefined;

/** Records `tap`, and returns whether it repeats a tap on another control. */
function detectRepeatedTap(tap: Tap): boolean {
  const previous = previousTap;
  // The timeout runs from this tap's release to the next tap's press.
  previousTap = { ...tap, timeMs: performance.now() };
  return (
    previous !== undefined &&
    previous.controlId !== tap.controlId &&
    tap.timeMs - previous.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns press handlers that ignore the second tap of a double tap if the first
 * tap put this control under the finger, such as a dialog's Delete button.
 */
export function useDoubleTapGuard(onPress?: () => void): PressHandlers {
  const controlId = useId();
  // Stays undefined when a screen reader activates the control.
  const tapRef = useRef<Tap>(undefined);

  return {
    onPressIn({ nativeEvent: { pageX, pageY } }) {
      tapRef.current = {
        controlId,
        x: pageX,
        y: pageY,
        timeMs: performance.now(),
      };
    },
    onPress() {
      const tap = tapRef.current;
      tapRef.current = undefined;
      if (!tap || !detectRepeatedTap(tap)) onPress?.();
    },
  };
}
