import { screen } from '@testing-library/react-native';

import { buildAlarm } from '../support/builders';
import {
  completeMorning,
  getButton,
  openNewAlarmEditor,
  pressButton,
  selectPickerValue,
} from './support/actions';
import { renderApp } from './support/renderApp';

async function renderSettings() {
  const app = await renderApp({ alarms: [buildAlarm()] });
  await pressButton('Settings');
  return app;
}

describe('settings', () => {
  it('applies the default difficulty to a new math mission', async () => {
    await renderSettings();
    await pressButton('Math difficulty, Mid');
    await selectPickerValue('Math difficulty', 'hard');

    await openNewAlarmEditor();
    await pressButton('Add mission');

    expect(getButton('Difficulty, Hard')).toBeOnTheScreen();
  });

  it('applies the default sound to a new alarm', async () => {
    await renderSettings();
    await pressButton('Sound, Sunrise');
    await selectPickerValue('Sound', 'bells');

    await openNewAlarmEditor();

    expect(getButton('Sound, Bells')).toBeOnTheScreen();
  });

  it('rings a scheduled alarm at full volume once the ramp is off', async () => {
    const { player, ringNextAlarm } = await renderSettings();
    await pressButton(/Volume ramp/, 'switch');

    await ringNextAlarm();

    expect(player.volume).toBe(1);
  });

  it.each([
    ['Delete', '0 days in a row'],
    ['Cancel', '1 day in a row'],
  ])(
    'answers the delete history dialog with "%s" and shows %s',
    async (answer, expectedStreak) => {
      await completeMorning(await renderApp({ alarms: [buildAlarm()] }), 60);
      await pressButton('Settings');

      await pressButton('Delete all history');
      await pressButton(answer);
      await pressButton('Home');

      expect(screen.getByText(expectedStreak)).toBeOnTheScreen();
    },
  );
});
