import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { MATH_MISSION } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  EVERY_DAY,
  launchInMissions,
  launchRinging,
  launchWithAlarms,
} from '../support/runtimeHarness';
import { readStoredJson } from '../support/testStorage';

/** A math alarm rings while the app is closed, and `unreadableKeys` cannot be read. */
async function ringWhileClosed(unreadableKeys) {
  const app = await launchWithAlarms({ missions: [MATH_MISSION] });
  app.killApp();
  await app.ringNextAlarm();
  app.backend.unreadableKeys = unreadableKeys;
  return app;
}

describe('unreadable alarms', () => {
  it('keep their system alarms', async () => {
    const app = await launchWithAlarms({});
    app.backend.unreadableKeys = ALL_KEYS;

    await app.launchApp();

    expect(app.getState('alarmStore').loadStatus).toBe('failed');
    expect(app.deviceState.primaryAlarms).toHaveLength(1);
  });

  it('are scheduled as soon as a periodic retry succeeds', async () => {
    const app = await launchWithAlarms({});
    app.device.store.setState({ primaryAlarms: [] });
    app.backend.unreadableKeys = ALL_KEYS;
    await app.launchApp();
    app.backend.clearFaults();

    await app.skipTime(30_000);

    expect(app.deviceState.primaryAlarms).toHaveLength(1);
  });

  it('are not overwritten by a save', async () => {
    const app = await launchWithAlarms({});
    app.backend.unreadableKeys = /missions/;
    await app.launchApp();

    expect(await app.saveAlarm({ id: 'alarm-2', hour: 8 })).toBe(false);

    expect(app.errors).toEqual(['readFailed']);
    expect(await readStoredJson('v1/alarms')).toMatchObject([
      { id: 'alarm-1' },
    ]);
  });

  it('give a session its missions if a retry in the foreground succeeds', async () => {
    const app = await ringWhileClosed(ALL_KEYS);
    await app.launchApp({ isForeground: false });
    app.backend.clearFaults();

    await app.setForeground(true);

    expect(app.activeSession.missions).toMatchObject([
      MATH_MISSION,
      { type: 'maze' },
    ]);
  });

  it('give a maze-only session if the retry in the foreground fails', async () => {
    const app = await ringWhileClosed(ALL_KEYS);

    await app.launchApp();

    expect(app.activeSession.missions).toMatchObject([{ type: 'maze' }]);
    expect(app.isPlaying).toBe(true);
  });

  it('do not prevent abandonment in the background', async () => {
    const app = await ringWhileClosed(/alarms/);
    await app.launchApp();
    await app.setForeground(false);

    await app.skipTime(SESSION_TIMEOUT_MS);

    expect(app.isPlaying).toBe(false);
  });
});

describe('an unreadable session', () => {
  async function restartWithUnreadableSession() {
    const app = await launchInMissions([MATH_MISSION]);
    await app.solveStep();
    app.backend.unreadableKeys = /open-sessions/;
    await app.launchApp();
    return app;
  }

  it('rings from the fired occurrence', async () => {
    const app = await restartWithUnreadableSession();

    expect(app.isPlaying).toBe(true);
  });

  it('gets its progress back when a retry succeeds', async () => {
    const app = await restartWithUnreadableSession();
    app.backend.clearFaults();

    await app.setForeground(true);

    expect(app.activeSession.progress.quiz.solvedCount).toBe(1);
  });

  it('stays completed when a retry succeeds', async () => {
    const app = await restartWithUnreadableSession();
    await app.completeSession();
    app.backend.clearFaults();

    await app.setForeground(true);

    expect(app.isPlaying).toBe(false);
    expect(app.mornings).toMatchObject([{ state: 'completed' }]);
  });
});

describe('unreadable settings', () => {
  it('are not overwritten by a change', async () => {
    const app = await launchWithAlarms();
    await app.updateSettings({ defaultSoundId: 'bells' });
    app.backend.unreadableKeys = /settings/;
    await app.launchApp();

    await app.updateSettings({ volumeRamp: false });

    expect(await readStoredJson('v1/settings')).toMatchObject({
      defaultSoundId: 'bells',
    });
  });
});

describe.each(['v1/streak', 'v1/sessions/2027', 'v1/results/2027'])(
  'an unreadable %s',
  (key) => {
    it('gains the new morning when a retry succeeds', async () => {
      const app = await launchRinging({ repeatDays: EVERY_DAY });
      await app.completeSession();
      app.backend.unreadableKeys = new RegExp(key);
      await app.launchApp();
      await app.ringNextAlarm();
      await app.completeSession();
      app.backend.clearFaults();

      await app.setForeground(true);

      expect(await readStoredJson('v1/results/2027')).toHaveLength(2);
      expect(app.streak.current).toBe(2);
    });
  },
);
