import { createRandom } from '../../src/domain/random';
import { advanceTime } from '../support/runtimeHarness';
import { leaveApp } from './userActions';

/** Mostly short, and sometimes longer than a whole refresh. */
const LATENCIES_IN_MICROTASKS = [0, 0, 0, 0, 1, 2, 5, 20, 200];

/** Delays each native message, so that concurrent calls interleave differently for each `seed`. */
export function interceptTransfers(app, seed) {
  const random = createRandom(seed);
  app.onTransfer = async () => {
    const latency = random.drawItem(LATENCIES_IN_MICROTASKS);
    for (let index = 0; index < latency; index++) await Promise.resolve();
    const { interruption } = app;
    if (interruption && interruption.remainingTransferCount-- === 0) {
      interruption.run();
    }
  };
}

export function killProcess(_model, app) {
  app.killApp();
}

export function scheduleProcessDeath(_model, app, remainingTransferCount) {
  app.interruption = { remainingTransferCount, run: () => app.killApp() };
}

export function scheduleDuplicateEvent(_model, app, remainingTransferCount) {
  app.interruption = {
    remainingTransferCount,
    run: app.device.scheduler.emitAlarmFiredEvent,
  };
}

export function scheduleWriteFailure(
  model,
  app,
  [remainingTransferCount, keyPattern],
) {
  app.interruption = {
    remainingTransferCount,
    run: () => failWrites(model, app, keyPattern),
  };
}

export function emitDuplicateEvent(_model, app) {
  app.device.scheduler.emitAlarmFiredEvent();
}

export function launchInBackground(_model, app) {
  return app.launchApp({ isForeground: false });
}

export function setEventsLost(_model, app, areEventsLost) {
  app.areEventsLost = areEventsLost;
}

/** Also kills the process, because a running one has nothing left to read. */
export function failReads(_model, app, keyPattern) {
  app.backend.unreadableKeys = keyPattern;
  app.killApp();
}

export function failWrites(_model, app, keyPattern) {
  app.backend.unwritableKeys = keyPattern;
}

export function clearStorageFaults(_model, app) {
  app.backend.clearFaults();
}

export function loseSystemAlarms(model, app) {
  model.areSystemAlarmsLost = true;
  app.killApp();
  app.device.store.setState({ primaryAlarms: [], suspendedAlarms: [] });
}

/** The user changes the permission in the system settings, outside the app. */
export async function setPermission(model, app, status) {
  await leaveApp(model, app);
  app.device.scheduler.setPermissionStatus(status);
}

export function shiftWallClock(_model, app, offsetMs) {
  app.device.scheduler.shiftWallClock(offsetMs);
}

export function runTimers(_model, _app, durationMs) {
  return advanceTime(durationMs);
}

export function skipTime(_model, app, durationMs) {
  return app.skipTime(durationMs);
}

export function ringNextAlarm(_model, app) {
  return app.ringNextAlarm();
}
