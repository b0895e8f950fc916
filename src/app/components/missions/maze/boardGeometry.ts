export const BOARD_PADDING = 14;

export type BoardGeometry = {
  boardSize: number;
  cellSize: number;
  /** An SVG view box in cell units, with the origin at the centre of the start cell. */
  viewBox: string;
};

export function getBoardGeometry(
  boardSize: number,
  mazeSize: number,
): BoardGeometry {
  const cellSize = (boardSize - 2 * BOARD_PADDING) / mazeSize;
  const origin = -0.5 - BOARD_PADDING / cellSize;
  const extent = boardSize / cellSize;
  return {
    boardSize,
    cellSize,
    viewBox: `${origin} ${origin} ${extent} ${extent}`,
  };
}
