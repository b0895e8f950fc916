/** Runs in the page. Finds the path to the exit by hit-testing the drawn walls. */
function findSolutionPoints(walls) {
  const size = Math.round(walls.getBBox().width);

  function extendPath(path) {
    const [x, y] = path.at(-1);
    if (x === size - 1 && y === size - 1) return path;
    const adjacentCells = [
      [x + 1, y],
      [x, y + 1],
      [x - 1, y],
      [x, y - 1],
    ];
    return adjacentCells
      .filter((cell) => String(cell) !== String(path.at(-2)))
      .filter(
        ([nextX, nextY]) =>
          !walls.isPointInStroke(
            new DOMPoint((x + nextX) / 2, (y + nextY) / 2),
          ),
      )
      .map((cell) => extendPath([...path, cell]))
      .find(Boolean);
  }

  return extendPath([[0, 0]]).map((cell) =>
    new DOMPoint(...cell).matrixTransform(walls.getScreenCTM()).toJSON(),
  );
}

/** Returns the screen position of each cell from the start to the exit. */
export function readMazeSolution(page) {
  return page.getByTestId('maze-walls').evaluate(findSolutionPoints);
}

export async function dragThroughPoints(page, [start, ...points]) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
}

export async function solveMaze(page) {
  await dragThroughPoints(page, await readMazeSolution(page));
}
