import { BACKUP_DELAY_MS } from '../../src/domain/session/timing';
import { ALARM_TIME, LOGIC_MISSION, MATH_MISSION } from '../support/builders';
import {
  advanceTime,
  launchInMissions,
  launchRinging,
  launchWithAlarms,
  MINUTE_MS,
} from '../support/runtimeHarness';
import { readStoredJson, writeStoredJson } from '../support/testStorage';

describe('a fired alarm', () => {
  it('starts a session with its missions and the maze', async () => {
    const app = await launchRinging({ missions: [MATH_MISSION] });

    expect(app.activeSession).toMatchObject({
      id: `alarm-1@${ALARM_TIME}`,
      state: 'ringing',
      missions: [MATH_MISSION, { type: 'maze' }],
    });
  });

  it('plays its sound', async () => {
    const app = await launchRinging({ soundId: 'siren' });

    expect(app.appProcess.player).toMatchObject({
      isPlaying: true,
      soundId: 'siren',
    });
  });

  it('rings within 30 s if its event is lost', async () => {
    const app = await launchWithAlarms({ hour: 22, minute: 1 });
    await advanceTime(MINUTE_MS - 1);
    await app.setForeground(true);
    app.areEventsLost = true;

    await advanceTime(30_000);

    expect(app.isPlaying).toBe(true);
  });

  it('is maze only, with the default sound, if its record is missing', async () => {
    const app = await launchWithAlarms({ missions: [MATH_MISSION] });
    await app.updateSettings({ defaultSoundId: 'bells' });
    app.killApp();
    await writeStoredJson('v1/alarms', []);
    await app.ringNextAlarm();

    await app.launchApp();

    expect(app.activeSession).toMatchObject({
      missions: [{ type: 'maze' }],
      alarm: { soundId: 'bells' },
    });
  });
});

describe('an active session', () => {
  it('is unchanged by a duplicate event', async () => {
    const app = await launchInMissions([MATH_MISSION]);
    const { sessions } = app.getState('sessionStore');

    app.device.scheduler.emitAlarmFiredEvent();
    await advanceTime();

    expect(app.getState('sessionStore').sessions).toEqual(sessions);
  });

  it('keeps its missions if the alarm is deleted', async () => {
    const app = await launchRinging({ missions: [MATH_MISSION] });

    await app.deleteAlarm('alarm-1');
    await app.launchApp();

    expect(app.activeSession.missions).toHaveLength(2);
  });

  it('keeps ringing in the background', async () => {
    const app = await launchRinging();

    await app.setForeground(false);
    await advanceTime(5 * MINUTE_MS);

    expect(app.isPlaying).toBe(true);
  });

  it('keeps ringing in the maze', async () => {
    const app = await launchInMissions([{ ...MATH_MISSION, count: 1 }]);

    await app.solveStep();

    expect(app.activeSession.progress.kind).toBe('maze');
    expect(app.isPlaying).toBe(true);
  });

  it('reports a low media volume', async () => {
    const app = await launchRinging();

    app.device.store.setState({ mediaVolume: 0.2 });
    await advanceTime(1000);

    expect(app.getState('runtimeStore').isVolumeLow).toBe(true);
  });

  it('keeps ringing if the fired occurrences cannot be read', async () => {
    const app = await launchRinging();
    app.failNextCall('getFiredOccurrences');

    await app.launchApp();

    expect(app.isPlaying).toBe(true);
  });
});

describe('the backup alarm', () => {
  it('does not fire while the app rings in the foreground', async () => {
    const app = await launchRinging();

    await advanceTime(5 * MINUTE_MS);

    expect(app.deviceState.backupFireCount).toBe(0);
  });

  it.each([0, 19_999, 20_000, 65_000])(
    'fires within 30 s of a force-quit after %d ms',
    async (ringingMs) => {
      const app = await launchRinging();
      await advanceTime(ringingMs);

      app.killApp();
      await advanceTime(BACKUP_DELAY_MS);

      expect(app.deviceState.backupFireCount).toBe(1);
    },
  );

  it('resumes the same session', async () => {
    const app = await launchInMissions([MATH_MISSION]);
    const session = app.activeSession;
    app.killApp();
    await advanceTime(BACKUP_DELAY_MS);

    await app.launchApp();

    expect(app.activeSession).toEqual(session);
    expect(app.isPlaying).toBe(true);
  });

  it('does not fire after completion', async () => {
    const app = await launchRinging();

    await app.completeSession();
    app.killApp();
    await advanceTime(5 * MINUTE_MS);

    expect(app.deviceState.backupFireCount).toBe(0);
  });

  it('is cancelled although the first stop call fails', async () => {
    const app = await launchRinging();
    app.failNextCall('stopOccurrences');

    await app.completeSession();

    expect(app.deviceState.backupFireAt).toBeUndefined();
  });
});

describe('completion', () => {
  it('stops the sound', async () => {
    const app = await launchRinging();

    await app.completeSession();

    expect(app.isPlaying).toBe(false);
  });

  it('measures the duration from the first ring', async () => {
    const app = await launchRinging();
    await advanceTime(90_000);

    await app.completeSession();

    expect(app.getState('sessionStore').completedSession.durationSec).toBe(90);
  });

  it('stores one result for each mission', async () => {
    const app = await launchInMissions([MATH_MISSION, LOGIC_MISSION]);
    await app.submitWrongAnswer();

    await app.completeSession();
    await app.launchApp();

    expect(app.mornings[0].results).toMatchObject([
      { type: 'math', attempts: 4, wrongAnswers: 1 },
      { type: 'logic', attempts: 3, wrongAnswers: 0 },
      { type: 'maze' },
    ]);
  });

  it('acknowledges the occurrence', async () => {
    const app = await launchRinging();

    await app.completeSession();

    expect(app.deviceState.occurrences).toEqual([]);
  });

  it('removes the open session from storage', async () => {
    const app = await launchRinging();

    await app.completeSession();

    expect(await readStoredJson('v1/open-sessions')).toEqual([]);
  });

  it('is dismissed by the next alarm', async () => {
    const app = await launchRinging({}, { id: 'alarm-2', hour: 8 });
    await app.completeSession();

    await app.ringNextAlarm();

    expect(app.getState('sessionStore').completedSession).toBeUndefined();
    expect(app.isPlaying).toBe(true);
  });

  it('restores the lock screen only when it is dismissed', async () => {
    const app = await launchRinging();
    const restoreLockScreen = jest.spyOn(
      app.appProcess.services.alarmRinger,
      'restoreLockScreen',
    );
    await app.completeSession();
    expect(restoreLockScreen).not.toHaveBeenCalled();

    await app.runAction('sessionStore', 'dismissCompletion');

    expect(restoreLockScreen).toHaveBeenCalled();
  });
});
