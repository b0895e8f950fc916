import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../../config/theme';
import { generateMaze } from '../../../../domain/maze/generateMaze';
import { getCellCenter } from '../../../../domain/maze/maze';
import type { MazeProgress } from '../../../../domain/session/missionProgress';
import type { MissionActions } from '../../../../state/sessionStore';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AppText } from '../../AppText';
import { TextButton } from '../../TextButton';
import { DirectionControls } from './DirectionControls';
import { MazeBoard } from './MazeBoard';

type Props = { progress: MazeProgress; actions: MissionActions };

/** The maze that ends every morning. */
export function MazeMission({
  progress: { size, seed, cell },
  actions: { updateProgress },
}: Props): ReactNode {
  const maze = useMemo(() => generateMaze(size, seed), [size, seed]);
  const markerPosition = useSharedValue(getCellCenter(size, cell));
  const [boardSize, setBoardSize] = useState(0);
  const [areControlsVisible, setAreControlsVisible] = useState(false);
  const isShortScreen = useIsShortScreen();

  useAnnouncement('Maze. Choose "Use arrow buttons" to find the way out.');

  const saveCell = useCallback(
    (nextCell: number) =>
      updateProgress({ kind: 'maze', size, seed, cell: nextCell }),
    [updateProgress, size, seed],
  );

  function moveToCell(nextCell: number): void {
    markerPosition.set(getCellCenter(size, nextCell));
    saveCell(nextCell);
  }

  function measureBoard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBoardSize(Math.min(layout.width, layout.height));
  }

  return (
    <>
      <View>
        {!isShortScreen && (
          <AppText variant="heading" isCentered>
            Find the way out
          </AppText>
        )}
        <AppText
          variant={isShortScreen ? 'caption' : 'body'}
          color="secondary"
          isCentered
        >
          Drag the marker to the flag to stop the alarm.
        </AppText>
      </View>
      <View testID="maze-area" style={styles.boardArea} onLayout={measureBoard}>
        {boardSize > 0 && (
          <MazeBoard
            maze={maze}
            boardSize={boardSize}
            markerPosition={markerPosition}
            onCellChange={saveCell}
          />
        )}
      </View>
      <TextButton
        icon="move"
        color="secondary"
        label={areControlsVisible ? 'Hide arrow buttons' : 'Use arrow buttons'}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
        style={styles.controlsButton}
      />
      {areControlsVisible && (
        <DirectionControls maze={maze} cell={cell} onMove={moveToCell} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  boardArea: { flex: 1, alignItems: 'center' },
  controlsButton: {
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
