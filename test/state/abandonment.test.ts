import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { ALARM_TIME, MATH_MISSION } from '../support/builders';
import {
  advanceTime,
  DAY_MS,
  EVERY_DAY,
  launchInMissions,
  launchRinging,
  launchWithAlarms,
} from '../support/runtimeHarness';

describe('a session that is not completed', () => {
  it('still rings just before the timeout', async () => {
    const app = await launchRinging();

    await app.skipTime(SESSION_TIMEOUT_MS - 1);

    expect(app.isPlaying).toBe(true);
  });

  it('stops the sound and the backup exactly at the timeout', async () => {
    const app = await launchRinging();
    await app.skipTime(SESSION_TIMEOUT_MS - 1);

    await advanceTime(1);

    expect(app.isPlaying).toBe(false);
    expect(app.deviceState.backupFireAt).toBeUndefined();
  });

  it('is recorded as abandoned, with its unfinished mission', async () => {
    const app = await launchInMissions([MATH_MISSION]);
    await app.solveStep();

    await app.skipTime(SESSION_TIMEOUT_MS);

    expect(app.mornings).toMatchObject([
      {
        state: 'abandoned',
        results: [{ attempts: 1, completedAt: undefined }],
      },
    ]);
  });

  it('leaves the next occurrence scheduled', async () => {
    const app = await launchRinging({ repeatDays: EVERY_DAY });
    await app.skipTime(SESSION_TIMEOUT_MS);

    await app.ringNextAlarm();

    expect(app.activeSession.scheduledAt).toBe(ALARM_TIME + DAY_MS);
    expect(app.isPlaying).toBe(true);
  });

  it('never plays when the app is launched after the timeout', async () => {
    const app = await launchRinging();
    app.killApp();
    await app.skipTime(SESSION_TIMEOUT_MS);

    await app.launchApp();

    expect(app.appProcess.player.soundId).toBeUndefined();
  });
});

describe('an occurrence that was never opened', () => {
  it('is recorded as abandoned at the next launch', async () => {
    const app = await launchWithAlarms({ repeatDays: EVERY_DAY });
    app.killApp();
    await app.skipTime(2 * DAY_MS);

    await app.launchApp();

    expect(app.mornings).toMatchObject([
      { state: 'abandoned', scheduledAt: ALARM_TIME + DAY_MS },
      { state: 'abandoned', scheduledAt: ALARM_TIME },
    ]);
  });

  it('does not absorb the occurrence that rings at the launch', async () => {
    const app = await launchWithAlarms({ repeatDays: EVERY_DAY });
    app.killApp();
    await app.ringNextAlarm();
    await app.ringNextAlarm();

    await app.launchApp();

    expect(app.mornings).toMatchObject([{ state: 'abandoned' }]);
    expect(app.activeSession.scheduledAt).toBe(ALARM_TIME + DAY_MS);
    expect(app.isPlaying).toBe(true);
  });

  it('is recorded by a running app that lost its event', async () => {
    const app = await launchWithAlarms({});
    app.areEventsLost = true;

    await app.skipTime(DAY_MS);

    expect(app.mornings).toMatchObject([{ state: 'abandoned' }]);
  });
});
