/** @jest-environment ./test/support/timeZoneEnvironment.js */

import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { ALARM_TIME, EVENING } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  advanceTime,
  DAY_MS,
  EVERY_DAY,
  HOUR_MS,
  launchRinging,
  launchWithAlarms,
  MINUTE_MS,
} from '../support/runtimeHarness';

describe('setting the clock back', () => {
  it('omits a negative duration and sets no record', async () => {
    const app = await launchRinging();

    app.device.scheduler.shiftWallClock(-HOUR_MS);
    await app.completeSession();

    expect(app.mornings).toMatchObject([
      { state: 'completed', durationSec: undefined },
    ]);
    expect(app.streak.fastestSec).toBeUndefined();
  });

  it('does not repeat a completed occurrence', async () => {
    const app = await launchRinging({ repeatDays: EVERY_DAY });
    await app.completeSession();

    app.device.scheduler.shiftWallClock(-HOUR_MS);
    await app.skipTime(2 * HOUR_MS);

    expect(app.isPlaying).toBe(false);
    expect(app.deviceState.primaryAlarms).toMatchObject([
      { fireAt: ALARM_TIME + DAY_MS },
    ]);
  });

  it('does not merge a new alarm into a completed session that is not stored', async () => {
    const app = await launchRinging();
    app.backend.unwritableKeys = ALL_KEYS;
    await app.skipTime(30 * MINUTE_MS);
    await app.completeSession();
    app.device.scheduler.shiftWallClock(-25 * MINUTE_MS);
    await app.saveAlarm({ id: 'alarm-2', minute: 10 });

    await app.ringNextAlarm();

    expect(app.isPlaying).toBe(true);
  });
});

describe('setting the clock forward', () => {
  it('rings an alarm whose time was skipped', async () => {
    const app = await launchWithAlarms({});

    app.device.scheduler.shiftWallClock(ALARM_TIME + HOUR_MS - EVENING);
    await advanceTime();

    expect(app.isPlaying).toBe(true);
  });

  it('does not let a session complete after the timeout', async () => {
    const app = await launchRinging();
    await app.startMissions();
    app.device.scheduler.shiftWallClock(SESSION_TIMEOUT_MS);

    await app.solveStep();

    expect(app.mornings).toMatchObject([{ state: 'abandoned' }]);
  });

  it('abandons a session within 30 s if it passes the timeout', async () => {
    const app = await launchRinging();

    app.device.scheduler.shiftWallClock(SESSION_TIMEOUT_MS);
    await advanceTime(30_000);

    expect(app.mornings).toMatchObject([{ state: 'abandoned' }]);
  });
});

describe('changing the time zone', () => {
  it('moves an alarm to its local time when the app enters the foreground', async () => {
    setTimeZone('Europe/London');
    const app = await launchWithAlarms({ hour: 7 });
    setTimeZone('America/New_York');

    await app.setForeground(true);

    const [{ fireAt }] = app.deviceState.primaryAlarms;
    expect(new Date(fireAt).getUTCHours()).toBe(12);
  });

  it('leaves an active session unchanged', async () => {
    setTimeZone('Europe/London');
    const app = await launchRinging();
    const session = app.activeSession;
    setTimeZone('Pacific/Honolulu');

    await app.launchApp();

    expect(app.activeSession).toEqual(session);
  });
});

describe('the displayed time', () => {
  it('changes at the start of each minute', async () => {
    const app = await launchWithAlarms();

    await advanceTime(2.5 * MINUTE_MS);

    expect(app.getState('timeStore').now).toBe(EVENING + 2 * MINUTE_MS);
  });

  it('follows a clock change when the app enters the foreground', async () => {
    const app = await launchWithAlarms();
    app.device.scheduler.shiftWallClock(HOUR_MS);

    await app.setForeground(true);

    expect(app.getState('timeStore').now).toBe(EVENING + HOUR_MS);
  });
});
