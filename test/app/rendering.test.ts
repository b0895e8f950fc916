import AsyncStorage from '@react-native-async-storage/async-storage';

import * as mazeWalls from '../../src/app/components/missions/maze/MazeWalls';
import * as quizKey from '../../src/app/components/missions/quiz/QuizKey';
import * as sun from '../../src/app/components/Sun';
import * as timeWheels from '../../src/app/pages/AlarmEditor/TimeWheels';
import { MATH_MISSION } from '../support/builders';
import {
  dragThroughPoints,
  measureMazeBoard,
  pressButton,
  readMazeSolution,
  readPrompt,
  submitWrongAnswers,
} from './support/actions';
import { renderMissions, renderNewAlarmEditor } from './support/renderApp';

const renderKey = jest.spyOn(quizKey, 'QuizKey');
const renderWheels = jest.spyOn(timeWheels, 'TimeWheels');
const renderWalls = jest.spyOn(mazeWalls, 'MazeWalls');
// The sun renders whenever the background does.
const renderSun = jest.spyOn(sun, 'Sun');

describe('typing and submitting a wrong answer', () => {
  it.each([
    ['the digit keys', renderKey],
    ['the background', renderSun],
  ])('does not render %s again', async (_, renderComponent) => {
    await renderMissions([MATH_MISSION]);
    const renderCount = renderComponent.mock.calls.length;

    await submitWrongAnswers(3);

    expect(renderCount).toBeGreaterThan(0);
    expect(renderComponent).toHaveBeenCalledTimes(renderCount);
  });

  it('does not wait for storage', async () => {
    await renderMissions([MATH_MISSION]);
    const failedPrompt = readPrompt();
    AsyncStorage.multiSet.mockReturnValueOnce(new Promise(() => {}));

    await submitWrongAnswers(1);

    expect(readPrompt()).not.toBe(failedPrompt);
  });
});

describe('dragging the maze marker', () => {
  it('renders nothing while the marker stays in one cell', async () => {
    const { onCommit } = await renderMissions([]);
    await measureMazeBoard();
    const [start, next] = await readMazeSolution();
    onCommit.mockClear();

    await dragThroughPoints([start, { x: next.x * 0.4, y: next.y * 0.4 }]);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('never renders the walls again', async () => {
    await renderMissions([]);
    await measureMazeBoard();

    await dragThroughPoints((await readMazeSolution()).slice(0, -1));

    expect(renderWalls).toHaveBeenCalledTimes(1);
  });
});

describe('selecting a repeat day', () => {
  it('does not render the time wheels again', async () => {
    await renderNewAlarmEditor();

    await pressButton('Sunday', 'checkbox');

    expect(renderWheels).toHaveBeenCalledTimes(1);
  });
});
