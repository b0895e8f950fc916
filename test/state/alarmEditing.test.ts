import { SLOW_SCHEDULE_MS } from '../../dev/fakes/fakeAlarmScheduler';
import {
  ALARM_TIME,
  EVENING,
  LOGIC_MISSION,
  MATH_MISSION,
} from '../support/builders';
import {
  advanceTime,
  launchWithAlarms,
  MINUTE_MS,
} from '../support/runtimeHarness';

describe('saving an alarm', () => {
  it('schedules its next occurrence', async () => {
    const app = await launchWithAlarms();

    expect(await app.saveAlarm()).toBe(true);

    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME, systemAlarmId: app.alarms[0].systemAlarmId },
    ]);
  });

  it('keeps its label and mission order across a restart', async () => {
    const missions = [LOGIC_MISSION, MATH_MISSION];
    const app = await launchWithAlarms({ label: ' 起床 👩‍👩‍👧 ', missions });

    await app.launchApp();

    expect(app.alarms).toMatchObject([{ label: '起床 👩‍👩‍👧', missions }]);
  });

  it('sorts the alarms by time of day', async () => {
    const app = await launchWithAlarms({ hour: 7 });

    await app.saveAlarm({ id: 'alarm-2', hour: 6 });

    expect(app.alarms).toMatchObject([{ hour: 6 }, { hour: 7 }]);
  });

  it('replaces the system alarm of an edited alarm', async () => {
    const app = await launchWithAlarms({ hour: 7 });

    await app.saveAlarm({ hour: 8 });

    expect(app.deviceState.primaryAlarms).toMatchObject([{ hour: 8 }]);
  });

  it('keeps the creation time of an edited alarm', async () => {
    const app = await launchWithAlarms({});
    await advanceTime(MINUTE_MS);

    await app.saveAlarm({ hour: 8 });

    expect(app.alarms).toMatchObject([
      { createdAt: EVENING, updatedAt: EVENING + MINUTE_MS },
    ]);
  });

  it('rejects the minute of another alarm, whatever its days or toggle', async () => {
    const app = await launchWithAlarms({ repeatDays: [1] });
    await app.setAlarmEnabled('alarm-1', false);

    expect(await app.saveAlarm({ id: 'alarm-2', repeatDays: [2] })).toBe(false);

    expect(app.errors).toEqual(['duplicateTime']);
  });

  it('rejects a duplicate minute while the first save is pending', async () => {
    const app = await launchWithAlarms();
    app.device.store.setState({ schedulerMode: 'slow' });
    await app.saveAlarm();

    await app.saveAlarm({ id: 'alarm-2' });
    await advanceTime(2 * SLOW_SCHEDULE_MS);

    expect(app.deviceState.primaryAlarms).toMatchObject([{ id: 'alarm-1' }]);
  });

  it('leaves the previous version stored and scheduled if scheduling fails', async () => {
    const app = await launchWithAlarms({ hour: 7 });
    app.device.store.setState({ schedulerMode: 'fail' });

    expect(await app.saveAlarm({ hour: 8 })).toBe(false);
    await app.launchApp();

    expect(app.errors).toEqual(['scheduleFailed']);
    expect(app.alarms).toMatchObject([{ hour: 7 }]);
    expect(app.deviceState.primaryAlarms).toMatchObject([{ hour: 7 }]);
  });

  it('reports a missing permission', async () => {
    const app = await launchWithAlarms();
    app.device.scheduler.setPermissionStatus('denied');

    expect(await app.saveAlarm()).toBe(false);

    expect(app.errors).toEqual(['permissionMissing']);
  });
});

describe('toggling an alarm', () => {
  it('cancels the system alarm when it is disabled', async () => {
    const app = await launchWithAlarms({});

    await app.setAlarmEnabled('alarm-1', false);

    expect(app.alarms).toMatchObject([{ enabled: false }]);
    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('schedules it again when it is enabled', async () => {
    const app = await launchWithAlarms({});
    await app.setAlarmEnabled('alarm-1', false);

    await app.setAlarmEnabled('alarm-1', true);

    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME },
    ]);
  });
});

describe('deleting an alarm', () => {
  it('removes it and its system alarm', async () => {
    const app = await launchWithAlarms({});

    await app.deleteAlarm('alarm-1');

    expect(app.alarms).toEqual([]);
    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('keeps it if its system alarm cannot be cancelled', async () => {
    const app = await launchWithAlarms({});
    app.failNextCall('cancel');

    expect(await app.deleteAlarm('alarm-1')).toBe(false);

    expect(app.alarms).toHaveLength(1);
    expect(app.errors).toEqual(['cancelFailed']);
  });
});
