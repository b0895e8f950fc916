import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, spacing } from '../../../config/theme';
import { AppText } from '../../components/AppText';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';

const DISMISS_DISTANCE = 80;
const SCRIM_ENTRANCE = FadeIn.duration(200);
const SHEET_ENTRANCE = SlideInDown.duration(250);

type Props = { title: string; onClose: () => void; children: ReactNode };

/**
 * A sheet over the current screen. It is not a `Modal`, because a modal would
 * cover a screen that is pushed from inside it.
 */
export function BottomSheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  useAndroidBackButton(onClose);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View entering={SCRIM_ENTRANCE} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View entering={SHEET_ENTRANCE} style={styles.container}>
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.md },
            dragStyle,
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
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
