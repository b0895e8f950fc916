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
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : maxFontScale}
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
