import { fireEvent, screen, within } from '@testing-library/react-native';
import { useAudioPlayer } from 'expo-audio';
import { useCalendars } from 'expo-localization';

import { SLOW_SCHEDULE_MS } from '../../dev/fakes/fakeAlarmScheduler';
import { buildAlarm } from '../support/builders';
import {
  advanceTime,
  confirmMissionSheet,
  getButton,
  pressButton,
  selectPickerValue,
} from './support/actions';
import { renderApp, renderNewAlarmEditor } from './support/renderApp';

function typeLabel(label) {
  fireEvent.changeText(screen.getByLabelText('Label'), label);
}

describe('saving', () => {
  it('lists the alarm with its missions and the maze', async () => {
    await renderNewAlarmEditor();
    await pressButton('Add mission');
    await confirmMissionSheet();

    await pressButton('Save');

    const alarmCard = within(getButton(/07:00/));
    expect(alarmCard.getByText('Math')).toBeOnTheScreen();
    expect(alarmCard.getByText('Maze')).toBeOnTheScreen();
  });

  it('schedules the selected time and days', async () => {
    const { device } = await renderNewAlarmEditor();
    await selectPickerValue('Hour', '6');
    await selectPickerValue('Minute', '45');
    await pressButton('Sunday', 'checkbox');

    await pressButton('Save');

    expect(device.store.getState().primaryAlarms).toMatchObject([
      { hour: 6, minute: 45, repeatDays: [0] },
    ]);
  });

  it('converts a PM time on a 12-hour device', async () => {
    useCalendars.mockReturnValue([{ uses24hourClock: false }]);
    const { device } = await renderNewAlarmEditor();
    await selectPickerValue('AM or PM', '12');

    await pressButton('Save');

    expect(device.store.getState().primaryAlarms).toMatchObject([{ hour: 19 }]);
  });

  it('disables Save while scheduling is pending', async () => {
    await renderNewAlarmEditor({ schedulerMode: 'slow' });

    await pressButton('Save');
    await advanceTime(SLOW_SCHEDULE_MS - 1);

    expect(getButton('Saving…')).toBeDisabled();
  });

  it('ignores an edit while scheduling is pending', async () => {
    await renderNewAlarmEditor({ schedulerMode: 'slow' });
    await pressButton('Save');

    await pressButton('Sunday', 'checkbox');

    expect(getButton('Sunday', 'checkbox')).not.toBeChecked();
  });

  it.each([
    [
      'a refusal',
      { permissionStatus: 'denied' },
      /Allow it in your phone’s settings/,
    ],
    ['a failure', { schedulerMode: 'fail' }, /couldn’t set this alarm/],
    [
      'a duplicate time',
      { alarms: [buildAlarm()] },
      'An alarm already exists at this time.',
    ],
  ])('shows a toast and stays open after %s', async (_, options, message) => {
    await renderNewAlarmEditor(options);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('label', () => {
  it('accepts 40 composed emoji', async () => {
    const label = '👩‍👩‍👧'.repeat(40);
    await renderNewAlarmEditor();
    typeLabel(label);

    await pressButton('Save');

    expect(screen.getByText(`Once · ${label}`)).toBeOnTheScreen();
  });

  it('shows an error beside 41 characters', async () => {
    await renderNewAlarmEditor();

    typeLabel('a'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep the label to 40 characters.',
    );
  });
});

describe('options', () => {
  it('starts the week on the device’s first day', async () => {
    useCalendars.mockReturnValue([{ firstWeekday: 7 }]);

    await renderNewAlarmEditor();

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Saturday');
  });

  it('has mercy snooze off by default', async () => {
    await renderNewAlarmEditor();

    expect(getButton(/Mercy snooze/, 'switch')).not.toBeChecked();
  });

  it('previews the selected sound', async () => {
    await renderNewAlarmEditor();
    await pressButton('Sound, Sunrise');

    await selectPickerValue('Sound', 'siren');

    expect(useAudioPlayer().play).toHaveBeenCalledTimes(1);
  });
});

describe('cancelling', () => {
  it('closes an unchanged editor at once', async () => {
    await renderNewAlarmEditor();

    await pressButton('Cancel');

    expect(screen.queryByText('New alarm')).toBeNull();
  });

  it('keeps the changes if the user declines to discard them', async () => {
    await renderNewAlarmEditor();
    typeLabel('Gym day');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Gym day')).toBeOnTheScreen();
  });

  it('saves nothing if the user discards the changes', async () => {
    await renderNewAlarmEditor();
    typeLabel('Gym day');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('cancels the system alarm after a confirmation', async () => {
    const { device } = await renderApp({ alarms: [buildAlarm()] });
    await pressButton(/07:00/);

    await pressButton('Delete alarm');
    await pressButton('Delete');

    expect(device.store.getState().primaryAlarms).toEqual([]);
  });

  it('is a screen reader action in the alarm list', async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await pressButton('Alarms');

    fireEvent(getButton(/07:00/), 'accessibilityAction');

    expect(screen.getByText('Delete this alarm?')).toBeOnTheScreen();
  });
});
