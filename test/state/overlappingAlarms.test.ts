import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { LOGIC_MISSION, MATH_MISSION } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  advanceTime,
  EVERY_DAY,
  launchRinging,
  launchWithAlarms,
  MINUTE_MS,
} from '../support/runtimeHarness';

const FIRST_ALARM = { missions: [MATH_MISSION], mercyEnabled: true };
const SECOND_ALARM = {
  id: 'alarm-2',
  minute: 1,
  soundId: 'siren',
  missions: [LOGIC_MISSION],
};

async function launchWithOverlap() {
  const app = await launchRinging(FIRST_ALARM, SECOND_ALARM);
  await app.ringNextAlarm();
  return app;
}

describe('an alarm that fires during a session', () => {
  it('changes neither the sound nor the missions', async () => {
    const app = await launchWithOverlap();

    expect(app.appProcess.player.soundId).toBe('sunrise');
    expect(app.getState('sessionStore').sessions).toMatchObject([
      { missions: [MATH_MISSION, { type: 'maze' }] },
    ]);
  });

  it('is acknowledged by the completion, with one history entry', async () => {
    const app = await launchWithOverlap();

    await app.completeSession();

    expect(app.deviceState.occurrences).toEqual([]);
    expect(app.mornings).toMatchObject([{ alarmId: 'alarm-1' }]);
  });

  it('starts its own session when the first is abandoned', async () => {
    const app = await launchWithOverlap();

    await app.skipTime(SESSION_TIMEOUT_MS - MINUTE_MS);

    expect(app.mornings).toMatchObject([{ alarmId: 'alarm-1' }]);
    expect(app.activeSession.alarmId).toBe('alarm-2');
    expect(app.appProcess.player).toMatchObject({
      isPlaying: true,
      soundId: 'siren',
    });
  });

  it('is recorded as abandoned if it also timed out before the next alarm', async () => {
    const app = await launchRinging({ repeatDays: EVERY_DAY }, SECOND_ALARM);
    await app.ringNextAlarm();

    await app.ringNextAlarm();

    expect(app.mornings).toMatchObject([
      { alarmId: 'alarm-2', state: 'abandoned' },
      { alarmId: 'alarm-1', state: 'abandoned' },
    ]);
  });

  it('ends a mercy snooze', async () => {
    const app = await launchRinging(FIRST_ALARM, SECOND_ALARM);
    await advanceTime(50_000);
    await app.startSnooze();

    await app.ringNextAlarm();

    expect(app.isPlaying).toBe(true);
  });

  it('is merged if both fired while the app was closed', async () => {
    const app = await launchWithAlarms(FIRST_ALARM, SECOND_ALARM);
    app.killApp();
    await app.ringNextAlarm();
    await app.ringNextAlarm();

    await app.launchApp();

    expect(app.activeSession.mergedOccurrenceIds).toHaveLength(1);
  });

  it('is stopped by the completion although its event was lost', async () => {
    const app = await launchRinging(FIRST_ALARM, SECOND_ALARM);
    await advanceTime(50_000);
    await app.startMissions();
    app.areEventsLost = true;
    await app.ringNextAlarm();

    await app.completeSession();

    expect(app.deviceState.occurrences).toEqual([]);
    expect(app.mornings).toHaveLength(1);
  });

  it('stays merged if neither the merge nor the completion was stored', async () => {
    const app = await launchRinging(FIRST_ALARM, SECOND_ALARM);
    app.backend.unwritableKeys = ALL_KEYS;
    await app.ringNextAlarm();
    await app.completeSession();
    app.backend.clearFaults();

    await app.launchApp();

    expect(app.mornings).toMatchObject([{ state: 'completed' }]);
  });
});
