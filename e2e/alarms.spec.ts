import { expect } from '@playwright/test';

import {
  getButton,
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

test('a double tap on the sheet’s button adds one mission and does not reach Save', async ({
  page,
}) => {
  await openFirstEditor(page);
  await pressButton(page, 'Add mission');

  await getButton(page, 'Add mission').dblclick();

  await expect(
    page.getByRole('button', { name: 'Mid · 3 problems' }),
  ).toHaveCount(1);
});

test('sample history fills the stats', async ({ page }) => {
  await pressButton(page, 'Allow alarms');

  await pressDevControl(page, 'Load sample history');
  await page.getByText('Last morning').click();

  await expect(page.getByLabel('Best streak: 12')).toBeVisible();
});
