import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '../../../config/theme';
import { AppText } from '../../components/AppText';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

const DISMISS_DISTANCE = 80;
const TRANSITION_MS = 300;

type Props = {
  title: string;
  /** Set to false to start the closing transition. */
  isOpen: boolean;
  onRequestClose: () => void;
  onClosed: () => void;
  children: ReactNode;
};

/**
 * A sheet over the current screen. It is not a `Modal`, because a modal would
 * cover a screen that is pushed from inside it.
 */
export function BottomSheet({
  title,
  isOpen,
  onRequestClose,
  onClosed,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const openRatio = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragOffset.get() + (1 - openRatio.get()) * height },
    ],
  }));
  const scrimPressHandlers = useDoubleTapGuard(onRequestClose);
  useAndroidBackButton(onRequestClose);

  useEffect(() => {
    openRatio.set(
      withTiming(isOpen ? 1 : 0, { duration: TRANSITION_MS }, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onClosed);
      }),
    );
  }, [isOpen, onClosed, openRatio]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onRequestClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      onAccessibilityEscape={onRequestClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          {...scrimPressHandlers}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.md },
          !isOpen && styles.closingSheet,
          sheetStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  closingSheet: { pointerEvents: 'none' },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
