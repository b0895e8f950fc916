import { MERCY_SNOOZE_MS } from '../../src/domain/session/timing';
import { ALARM_TIME, MATH_MISSION } from '../support/builders';
import {
  advanceTime,
  HOUR_MS,
  launchInMissions,
  launchRinging,
} from '../support/runtimeHarness';

async function launchSnoozed() {
  const app = await launchRinging({ mercyEnabled: true });
  await app.startSnooze();
  return app;
}

describe('mercy snooze', () => {
  it('is refused if the alarm does not allow it', async () => {
    const app = await launchRinging();

    await app.startSnooze();

    expect(app.isPlaying).toBe(true);
  });

  it('is silent until 60 s have passed', async () => {
    const app = await launchSnoozed();

    await advanceTime(MERCY_SNOOZE_MS - 1);

    expect(app.isPlaying).toBe(false);
    expect(app.deviceState.backupFireCount).toBe(0);
  });

  it('rings again after 60 s without an event', async () => {
    const app = await launchSnoozed();
    app.areEventsLost = true;

    await advanceTime(MERCY_SNOOZE_MS);

    expect(app.activeSession.state).toBe('ringing');
    expect(app.isPlaying).toBe(true);
  });

  it('is refused a second time, also after a restart', async () => {
    const app = await launchSnoozed();
    await advanceTime(MERCY_SNOOZE_MS);
    await app.launchApp();

    await app.startSnooze();

    expect(app.isPlaying).toBe(true);
  });

  it('counts down in seconds', async () => {
    const app = await launchSnoozed();

    await advanceTime(45_500);

    expect(app.getState('runtimeStore').snoozeRemainingSec).toBe(15);
  });

  it('moves the backup alarm to its end', async () => {
    const app = await launchSnoozed();

    expect(app.deviceState.backupFireAt).toBe(ALARM_TIME + MERCY_SNOOZE_MS);
  });

  it('keeps the mission progress', async () => {
    const app = await launchInMissions([MATH_MISSION], { mercyEnabled: true });
    await app.solveStep();
    const { progress } = app.activeSession;

    await app.startSnooze();
    await advanceTime(MERCY_SNOOZE_MS);

    expect(app.activeSession.progress).toEqual(progress);
  });

  it('continues with its remaining time after a restart', async () => {
    const app = await launchSnoozed();
    await advanceTime(20_000);

    await app.launchApp();

    expect(app.isPlaying).toBe(false);
    expect(app.getState('runtimeStore').snoozeRemainingSec).toBe(40);
    expect(app.deviceState.backupFireAt).toBe(ALARM_TIME + MERCY_SNOOZE_MS);
  });

  it.each([-HOUR_MS, -10_000, HOUR_MS])(
    'is not extended by a clock change of %d ms',
    async (offsetMs) => {
      const app = await launchSnoozed();
      await advanceTime(20_000);

      app.device.scheduler.shiftWallClock(offsetMs);
      await advanceTime(40_000);

      expect(app.isPlaying).toBe(true);
    },
  );
});
