import { expect } from '@playwright/test';

import {
  evaluateExpression,
  solveProblem,
} from '../../test/support/solveProblem';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function pressDevControl(page, name) {
  await pressButton(page, 'Dev panel');
  await pressButton(page, name);
}

export async function selectOption(page, name, label) {
  await page.getByRole('combobox', { name }).selectOption({ label });
}

export async function addMission(
  page,
  { name, difficulty, decrementCount = 0 },
) {
  await pressButton(page, 'Add mission');
  await page.getByRole('radio', { name }).click();
  if (difficulty) await selectOption(page, 'Difficulty', difficulty);
  for (let index = 0; index < decrementCount; index++) {
    await pressButton(page, /^Fewer/);
  }
  await pressButton(page, 'Add mission');
  await expect(page.getByText('Add a mission')).toBeHidden();
}

export async function openFirstEditor(page) {
  await pressButton(page, 'Allow alarms');
  await pressButton(page, 'Set alarm');
}

export async function saveAlarm(page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Goes from the first launch to the first mission of an alarm with `missions`. */
export async function startMorning(page, missions) {
  await openFirstEditor(page);
  for (const mission of missions) await addMission(page, mission);
  await saveAlarm(page);
  await pressDevControl(page, 'Ring next alarm');
  await pressButton(page, 'Start missions');
}

export function readPrompt(page) {
  return page.getByTestId('prompt').textContent();
}

export async function submitAnswer(page, answer) {
  for (const digit of String(answer)) await pressButton(page, digit);
  await pressButton(page, 'Submit');
}

export async function solveMathProblems(page, problemCount) {
  for (let index = 0; index < problemCount; index++) {
    await submitAnswer(page, evaluateExpression(await readPrompt(page)));
  }
}

export async function solveLogicQuestions(page, questionCount) {
  for (let index = 0; index < questionCount; index++) {
    const prompt = await readPrompt(page);
    const choices = await page
      .getByTestId('choices')
      .getByRole('button')
      .allTextContents();
    await pressButton(page, solveProblem({ prompt, choices }));
  }
}
