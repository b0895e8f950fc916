import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  colors,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
} from '../../config/theme';

/** The largest system font scale that `AppText` applies. A screen that cannot scroll lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Text that is already large scales less, so that one word still fits a narrow screen. */
const LARGE_FONT_SIZE = 36;

export type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
};

/** Text in one of the theme's type styles and colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const maxFontScale = useContext(MaxFontScaleContext);
  const variantMaxScale = Math.max(
    LIMITED_FONT_SCALE,
    LARGE_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <Text
      maxFontSizeMultiplier={Math.min(variantMaxScale, maxFontScale)}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
