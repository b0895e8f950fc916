import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { getExitCell } from '../../src/domain/maze/maze';
import { submitQuizAnswer } from '../../src/domain/quiz/quizState';
import { selectActiveSession } from '../../src/state/sessionStore';
import { startAppProcess } from './appProcess';
import { buildDraft, EVENING } from './builders';
import { createFaultyBackend } from './faultyBackend';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Runs the timers of the next `durationMs`, and every promise that can settle. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function advanceProgress(progress) {
  const { kind, quiz, repCount, size } = progress;
  if (kind === 'pushups') return { ...progress, repCount: repCount + 1 };
  if (kind === 'maze') return { ...progress, cell: getExitCell(size) };
  return { ...progress, quiz: submitQuizAnswer(quiz, quiz.problem.answer) };
}

/** Drives the stores on a fake device, without rendering. Each action resolves once the app is idle. */
class RuntimeHarness {
  device = createFakeDevice({ permissionStatus: 'granted' });
  backend = createFaultyBackend();
  /** The codes passed to `reportError`. */
  errors = [];
  isForeground = true;
  areEventsLost = false;
  /** See `createNativeBridge`. */
  onTransfer = undefined;
  appProcess = undefined;

  get deviceState() {
    return this.device.store.getState();
  }

  get isPlaying() {
    return this.appProcess.isAlive && this.appProcess.player.isPlaying;
  }

  get activeSession() {
    return selectActiveSession(this.getState('sessionStore'));
  }

  get alarms() {
    return this.getState('alarmStore').alarms;
  }

  get mornings() {
    return this.getState('historyStore').mornings;
  }

  get streak() {
    return this.getState('streakStore').streak;
  }

  getState(storeName) {
    return this.appProcess.runtime[storeName].getState();
  }

  /** Kills the running process, if there is one, and starts a new one. */
  async launchApp({ isForeground = true } = {}) {
    this.killApp();
    this.isForeground = isForeground;
    this.appProcess = startAppProcess(this);
    await advanceTime();
  }

  killApp() {
    this.appProcess?.kill();
  }

  /** Kills the process once the next call of a scheduler or storage method has taken effect. */
  killAppAfter(methodName) {
    this.onTransfer = (calledName, direction) => {
      if (calledName !== methodName || direction !== 'response') return;
      this.onTransfer = undefined;
      this.killApp();
    };
  }

  failNextCall(schedulerMethodName) {
    jest
      .spyOn(this.device.scheduler, schedulerMethodName)
      .mockRejectedValueOnce(
        new Error(`Injected ${schedulerMethodName} failure`),
      );
  }

  async setForeground(isForeground) {
    this.isForeground = isForeground;
    this.appProcess.runtime.setForeground(isForeground);
    await advanceTime();
  }

  /** Unlike `advanceTime`, fires each overdue timer only once. */
  async skipTime(durationMs) {
    this.device.clock.skipTime(durationMs);
    await advanceTime();
  }

  async ringNextAlarm() {
    this.device.skipToNextAlarm();
    await advanceTime();
  }

  /** Returns the result of the store action, or undefined if it is still pending. */
  async runAction(storeName, actionName, ...parameters) {
    const result = this.getState(storeName)[actionName](...parameters);
    await advanceTime();
    return Promise.race([result, undefined]);
  }

  saveAlarm(overrides) {
    return this.runAction('alarmStore', 'saveAlarm', buildDraft(overrides));
  }

  setAlarmEnabled(alarmId, enabled) {
    return this.runAction('alarmStore', 'setAlarmEnabled', alarmId, enabled);
  }

  deleteAlarm(alarmId) {
    return this.runAction('alarmStore', 'deleteAlarm', alarmId);
  }

  deleteHistory() {
    return this.runAction('historyStore', 'deleteHistory');
  }

  updateSettings(changes) {
    return this.runAction('settingsStore', 'updateSettings', changes);
  }

  startMissions() {
    return this.runAction('sessionStore', 'startMissions');
  }

  startSnooze() {
    return this.runAction('sessionStore', 'startSnooze');
  }

  updateProgress(changes) {
    const progress = { ...this.activeSession.progress, ...changes };
    return this.runAction('sessionStore', 'updateProgress', progress);
  }

  submitWrongAnswer() {
    const { quiz } = this.activeSession.progress;
    return this.updateProgress({ quiz: submitQuizAnswer(quiz, 'wrong') });
  }

  /** Gives one correct answer, does one push-up or reaches the maze exit. */
  solveStep() {
    return this.updateProgress(advanceProgress(this.activeSession.progress));
  }

  async completeSession() {
    const { id } = this.activeSession;
    await this.startMissions();
    while (
      this.activeSession?.id === id &&
      this.activeSession.state === 'inMissions'
    ) {
      await this.solveStep();
    }
  }
}

/** A fresh install at `EVENING`, with the permission granted. The app is not launched. */
export async function createHarness() {
  jest.useFakeTimers({ now: EVENING });
  await AsyncStorage.clear();
  return new RuntimeHarness();
}

/** A running app with one saved alarm for each argument, which overrides fields of `buildDraft`. */
export async function launchWithAlarms(...draftOverrides) {
  const harness = await createHarness();
  await harness.launchApp();
  for (const overrides of draftOverrides) await harness.saveAlarm(overrides);
  return harness;
}

/** As `launchWithAlarms`, at the moment when the first alarm rings. */
export async function launchRinging(overrides = {}, ...otherOverrides) {
  const harness = await launchWithAlarms(overrides, ...otherOverrides);
  await harness.ringNextAlarm();
  return harness;
}

/** A running app in the first of `missions`. */
export async function launchInMissions(missions, overrides = {}) {
  const harness = await launchRinging({ missions, ...overrides });
  await harness.startMissions();
  return harness;
}
