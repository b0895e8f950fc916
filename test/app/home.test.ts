import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { buildAlarm } from '../support/builders';
import { advanceTime, getButton, pressButton } from './support/actions';
import { changeAppState, renderApp, renderFreshApp } from './support/renderApp';

describe('first launch', () => {
  it('leads to a Home without an alarm', async () => {
    await renderFreshApp();

    await pressButton('Allow alarms');

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
    expect(screen.getByText('0 days in a row')).toBeOnTheScreen();
  });

  it('is shown only once', async () => {
    const { restartApp } = await renderFreshApp();
    await pressButton('Allow alarms');

    await restartApp();

    expect(screen.getByText('Good evening')).toBeOnTheScreen();
  });

  it('leads to the banner if the permission is denied', async () => {
    await renderFreshApp({ permissionStatus: 'denied' });

    await pressButton('Allow alarms');

    expect(screen.getByText('Your alarms can’t ring')).toBeOnTheScreen();
  });
});

describe('next alarm card', () => {
  it('counts down each minute', async () => {
    await renderApp({ alarms: [buildAlarm()] });

    await advanceTime(60_000);

    expect(screen.getByText('Tomorrow · in 8 h 59 min')).toBeOnTheScreen();
  });

  it('shows the alarm that rings first', async () => {
    await renderApp({
      alarms: [buildAlarm(), buildAlarm({ id: 'late', hour: 23 })],
    });

    expect(screen.getByText('23:00')).toBeOnTheScreen();
  });

  it('follows a 12-hour device', async () => {
    useCalendars.mockReturnValue([{ uses24hourClock: false }]);

    await renderApp({ alarms: [buildAlarm()] });

    expect(screen.getByText('07:00 AM')).toBeOnTheScreen();
  });

  it('cancels the system alarm when switched off', async () => {
    const { device } = await renderApp({ alarms: [buildAlarm()] });

    await pressButton('Alarm at 07:00', 'switch');

    expect(device.store.getState().primaryAlarms).toEqual([]);
  });

  it('does not switch off a second alarm on a double tap', async () => {
    const { device } = await renderApp({
      alarms: [buildAlarm(), buildAlarm({ id: 'second', hour: 8 })],
    });

    await pressButton(/^Alarm at/, 'switch');
    await pressButton(/^Alarm at/, 'switch');

    expect(device.store.getState().primaryAlarms).toHaveLength(2);
  });

  it('moves the switch back if scheduling fails', async () => {
    await renderApp({
      alarms: [{ ...buildAlarm(), enabled: false }],
      schedulerMode: 'fail',
    });

    await pressButton('Alarm at 07:00', 'switch');

    expect(getButton('Alarm at 07:00', 'switch')).not.toBeChecked();
  });
});

describe('permission banner', () => {
  it('appears with "Not scheduled" when the permission is revoked', async () => {
    const { device } = await renderApp({ alarms: [buildAlarm()] });

    device.scheduler.setPermissionStatus('denied');
    await changeAppState('active');

    expect(screen.getByText('Your alarms can’t ring')).toBeOnTheScreen();
    expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
  });

  it('disappears when the user returns with the permission', async () => {
    await renderApp({ alarms: [buildAlarm()], permissionStatus: 'denied' });

    await pressButton('Open settings');
    await changeAppState('active');

    expect(screen.queryByText('Your alarms can’t ring')).toBeNull();
    expect(screen.queryByText('Not scheduled')).toBeNull();
  });

  it('leaves alarms scheduled if only notifications are denied', async () => {
    await renderApp({
      alarms: [buildAlarm()],
      permissionStatus: 'notificationsDenied',
    });

    expect(screen.getByText(/needs notifications/)).toBeOnTheScreen();
    expect(screen.queryByText('Not scheduled')).toBeNull();
  });
});
