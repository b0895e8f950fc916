import { screen } from '@testing-library/react-native';

import {
  dragThroughPoints,
  getButton,
  getLastAnnouncement,
  measureMazeBoard,
  pressButton,
  readMazeSolution,
} from './support/actions';
import { renderMissions } from './support/renderApp';

const CLOCKWISE_DIRECTIONS = ['up', 'right', 'down', 'left'];

/** Follows the left-hand wall, using only what a screen reader announces. */
function chooseDirection(announcement, lastDirection) {
  const lastIndex = CLOCKWISE_DIRECTIONS.indexOf(lastDirection);
  return [3, 0, 1, 2]
    .map((quarterTurns) => CLOCKWISE_DIRECTIONS[(lastIndex + quarterTurns) % 4])
    .find((direction) => announcement.includes(direction));
}

describe('maze', () => {
  it('restores the marker’s cell after a restart', async () => {
    const { restartApp } = await renderMissions([]);
    await measureMazeBoard();
    const points = (await readMazeSolution()).slice(0, 12);
    await dragThroughPoints(points);

    await restartApp();
    await pressButton('Use arrow buttons');

    const { x, y } = points.at(-1);
    expect(getLastAnnouncement()).toContain(`Row ${y + 1}, column ${x + 1}.`);
  });

  it('disables the arrow button of a blocked direction', async () => {
    await renderMissions([]);

    await pressButton('Use arrow buttons');

    expect(getButton('Move up')).toBeDisabled();
  });

  it('can be solved from the announcements alone', async () => {
    const { player } = await renderMissions([]);
    await pressButton('Use arrow buttons');

    let direction = 'right';
    while (player.isPlaying) {
      direction = chooseDirection(getLastAnnouncement(), direction);
      await pressButton(`Move ${direction}`);
    }

    expect(screen.getByText('You’re up!')).toBeOnTheScreen();
  });
});
