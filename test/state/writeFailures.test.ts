import { getCompletedResults } from '../../src/domain/session/session';
import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { MATH_MISSION } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  DAY_MS,
  EVERY_DAY,
  launchRinging,
  launchWithAlarms,
} from '../support/runtimeHarness';
import { readStoredJson } from '../support/testStorage';

async function launchUnwritable(...draftOverrides) {
  const app = await launchWithAlarms(...draftOverrides);
  app.backend.unwritableKeys = ALL_KEYS;
  return app;
}

describe('an alarm that cannot be written', () => {
  it('is reported', async () => {
    const app = await launchUnwritable();

    await app.saveAlarm();

    expect(app.errors).toEqual(['writeFailed']);
  });

  it('stays in memory with its system alarm', async () => {
    const app = await launchUnwritable();

    await app.saveAlarm();

    expect(app.alarms).toHaveLength(1);
    expect(app.deviceState.primaryAlarms).toHaveLength(1);
  });

  it('is written when the app enters the foreground', async () => {
    const app = await launchUnwritable();
    await app.saveAlarm();
    app.backend.clearFaults();

    await app.setForeground(true);

    expect(await readStoredJson('v1/alarms')).toHaveLength(1);
  });

  it('is written when the app leaves the foreground', async () => {
    const app = await launchUnwritable();
    await app.saveAlarm();
    app.backend.clearFaults();

    await app.setForeground(false);

    expect(await readStoredJson('v1/alarms')).toHaveLength(1);
  });

  it('has its system alarm cancelled after a restart', async () => {
    const app = await launchUnwritable();
    await app.saveAlarm();

    await app.launchApp();

    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('has its system alarm cancelled if the stored version has fired', async () => {
    const app = await launchUnwritable({});
    await app.ringNextAlarm();
    await app.completeSession();
    await app.saveAlarm({ repeatDays: EVERY_DAY });
    app.backend.unreadableKeys = /streak/;

    await app.launchApp();

    expect(app.deviceState.primaryAlarms).toEqual([]);
  });

  it('is scheduled in its stored version after a restart', async () => {
    const app = await launchUnwritable({ hour: 7 });
    await app.saveAlarm({ hour: 8 });

    await app.launchApp();

    expect(app.deviceState.primaryAlarms).toMatchObject([{ hour: 7 }]);
  });
});

describe('a session that cannot be written', () => {
  async function completeUnwritableSession() {
    const app = await launchUnwritable({ missions: [MATH_MISSION] });
    await app.ringNextAlarm();
    await app.skipTime(90_000);
    await app.completeSession();
    return app;
  }

  it('rings', async () => {
    const app = await launchUnwritable({});

    await app.ringNextAlarm();

    expect(app.isPlaying).toBe(true);
  });

  it('stops the sound and the backup on completion', async () => {
    const app = await completeUnwritableSession();

    expect(app.isPlaying).toBe(false);
    expect(app.deviceState.backupFireAt).toBeUndefined();
  });

  it('counts in memory', async () => {
    const app = await completeUnwritableSession();

    expect(app.mornings).toHaveLength(1);
    expect(app.streak.current).toBe(1);
  });

  it('is recovered as completed by a launch on the next day', async () => {
    const app = await completeUnwritableSession();
    app.killApp();
    app.backend.clearFaults();
    await app.skipTime(DAY_MS);

    await app.launchApp();

    expect(app.mornings).toMatchObject([
      { state: 'completed', durationSec: 90 },
    ]);
    expect(app.streak.current).toBe(1);
  });

  it('is recovered with every mission done', async () => {
    const app = await completeUnwritableSession();

    await app.launchApp();

    expect(getCompletedResults(app.mornings[0])).toMatchObject([
      { type: 'math' },
      { type: 'maze' },
    ]);
  });
});

it('does not count a session again if its removal cannot be written', async () => {
  const app = await launchRinging({ repeatDays: EVERY_DAY });
  app.onTransfer = (methodName) => {
    if (methodName === 'acknowledgeOccurrence') {
      app.backend.unwritableKeys = /open-sessions/;
    }
  };
  await app.skipTime(SESSION_TIMEOUT_MS);
  await app.ringNextAlarm();
  await app.completeSession();

  await app.launchApp();

  expect(app.streak.current).toBe(1);
});
