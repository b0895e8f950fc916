import { expect } from '@playwright/test';

import {
  getVisibleText,
  openFirstEditor,
  openTab,
  pressButton,
  pressDevControl,
  saveAlarm,
  selectOption,
} from './support/actions';
import { isSoundPlaying, test } from './support/fixtures';
import { dragThroughPoints } from './support/maze';

test('a swipe and a confirmation delete an alarm', async ({ page }) => {
  await openFirstEditor(page);
  await saveAlarm(page);
  await openTab(page, 'Alarms');
  const { y } = await page.getByText('Once').boundingBox();

  await dragThroughPoints(
    page,
    [280, 200, 120].map((x) => ({ x, y })),
  );
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'No alarm set')).toBeVisible();
});

test('choosing a sound previews it', async ({ page }) => {
  await openFirstEditor(page);

  await selectOption(page, 'Sound', 'Bells');

  await expect.poll(() => isSoundPlaying(page)).toBe(true);
});

test('leaving the screen stops the sound preview', async ({ page }) => {
  await pressButton(page, 'Allow alarms');
  await openTab(page, 'Settings');
  await selectOption(page, 'Sound', 'Bells');
  await page.waitForFunction(
    () => [...window.audioElements][0]?.currentTime > 0,
  );

  await openTab(page, 'Alarms');

  expect(await isSoundPlaying(page)).toBe(false);
});

test('sample history fills the stats', async ({ page }) => {
  await pressButton(page, 'Allow alarms');

  await pressDevControl(page, 'Load sample history');
  await page.getByText('Last morning').click();

  await expect(page.getByLabel('Best streak: 12')).toBeVisible();
});
