import { SESSION_TIMEOUT_MS } from '../../src/domain/session/timing';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  EVERY_DAY,
  launchWithAlarms,
  MINUTE_MS,
} from '../support/runtimeHarness';

const DAILY_ALARM = { repeatDays: EVERY_DAY };

async function completeNextMorning(app, durationMs = MINUTE_MS) {
  await app.ringNextAlarm();
  await app.skipTime(durationMs);
  await app.completeSession();
}

async function launchAfterMorning(...draftOverrides) {
  const app = await launchWithAlarms(...draftOverrides);
  await completeNextMorning(app, 90_000);
  return app;
}

describe('the streak', () => {
  it('grows on consecutive days', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);

    await completeNextMorning(app, 60_000);
    await app.launchApp();

    expect(app.streak).toMatchObject({ current: 2, best: 2 });
  });

  it('stores the fastest wake-up', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);

    await completeNextMorning(app, 60_000);
    await app.launchApp();

    expect(app.streak.fastestSec).toBe(60);
  });

  it('is unchanged by a second completion on the same day', async () => {
    const app = await launchAfterMorning({}, { id: 'alarm-2', hour: 8 });

    await completeNextMorning(app);

    expect(app.streak.current).toBe(1);
  });

  it('restarts at 1 after a day without a completion', async () => {
    const app = await launchAfterMorning({ repeatDays: [5, 0] });

    await completeNextMorning(app);

    expect(app.streak.current).toBe(1);
  });

  it('drops to 0 on abandonment and keeps the best streak', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);
    await app.ringNextAlarm();

    await app.skipTime(SESSION_TIMEOUT_MS);

    expect(app.streak).toMatchObject({ current: 0, best: 1 });
  });

  it('uses the scheduled date of a session that ends after midnight', async () => {
    const app = await launchAfterMorning({ hour: 23, minute: 59 });

    expect(app.streak.lastCompletedDate).toBe('2027-01-07');
  });
});

describe('deleting the history', () => {
  it('resets the mornings, the streak and the records', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);

    expect(await app.deleteHistory()).toBe(true);
    await app.launchApp();

    expect(app.mornings).toEqual([]);
    expect(app.streak).toMatchObject({ current: 0, best: 0 });
    expect(app.streak.fastestSec).toBeUndefined();
  });

  it('keeps the alarms and the settings', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);
    await app.updateSettings({ defaultSoundId: 'bells' });

    await app.deleteHistory();
    await app.launchApp();

    expect(app.alarms).toHaveLength(1);
    expect(app.getState('settingsStore').settings.defaultSoundId).toBe('bells');
  });

  it('starts the next morning from an empty history', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);
    await app.deleteHistory();

    await completeNextMorning(app);
    await app.launchApp();

    expect(app.mornings).toHaveLength(1);
    expect(app.streak.best).toBe(1);
  });

  it('reports a failure and changes nothing', async () => {
    const app = await launchAfterMorning(DAILY_ALARM);
    app.backend.unwritableKeys = ALL_KEYS;

    expect(await app.deleteHistory()).toBe(false);

    expect(app.errors).toEqual(['deleteHistoryFailed']);
    expect(app.mornings).toHaveLength(1);
    expect(app.streak.current).toBe(1);
  });

  it('also deletes a morning that is not yet acknowledged', async () => {
    const app = await launchWithAlarms(DAILY_ALARM);
    app.failNextCall('acknowledgeOccurrence');
    await completeNextMorning(app);

    await app.deleteHistory();
    await app.setForeground(true);

    expect(app.mornings).toEqual([]);
  });
});
