import { expect } from '@playwright/test';

import {
  addMission,
  getButton,
  openFirstEditor,
  openTab,
  pressButton,
  pressDevControl,
  saveAlarm,
  startMorning,
} from './support/actions';
import { test } from './support/fixtures';

async function doubleTapButton(page, name) {
  await getButton(page, name).dblclick({ delay: 60 });
}

test('a double tap on the sheet’s button adds one mission and does not reach Save', async ({
  page,
}) => {
  await openFirstEditor(page);
  await pressButton(page, 'Add mission');

  await doubleTapButton(page, 'Add mission');

  await expect(getButton(page, 'Remove Math')).toHaveCount(1);
});

test('a double tap removes one mission', async ({ page }) => {
  await openFirstEditor(page);
  await addMission(page, { name: 'Math' });
  await addMission(page, { name: 'Logic' });

  await doubleTapButton(page, 'Remove Math');

  await expect(getButton(page, /^Remove/)).toHaveAccessibleName('Remove Logic');
});

test('a double tap does not confirm the dialog that it opens', async ({
  page,
}) => {
  await pressButton(page, 'Allow alarms');
  await openTab(page, 'Settings');

  await doubleTapButton(page, 'Delete all history');

  await expect(page.getByText('Delete all history?')).toBeVisible();
});

test('a double tap on "Start missions" types no digit', async ({ page }) => {
  await openFirstEditor(page);
  await addMission(page, { name: 'Math' });
  await saveAlarm(page);
  await pressDevControl(page, 'Ring next alarm');

  await doubleTapButton(page, 'Start missions');

  await expect(page.getByLabel('Your answer: empty')).toBeVisible();
});

test('a double tap on a digit types it twice', async ({ page }) => {
  await startMorning(page, [{ name: 'Math' }]);

  await doubleTapButton(page, '4');

  await expect(page.getByLabel('Your answer: 44')).toBeVisible();
});
