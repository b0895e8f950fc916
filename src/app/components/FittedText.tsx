import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE, spacing } from '../../config/theme';
import { AppText, type AppTextProps } from './AppText';

// Advance widths of Inter ExtraBold with tabular digits, in em, rounded up.
const NARROW_CHARACTERS = ' ,:';
const NARROW_CHARACTER_WIDTH = 0.3;
const CHARACTER_WIDTH = 0.7;

/** The padding of a screen and of a card, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

type Props = Omit<AppTextProps, 'children'> & {
  text: string;
  maxFontSize: number;
};

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (sum, character) =>
      sum +
      (NARROW_CHARACTERS.includes(character)
        ? NARROW_CHARACTER_WIDTH
        : CHARACTER_WIDTH),
    0,
  );
}

/**
 * One line of large digits that fits the width of a card. Unlike
 * `adjustsFontSizeToFit`, it keeps the same height for every `text`.
 */
export function FittedText({
  text,
  maxFontSize,
  ...textProps
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth =
    (width - HORIZONTAL_INSET) / Math.min(fontScale, LIMITED_FONT_SCALE);
  const fontSize = Math.min(
    maxFontSize,
    availableWidth / estimateWidthEm(text),
  );
  return (
    <AppText
      variant="display"
      isCentered
      style={{ fontSize, lineHeight: maxFontSize * 1.25 }}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
