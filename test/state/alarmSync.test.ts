import { ALARM_TIME } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  DAY_MS,
  EVERY_DAY,
  launchRinging,
  launchWithAlarms,
} from '../support/runtimeHarness';

describe('a fired alarm', () => {
  it('is disabled if it is one-time', async () => {
    const app = await launchRinging();

    expect(app.alarms).toMatchObject([{ enabled: false }]);
    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('is disabled at the next launch if the app was closed', async () => {
    const app = await launchWithAlarms({});
    app.killApp();
    await app.skipTime(2 * DAY_MS);

    await app.launchApp();

    expect(app.alarms).toMatchObject([{ enabled: false }]);
    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('is disabled although its latest system alarm id was never stored', async () => {
    const app = await launchWithAlarms({});
    app.killAppAfter('schedule');
    await app.updateSettings({ volumeRamp: false });
    await app.ringNextAlarm();

    await app.launchApp();

    expect(app.alarms).toMatchObject([{ enabled: false }]);
  });

  it('can be enabled again before its occurrence is acknowledged', async () => {
    const app = await launchRinging();
    app.backend.unwritableKeys = ALL_KEYS;
    await app.completeSession();

    await app.setAlarmEnabled('alarm-1', true);
    await app.setForeground(true);

    expect(app.alarms).toMatchObject([{ enabled: true }]);
  });

  it('gets its next occurrence if it repeats', async () => {
    const app = await launchRinging({ repeatDays: EVERY_DAY });

    expect(app.alarms).toMatchObject([{ enabled: true }]);
    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME + DAY_MS },
    ]);
  });
});

describe('the alarm permission', () => {
  async function changePermission(app, status) {
    app.device.scheduler.setPermissionStatus(status);
    await app.setForeground(true);
  }

  it('marks only enabled alarms as unscheduled when it is revoked', async () => {
    const app = await launchWithAlarms({}, { id: 'alarm-2', hour: 8 });
    await app.setAlarmEnabled('alarm-2', false);

    await changePermission(app, 'denied');

    expect(app.getState('permissionStore').status).toBe('denied');
    expect(app.getState('alarmStore').unscheduledIds).toEqual(['alarm-1']);
  });

  it('reschedules alarms that the system deleted when it is granted again', async () => {
    const app = await launchWithAlarms({});
    await changePermission(app, 'denied');
    app.device.store.setState({ suspendedAlarms: [] });

    await changePermission(app, 'granted');

    expect(app.getState('alarmStore').unscheduledIds).toEqual([]);
    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME },
    ]);
  });

  it('clears the unscheduled mark when it is granted at the prompt', async () => {
    const app = await launchWithAlarms({});
    await changePermission(app, 'undetermined');

    await app.runAction('permissionStore', 'requestPermission');

    expect(app.getState('alarmStore').unscheduledIds).toEqual([]);
  });

  it('records no morning for a time that passed while it was revoked', async () => {
    const app = await launchWithAlarms({});
    await changePermission(app, 'denied');
    await app.skipTime(DAY_MS);

    await changePermission(app, 'granted');

    expect(app.mornings).toEqual([]);
    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME + DAY_MS },
    ]);
  });

  it('does not stop an active session when it is revoked', async () => {
    const app = await launchRinging();

    await changePermission(app, 'denied');

    expect(app.isPlaying).toBe(true);
  });

  it.each(['notificationsDenied', 'fullScreenDenied'])(
    'keeps alarms scheduled with %s',
    async (status) => {
      const app = await launchWithAlarms({});

      await changePermission(app, status);

      expect(app.getState('alarmStore').unscheduledIds).toEqual([]);
    },
  );
});

describe('entering the foreground', () => {
  it('does not replace a system alarm that is up to date', async () => {
    const app = await launchWithAlarms({});

    await app.setForeground(true);

    expect(app.deviceState.scheduleCallCount).toBe(1);
  });

  it('marks a lost alarm as unscheduled if scheduling fails', async () => {
    const app = await launchWithAlarms({});
    app.device.store.setState({ primaryAlarms: [], schedulerMode: 'fail' });

    await app.setForeground(true);

    expect(app.getState('alarmStore').unscheduledIds).toEqual(['alarm-1']);
  });

  it('retries an unscheduled alarm', async () => {
    const app = await launchWithAlarms({});
    app.device.store.setState({ primaryAlarms: [], schedulerMode: 'fail' });
    await app.launchApp();
    app.device.store.setState({ schedulerMode: 'normal' });

    await app.setForeground(true);

    expect(app.getState('alarmStore').unscheduledIds).toEqual([]);
    expect(app.deviceState.primaryAlarms).toHaveLength(1);
  });
});

describe('the volume ramp setting', () => {
  it('reaches every scheduled alarm', async () => {
    const app = await launchWithAlarms({}, { id: 'alarm-2', hour: 8 });

    await app.updateSettings({ volumeRamp: false });

    expect(app.deviceState.primaryAlarms).toMatchObject([
      { volumeRamp: false },
      { volumeRamp: false },
    ]);
  });

  it.each([
    [true, 0.3],
    [false, 1],
  ])('when %s, starts the sound at volume %d', async (volumeRamp, volume) => {
    const app = await launchWithAlarms({});
    await app.updateSettings({ volumeRamp });

    await app.ringNextAlarm();

    expect(app.appProcess.player.volume).toBe(volume);
  });

  it('stays in scheduled alarms while the settings are unreadable', async () => {
    const app = await launchWithAlarms({});
    await app.updateSettings({ volumeRamp: false });
    app.backend.unreadableKeys = /settings/;

    await app.launchApp();

    expect(app.deviceState.primaryAlarms).toMatchObject([
      { volumeRamp: false },
    ]);
  });
});
