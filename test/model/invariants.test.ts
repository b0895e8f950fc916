import { BACKUP_DELAY_MS } from '../../src/domain/session/timing';
import { countSessions, INITIAL_STREAK } from '../../src/domain/stats/streak';
import { canScheduleAlarms } from '../../src/services/alarmScheduler';
import {
  DEFAULT_SEQUENCE_COUNT,
  runSequences,
  SEQUENCE_COUNT,
} from './runSequences';
import { completeSession, getVisibleSession, leaveApp } from './userActions';

jest.setTimeout(60_000 + SEQUENCE_COUNT * 500);

function isPermitted(app) {
  return canScheduleAlarms(app.deviceState.permissionStatus);
}

function expectPrimaryAlarm(app, { id, hour, minute, repeatDays }) {
  const { primaryAlarms } = app.deviceState;
  expect(primaryAlarms.filter((alarm) => alarm.id === id)).toMatchObject([
    { hour, minute, repeatDays },
  ]);
}

/** Returns the history entries of `occurrenceIds`, in that order. */
function findMornings(app, occurrenceIds) {
  return occurrenceIds.flatMap((occurrenceId) =>
    app.mornings.filter(({ id }) => id === occurrenceId),
  );
}

function expectOneMorningPerCompletion(model, app) {
  for (const completion of model.getConfirmedCompletions()) {
    const results = completion.storedResults ?? expect.any(Array);
    expect(findMornings(app, completion.occurrenceIds)).toMatchObject([
      { id: completion.sessionId, state: 'completed', results },
    ]);
  }
}

function expectOtherOccurrencesAbandoned(model, app) {
  const completedIds = model.completions
    .filter(
      ({ sessionId }) =>
        findMornings(app, [sessionId])[0]?.state === 'completed',
    )
    .flatMap(({ occurrenceIds }) => occurrenceIds);
  for (const { id, isTimedOut } of model.occurrences) {
    if (completedIds.includes(id)) continue;
    expect(findMornings(app, [id])).toMatchObject([{ id, state: 'abandoned' }]);
    expect(isTimedOut).toBe(true);
  }
}

it('stops the sound only on completion, mercy snooze or abandonment', () =>
  runSequences({
    afterCommand(model, app) {
      const { clock } = app.device;
      // Before the first unlock, a background launch leaves the sound to the backup alarm.
      const canPlay =
        app.appProcess.isAlive &&
        (app.isForeground || app.getState('runtimeStore').isReady);

      for (const occurrence of model.getLiveOccurrences(model.completions)) {
        const silenceMs = occurrence.audibleFromUptimeMs - clock.getUptimeMs();
        if (canPlay && silenceMs <= 0) expect(app.isPlaying).toBe(true);
        if (isPermitted(app)) {
          expect(app.deviceState.backupFireAt).toBeLessThanOrEqual(
            clock.getNow() + Math.max(silenceMs, BACKUP_DELAY_MS),
          );
        }
      }
    },
  }));

it('can always complete an active session, while faults persist', () =>
  runSequences({
    async afterSequence(model, app) {
      await leaveApp(model, app);

      await completeSession(model, app);

      expect(app.activeSession).toBeUndefined();
      expect(app.isPlaying).toBe(false);
      expect(app.deviceState.backupFireAt).toBeUndefined();
    },
  }));

it('fires no backup and resumes no session after completion', () =>
  runSequences({
    afterCommand(model, app) {
      const completions = model.getConfirmedCompletions();
      if (model.getLiveOccurrences(completions).length === 0) {
        expect(app.deviceState.backupFireAt).toBeUndefined();
      }
      const session = getVisibleSession(app);
      if (!session) expect(app.isPlaying).toBe(false);
      for (const { occurrenceIds } of completions) {
        expect(occurrenceIds).not.toContain(session?.id);
      }
    },
  }));

it('keeps exactly one primary system alarm for each enabled, permitted alarm', () =>
  runSequences({
    afterCommand(model, app) {
      if (!isPermitted(app)) return;
      const canSync =
        app.appProcess.isAlive &&
        app.isForeground &&
        app.getState('alarmStore').loadStatus === 'loaded';

      if (canSync && !model.hasLostEvent) {
        model.areSystemAlarmsLost = false;
        const enabledAlarms = app.alarms.filter(({ enabled }) => enabled);
        enabledAlarms.forEach((alarm) => expectPrimaryAlarm(app, alarm));
        expect(app.deviceState.primaryAlarms).toHaveLength(
          enabledAlarms.length,
        );
      }
      if (!model.areSystemAlarmsLost) {
        model.expectedAlarms.forEach((draft) => expectPrimaryAlarm(app, draft));
      }
    },
  }));

it('neither loses a morning nor counts one twice', () =>
  runSequences({
    async afterSequence(model, app) {
      app.backend.clearFaults();
      await app.launchApp();
      await completeSession(model, app);

      await app.launchApp();

      expectOneMorningPerCompletion(model, app);
      expectOtherOccurrencesAbandoned(model, app);
      const mornings = findMornings(
        app,
        model.occurrences.map(({ id }) => id),
      );
      expect(app.mornings).toHaveLength(mornings.length);
      expect(app.streak).toEqual({
        ...countSessions(INITIAL_STREAK, mornings),
        countedSessionIds: expect.any(Array),
      });
      expect(app.deviceState.occurrences).toEqual([]);
    },
  }));

it('reaches every outcome within the default sequence count', async () => {
  const outcomePredicates = {
    completion: (model) => model.completions.length > 0,
    interruptedCompletion: (model) =>
      model.completions.some(({ isConfirmed }) => !isConfirmed),
    snooze: (_model, app) => getVisibleSession(app)?.state === 'snoozed',
    merge: (_model, app) =>
      getVisibleSession(app)?.mergedOccurrenceIds.length > 0,
    abandonment: (_model, app) =>
      app.mornings.some(({ state }) => state === 'abandoned'),
  };
  const outcomes = new Set();

  await runSequences({
    sequenceCount: DEFAULT_SEQUENCE_COUNT,
    afterCommand(model, app) {
      for (const [outcome, isReached] of Object.entries(outcomePredicates)) {
        if (isReached(model, app)) outcomes.add(outcome);
      }
    },
  });

  expect(outcomes).toEqual(new Set(Object.keys(outcomePredicates)));
});
