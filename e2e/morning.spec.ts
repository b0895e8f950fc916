import { expect } from '@playwright/test';

import {
  addMission,
  getButton,
  getVisibleText,
  openFirstEditor,
  pressButton,
  pressDevControl,
  readPrompt,
  saveAlarm,
  selectOption,
  solveLogicQuestions,
  solveMathProblems,
  startMorning,
  submitAnswer,
} from './support/actions';
import { isSoundPlaying, test } from './support/fixtures';
import { dragThroughPoints, readMazeSolution, solveMaze } from './support/maze';

const MATH = { name: 'Math' };

test('an alarm set one minute ahead rings until the maze exit', async ({
  page,
}) => {
  await test.step('set the alarm and wait for it on the real clock', async () => {
    await openFirstEditor(page);
    await addMission(page, MATH);
    const [hour, minute] = await page.evaluate(() =>
      new Date(Date.now() + 80_000).toTimeString().split(':'),
    );
    await selectOption(page, 'Hour', hour);
    await selectOption(page, 'Minute', minute);
    await saveAlarm(page);
    await getButton(page, 'Start missions').click({ timeout: 100_000 });
  });

  await test.step('a wrong answer brings a different problem', async () => {
    await solveMathProblems(page, 1);
    const failedPrompt = await readPrompt(page);
    await submitAnswer(page, 1);
    await expect(page.getByTestId('prompt')).not.toHaveText(failedPrompt);
    await expect(page.getByText('1 of 3 solved')).toBeVisible();
  });

  await test.step('the sound stops at the exit and not before', async () => {
    await solveMathProblems(page, 2);
    const solution = await readMazeSolution(page);
    await dragThroughPoints(page, solution.slice(0, -1));
    expect(await isSoundPlaying(page)).toBe(true);
    await dragThroughPoints(page, solution.slice(-2));
    await expect(page.getByText('1 day in a row')).toBeVisible();
    expect(await isSoundPlaying(page)).toBe(false);
  });
});

test('a reload resumes the same problem', async ({ page }) => {
  await startMorning(page, [MATH]);
  await submitAnswer(page, 1);
  const prompt = await readPrompt(page);

  await page.reload();

  await expect(page.getByTestId('prompt')).toHaveText(prompt);
});

test('the backup alarm rings after a force-quit', async ({ page }) => {
  await startMorning(page, [MATH]);
  await pressDevControl(page, 'Force-quit');
  expect(await isSoundPlaying(page)).toBe(false);

  await pressDevControl(page, '+30 s');

  await expect.poll(() => isSoundPlaying(page)).toBe(true);
});

test('five mixed missions run to completion', async ({ page }) => {
  await startMorning(page, [
    { name: 'Math', difficulty: 'Easy' },
    { name: 'Logic' },
    { name: 'Push-ups', decrementCount: 5 },
    { name: 'Math', difficulty: 'Hard', decrementCount: 2 },
    { name: 'Logic', decrementCount: 2 },
  ]);

  await solveMathProblems(page, 3);
  await solveLogicQuestions(page, 3);
  await page.getByText('4 of 6').waitFor();
  await solveMathProblems(page, 1);
  await solveLogicQuestions(page, 1);
  await solveMaze(page);
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, '5 missions and the maze')).toBeVisible();
});

test('a fast drag straight to the flag does not stop the sound', async ({
  page,
}) => {
  await startMorning(page, []);
  const solution = await readMazeSolution(page);

  await dragThroughPoints(page, [solution[0], solution.at(-1)]);

  await expect(page.getByText('Find the way out')).toBeVisible();
  expect(await isSoundPlaying(page)).toBe(true);
});

test('wrong-answer feedback does not move the keypad on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startMorning(page, [{ name: 'Math', difficulty: 'Hard' }]);
  const keyBox = await getButton(page, '0').boundingBox();

  await submitAnswer(page, 99999);

  await expect(page.getByText('Not quite.')).toBeVisible();
  expect(await getButton(page, '0').boundingBox()).toEqual(keyBox);
});
