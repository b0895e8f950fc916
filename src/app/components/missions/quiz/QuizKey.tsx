import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii } from '../../../../config/theme';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AppText } from '../../AppText';
import { Icon, type IconName } from '../../Icon';

const KEY_HEIGHT = 64;

type Props = {
  label: string;
  /** Shown instead of `label`, which remains the accessibility label. */
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
};

export function useKeyHeight(): number {
  return useIsShortScreen() ? MIN_TOUCH_SIZE : KEY_HEIGHT;
}

/** A keypad key or a logic choice. It stays opaque while pressed, so that the sun does not show through. */
export function QuizKey({
  label,
  icon,
  onPress,
  isDisabled = false,
}: Props): ReactNode {
  const height = useKeyHeight();
  const pressHandlers = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressHandlers}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.key,
        { height },
        pressed && styles.pressedKey,
      ]}
    >
      {icon ? (
        <Icon name={icon} size={28} color="text" />
      ) : (
        <AppText
          variant="subheading"
          style={[
            { fontSize: height * 0.45 },
            isDisabled && styles.disabledLabel,
          ]}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressedKey: { borderColor: colors.accent, backgroundColor: colors.disabled },
  disabledLabel: { opacity: 0.6 },
});
