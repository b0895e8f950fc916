import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { BoardGeometry } from './boardGeometry';

type Props = { geometry: BoardGeometry; children: ReactNode };

/** An SVG that covers the board. `children` use cell units. */
export function BoardLayer({
  geometry: { boardSize, viewBox },
  children,
}: Props): ReactNode {
  return (
    <Svg
      width={boardSize}
      height={boardSize}
      viewBox={viewBox}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
