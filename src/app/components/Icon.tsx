import type { ComponentProps, ReactNode } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorName } from '../../config/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. Screen readers skip it. */
export function Icon({ name, size = 20, color = 'accent' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
