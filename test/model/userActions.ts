// The process can die during any await, so each step checks that it is alive.

import { canSnooze } from '../../src/domain/session/mercySnooze';
import {
  MERCY_SNOOZE_MS,
  SESSION_TIMEOUT_MS,
} from '../../src/domain/session/timing';

/** More steps than any generated session needs. */
const MAX_STEP_COUNT = 20;

/** Until `isReady`, the splash screen covers a stored session that is not yet reconciled. */
export function getVisibleSession(app) {
  const { isReady } = app.getState('runtimeStore');
  return app.appProcess.isAlive && isReady ? app.activeSession : undefined;
}

function isWriteDurable(app) {
  return app.appProcess.isAlive && !app.backend.unwritableKeys;
}

export async function openApp(model, app) {
  if (app.appProcess.isAlive && app.isForeground) return;
  model.hasLostEvent = false;
  await (app.appProcess.isAlive ? app.setForeground(true) : app.launchApp());
}

export async function leaveApp(_model, app) {
  if (app.appProcess.isAlive) await app.setForeground(false);
}

/** Returns whether Home is available, which it is not during a session. */
async function openHome(model, app) {
  await openApp(model, app);
  return app.appProcess.isAlive && !app.activeSession;
}

export async function setVolumeRamp(model, app, volumeRamp) {
  if (await openHome(model, app)) await app.updateSettings({ volumeRamp });
}

async function startAlarmEdit(model, app, alarmId) {
  if (!(await openHome(model, app))) return false;
  model.expectedAlarms.delete(alarmId);
  return true;
}

export async function saveAlarm(model, app, draft) {
  if (!(await startAlarmEdit(model, app, draft.id))) return;
  if ((await app.saveAlarm(draft)) && isWriteDurable(app)) {
    model.expectedAlarms.set(draft.id, draft);
  }
}

export async function disableAlarm(model, app, alarmId) {
  if (await startAlarmEdit(model, app, alarmId)) {
    await app.setAlarmEnabled(alarmId, false);
  }
}

export async function deleteAlarm(model, app, alarmId) {
  if (await startAlarmEdit(model, app, alarmId)) await app.deleteAlarm(alarmId);
}

export async function startSnooze(model, app) {
  await openApp(model, app);
  const session = getVisibleSession(app);
  if (!session) return;
  if (canSnooze(session)) model.recordSnooze();
  await app.startSnooze();
}

async function exitMaze(model, app) {
  const completion = model.recordCompletion(app.activeSession.id);
  const { loadStatus } = app.getState('sessionStore');
  const step = app.solveStep();
  const { completedSession } = app.getState('sessionStore');
  await step;
  completion.isConfirmed = app.appProcess.isAlive;
  if (loadStatus === 'loaded' && isWriteDurable(app)) {
    completion.storedResults = completedSession.results;
  }
}

export async function solveStep(model, app) {
  await openApp(model, app);
  // Actions take no time on fake timers, so after a clock rollback two
  // completions would share a stoppedAt. Give each its own millisecond.
  const millisecond = app.device.clock.getNow() % 1000;
  await app.skipTime((model.completions.length + 1001 - millisecond) % 1000);
  await app.startMissions();
  const session = getVisibleSession(app);
  if (session?.state !== 'inMissions') return;
  const isCompletion =
    session.progress.kind === 'maze' &&
    app.device.clock.getNow() < session.rangAt + SESSION_TIMEOUT_MS;
  await (isCompletion ? exitMaze(model, app) : app.solveStep());
}

/** Waits for the end of a snooze, then solves steps until no session is visible. */
export async function completeSession(model, app) {
  await openApp(model, app);
  if (getVisibleSession(app)?.state === 'snoozed') {
    await app.skipTime(MERCY_SNOOZE_MS);
  }
  for (
    let index = 0;
    index < MAX_STEP_COUNT && getVisibleSession(app);
    index++
  ) {
    await solveStep(model, app);
  }
}
