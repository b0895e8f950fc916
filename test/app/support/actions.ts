import { AccessibilityInfo } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { generateMaze } from '../../../src/domain/maze/generateMaze';
import {
  getCellCenter,
  getExitCell,
  getPathFromStart,
} from '../../../src/domain/maze/maze';
import { openSessionsEntry } from '../../../src/storage/entries';
import { evaluateExpression, solveProblem } from '../../support/solveProblem';
import { readStoredJson } from '../../support/testStorage';

/** No math problem has an answer below 3. */
export const WRONG_ANSWER = 1;
export const CHOICE_LOCK_MS = 400;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(getButton(name, role));
  await advanceTime(0);
}

export async function selectPickerValue(label, value) {
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  fireEvent(picker, 'valueChange', value);
  await advanceTime(0);
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}

export function readPrompt() {
  return screen.getByTestId('prompt').props.children;
}

export function typeDigits(digits) {
  for (const digit of String(digits)) {
    fireEvent.press(screen.getByLabelText(digit));
  }
}

async function submitAnswer(answer) {
  typeDigits(answer);
  await pressButton('Submit');
}

export async function submitWrongAnswers(answerCount) {
  for (let index = 0; index < answerCount; index++) {
    await submitAnswer(WRONG_ANSWER);
  }
}

export async function solveMathProblems(problemCount) {
  for (let index = 0; index < problemCount; index++) {
    await submitAnswer(evaluateExpression(readPrompt()));
  }
}

export function getChoiceButtons() {
  return within(screen.getByTestId('choices')).getAllByRole('button');
}

export async function answerLogicQuestion({ isCorrect }) {
  await advanceTime(CHOICE_LOCK_MS);
  const choices = getChoiceButtons().map(
    ({ props }) => props.accessibilityLabel,
  );
  const correctChoice = solveProblem({ prompt: readPrompt(), choices });
  await pressButton(
    choices.find((choice) => (choice === correctChoice) === isCorrect),
  );
}

/** Jest computes no layout. This size gives a 10 × 10 maze 30-pixel cells. */
const BOARD_SIZE = 328;
const CELL_SIZE = 30;

export async function measureMazeBoard() {
  fireEvent(screen.getByTestId('maze-area'), 'layout', {
    nativeEvent: { layout: { width: BOARD_SIZE, height: BOARD_SIZE } },
  });
  await advanceTime(0);
}

/** Returns the cell centres from the start to the exit of the stored maze. */
export async function readMazeSolution() {
  const [{ progress }] = await readStoredJson(openSessionsEntry.key);
  const maze = generateMaze(progress.size, progress.seed);
  return getPathFromStart(maze, getExitCell(maze.size)).map((cell) =>
    getCellCenter(maze.size, cell),
  );
}

/** `points` are in cell units. */
export async function dragThroughPoints(points) {
  const events = points.map(({ x, y }) => ({
    state: State.ACTIVE,
    translationX: (x - points[0].x) * CELL_SIZE,
    translationY: (y - points[0].y) * CELL_SIZE,
  }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId('maze-drag'), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function solveMaze() {
  await measureMazeBoard();
  await dragThroughPoints(await readMazeSolution());
}

export async function openNewAlarmEditor() {
  await pressButton('Alarms');
  await pressButton('Add alarm');
}

/** Presses the mission sheet's main button, and waits for the sheet to close. */
export async function confirmMissionSheet() {
  await pressButton(/^(Add|Save) mission$/);
  await advanceTime(1000);
}

/** Rings the next alarm, which must have no missions, and returns to Home after the maze. */
export async function completeMorning(app, durationSec) {
  await app.ringNextAlarm();
  await pressButton('Start missions');
  await advanceTime(durationSec * 1000);
  await solveMaze();
  await pressButton('Done');
}
