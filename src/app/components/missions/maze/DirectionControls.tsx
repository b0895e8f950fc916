import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../../config/theme';
import {
  getBackDirection,
  getOpenDirections,
  moveInDirection,
} from '../../../../domain/maze/directionControls';
import {
  getCellCenter,
  isDirectionOpen,
  type Maze,
} from '../../../../domain/maze/maze';
import { IconButton } from '../../IconButton';

const BUTTONS = [
  { direction: 'left', icon: 'arrow-back' },
  { direction: 'up', icon: 'arrow-up' },
  { direction: 'down', icon: 'arrow-down' },
  { direction: 'right', icon: 'arrow-forward' },
] as const;

type Props = { maze: Maze; cell: number; onMove: (cell: number) => void };

function describeCell(maze: Maze, cell: number): string {
  const { x, y } = getCellCenter(maze.size, cell);
  const backDirection = getBackDirection(maze, cell);
  const forwardDirections = getOpenDirections(maze, cell).filter(
    (direction) => direction !== backDirection,
  );
  return [
    forwardDirections.length > 0
      ? `Open: ${forwardDirections.join(', ')}.`
      : 'Dead end.',
    backDirection && `Way back: ${backDirection}.`,
    `Row ${y + 1}, column ${x + 1}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Moves the marker without a drag, and announces the open directions to a screen reader. */
export function DirectionControls({ maze, cell, onMove }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(describeCell(maze, cell));
  }, [maze, cell]);

  return (
    <View style={styles.controls}>
      {BUTTONS.map(({ direction, icon }) => (
        <IconButton
          key={direction}
          icon={icon}
          label={`Move ${direction}`}
          isDisabled={!isDirectionOpen(maze, cell, direction)}
          onPress={() => onMove(moveInDirection(maze, cell, direction))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    height: 56,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
});
