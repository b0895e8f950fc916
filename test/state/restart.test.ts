import { FALLBACK_MISSION } from '../../src/domain/session/missionProgress';
import {
  LOGIC_MISSION,
  MATH_MISSION,
  PUSHUP_MISSION,
} from '../support/builders';
import {
  advanceTime,
  launchInMissions,
  launchRinging,
} from '../support/runtimeHarness';

function waitForTimeout(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

describe('a restart', () => {
  it('restores the mission, the problem and the counts', async () => {
    const app = await launchInMissions([
      { ...LOGIC_MISSION, count: 1 },
      MATH_MISSION,
    ]);
    await app.solveStep();
    await app.solveStep();
    await app.submitWrongAnswer();
    const session = app.activeSession;

    await app.launchApp();

    expect(app.activeSession).toEqual(session);
  });

  it('restores the maze cell', async () => {
    const app = await launchInMissions([]);
    await app.updateProgress({ cell: 42 });

    await app.launchApp();

    expect(app.activeSession.progress.cell).toBe(42);
  });

  it('restores the push-up count the first time', async () => {
    const app = await launchInMissions([PUSHUP_MISSION]);
    await app.solveStep();

    await app.launchApp();

    expect(app.activeSession.progress).toMatchObject({
      kind: 'pushups',
      repCount: 1,
    });
  });

  it('replaces push-ups with the fallback the second time', async () => {
    const app = await launchInMissions([PUSHUP_MISSION]);
    await app.launchApp();

    await app.launchApp();

    expect(app.activeSession.progress).toMatchObject({
      fallbackReason: 'repeatedRestore',
      quiz: { mission: FALLBACK_MISSION },
    });
  });

  it('does not count against push-ups that have not started', async () => {
    const app = await launchRinging({ missions: [PUSHUP_MISSION] });
    await app.launchApp();

    await app.launchApp();

    expect(app.activeSession.progress.kind).toBe('pushups');
  });
});

describe('an interrupted completion', () => {
  it.each([
    'stopOccurrences',
    'multiSet',
    'rescheduleAll',
    'acknowledgeOccurrence',
  ])('is counted once if the process dies after %s', async (methodName) => {
    const app = await launchInMissions([]);
    app.killAppAfter(methodName);
    await app.solveStep();
    expect(app.appProcess.isAlive).toBe(false);

    await app.launchApp();

    expect(app.mornings).toMatchObject([{ state: 'completed' }]);
    expect(app.streak.current).toBe(1);
    expect(app.deviceState.occurrences).toEqual([]);
  });

  it('is acknowledged in the foreground after a failed acknowledgement', async () => {
    const app = await launchRinging();
    app.failNextCall('acknowledgeOccurrence');
    await app.completeSession();

    await app.setForeground(true);

    expect(app.deviceState.occurrences).toEqual([]);
    expect(app.mornings).toHaveLength(1);
  });

  it('is not rebuilt from an occurrence list that predates the acknowledgement', async () => {
    const app = await launchInMissions([MATH_MISSION]);
    await app.submitWrongAnswer();
    app.onTransfer = async (methodName, direction) => {
      if (methodName === 'acknowledgeOccurrence' && direction === 'request') {
        app.device.scheduler.emitAlarmFiredEvent();
        await waitForTimeout(10);
      }
      if (methodName === 'getFiredOccurrences' && direction === 'response') {
        await waitForTimeout(100);
      }
    };

    await app.completeSession();
    await advanceTime(1000);

    expect(app.mornings).toMatchObject([
      { results: [{ wrongAnswers: 1 }, { type: 'maze' }] },
    ]);
  });
});
