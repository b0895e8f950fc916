import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE } from '../../config/theme';

/** The height that a quiz needs with full-size keys and unscaled text. */
const FULL_LAYOUT_HEIGHT = 680;

/** Whether the safe area is too short for the full-size layout at the current text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (
    height - top - bottom <
    FULL_LAYOUT_HEIGHT * Math.min(Math.max(fontScale, 1), LIMITED_FONT_SCALE)
  );
}
