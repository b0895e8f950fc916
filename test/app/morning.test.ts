import { screen } from '@testing-library/react-native';

import * as mazeGenerator from '../../src/domain/maze/generateMaze';
import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { MATH_MISSION } from '../support/builders';
import {
  advanceTime,
  dragThroughPoints,
  measureMazeBoard,
  pressButton,
  readMazeSolution,
  solveMathProblems,
  solveMaze,
  submitWrongAnswers,
} from './support/actions';
import { renderMissions, renderRingingAlarm } from './support/renderApp';

describe('ringing screen', () => {
  it('plays the alarm’s sound', async () => {
    const { player } = await renderRingingAlarm({ soundId: 'bells' });

    expect(player).toMatchObject({ isPlaying: true, soundId: 'bells' });
  });

  it('has no control but "Start missions" while mercy is off', async () => {
    await renderRingingAlarm();

    expect(screen.getByRole(/button|tab|switch/)).toHaveTextContent(
      'Start missions',
    );
  });
});

describe('mercy snooze', () => {
  it('is silent for 60 s, with a countdown', async () => {
    const { player } = await renderRingingAlarm({ mercyEnabled: true });

    await pressButton(/Mercy snooze/);
    await advanceTime(59_999);

    expect(player.isPlaying).toBe(false);
    expect(screen.getByText('0:01')).toBeOnTheScreen();
  });

  it('rings again after 60 s, without the button', async () => {
    const { player } = await renderRingingAlarm({ mercyEnabled: true });

    await pressButton(/Mercy snooze/);
    await advanceTime(60_000);

    expect(player.isPlaying).toBe(true);
    expect(screen.queryByText(/Mercy snooze/)).toBeNull();
  });

  it('keeps the progress of a mission', async () => {
    await renderRingingAlarm({ mercyEnabled: true, missions: [MATH_MISSION] });
    await pressButton('Start missions');
    await solveMathProblems(2);

    await pressButton(/Mercy snooze/);
    await advanceTime(60_000);
    await pressButton('Start missions');

    expect(screen.getByText('2 of 3 solved')).toBeOnTheScreen();
  });
});

describe('the sound', () => {
  it('continues one cell before the maze exit', async () => {
    const { player } = await renderMissions([MATH_MISSION]);
    await solveMathProblems(3);
    await measureMazeBoard();

    await dragThroughPoints((await readMazeSolution()).slice(0, -1));

    expect(player.isPlaying).toBe(true);
  });

  it('stops at the maze exit', async () => {
    const { player } = await renderMissions([MATH_MISSION]);
    await solveMathProblems(3);

    await solveMaze();

    expect(player.isPlaying).toBe(false);
  });

  it('can be stopped with the math fallback if the maze throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const generateMaze = jest
      .spyOn(mazeGenerator, 'generateMaze')
      .mockImplementation(() => {
        throw new Error('Injected failure');
      });
    const { player } = await renderMissions([]);
    generateMaze.mockRestore();
    consoleError.mockRestore();

    await solveMathProblems(5);

    expect(player.isPlaying).toBe(false);
  });
});

describe('completion screen', () => {
  it('shows the raised streak', async () => {
    await renderMissions([]);

    await solveMaze();

    expect(screen.getByText('1 day in a row')).toBeOnTheScreen();
  });

  it('shows each mission’s result', async () => {
    await renderMissions([MATH_MISSION]);
    await submitWrongAnswers(1);
    await solveMathProblems(3);

    await solveMaze();

    expect(screen.getByText('3 solved · 1 wrong answer')).toBeOnTheScreen();
    expect(screen.getByText('10 × 10')).toBeOnTheScreen();
  });
});

describe('last morning on Home', () => {
  it('shows the duration of a completed morning', async () => {
    await renderMissions([]);
    await advanceTime(108_000);
    await solveMaze();

    await pressButton('Done');

    expect(screen.getByText('Up in 1:48')).toBeOnTheScreen();
  });

  it('shows an abandoned morning', async () => {
    const { device } = await renderMissions([]);

    device.clock.skipTime(SESSION_TIMEOUT_MS);
    await advanceTime(0);

    expect(screen.getByText('Not finished')).toBeOnTheScreen();
  });
});
