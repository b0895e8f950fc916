import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../../config/theme';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role, a pressed state and a minimum height. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: Props): ReactNode {
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
