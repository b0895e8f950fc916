import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildAlarm, LOGIC_MISSION, MATH_MISSION } from '../support/builders';
import {
  confirmMissionSheet,
  getButton,
  pressButton,
  selectPickerValue,
  solveMathProblems,
} from './support/actions';
import { renderApp } from './support/renderApp';

async function renderEditor(missions = [], deviceState = {}) {
  const app = await renderApp({
    alarms: [buildAlarm({ missions })],
    ...deviceState,
  });
  await pressButton(/07:00/);
  return app;
}

async function renderSheet(typeName, deviceState = {}) {
  const app = await renderEditor([], deviceState);
  await pressButton('Add mission');
  await pressButton(typeName, 'radio');
  return app;
}

function readMissionNames() {
  return screen
    .getAllByText(/^(Math|Logic|Push-ups|Maze)$/)
    .map(({ props }) => props.children);
}

describe('mission list', () => {
  it('reorders missions before the maze', async () => {
    await renderEditor([MATH_MISSION, LOGIC_MISSION]);

    await pressButton('Move Logic up');

    expect(readMissionNames()).toEqual(['Logic', 'Math', 'Maze']);
  });

  it('keeps the maze when the last mission is removed', async () => {
    await renderEditor([MATH_MISSION]);

    await pressButton('Remove Math');

    expect(readMissionNames()).toEqual(['Maze']);
  });

  it('offers no sixth mission', async () => {
    await renderEditor(Array(5).fill(MATH_MISSION));

    expect(screen.queryByText('Add mission')).toBeNull();
  });

  it('shows the larger maze once a mission is Hard', async () => {
    await renderEditor([MATH_MISSION]);
    await pressButton('Mid · 3 problems');
    await pressButton('Difficulty, Mid');

    await selectPickerValue('Difficulty', 'hard');
    await confirmMissionSheet();

    expect(screen.getByText('Always last · 14 × 14')).toBeOnTheScreen();
  });
});

describe('mission sheet', () => {
  it.each([
    ['Math', 'Mid · 3 problems'],
    ['Logic', '3 questions'],
    ['Push-ups', '10 reps'],
  ])('adds %s with the default of %s', async (typeName, expectedDetail) => {
    await renderSheet(typeName);

    await confirmMissionSheet();

    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it.each([
    ['Fewer problems', 'math', 1],
    ['More problems', 'math', 10],
    ['Fewer questions', 'logic', 1],
    ['More questions', 'logic', 10],
    ['Fewer reps', 'pushups', 5],
    ['More reps', 'pushups', 50],
  ])('disables "%s" for %s at %i', async (buttonName, type, count) => {
    await renderEditor([{ type, count }]);

    await pressButton(new RegExp(`${count} (problem|question|rep)`));

    expect(getButton(buttonName)).toBeDisabled();
  });

  it.each([
    ['Math', 0],
    ['Push-ups', 1],
  ])(
    'asks for the camera only for push-ups: %s',
    async (typeName, expectedCount) => {
      const { services } = await renderSheet(typeName);
      const requestPermission = jest.spyOn(
        services.poseCamera,
        'requestPermission',
      );

      await confirmMissionSheet();

      expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('says what a denied camera permission means', async () => {
    await renderSheet('Push-ups', { cameraMode: 'denied' });

    await confirmMissionSheet();

    expect(screen.getByText(/hard math instead of push-ups/)).toBeOnTheScreen();
  });
});

describe('"Try it"', () => {
  it('runs the mission without sound', async () => {
    const { player } = await renderSheet('Math');

    await pressButton('Try it');

    expect(screen.getByText('0 of 3 solved')).toBeOnTheScreen();
    expect(player.isPlaying).toBe(false);
  });

  it('records nothing', async () => {
    await renderSheet('Math');
    await pressButton('Try it');
    AsyncStorage.multiSet.mockClear();

    await solveMathProblems(3);

    expect(screen.getByText(/nothing was recorded/)).toBeOnTheScreen();
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('returns to the sheet as it was when closed', async () => {
    await renderSheet('Logic');
    await pressButton('Try it');

    await pressButton('Close practice');

    expect(getButton('Logic', 'radio')).toBeChecked();
  });
});
