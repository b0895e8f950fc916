import * as fc from 'fast-check';

import { MATH_MISSION, PUSHUP_MISSION } from '../support/builders';
import { ALL_KEYS } from '../support/faultyBackend';
import {
  advanceTime,
  DAY_MS,
  EVERY_DAY,
  HOUR_MS,
  MINUTE_MS,
} from '../support/runtimeHarness';
import * as device from './deviceActions';
import * as user from './userActions';

const MAX_COMMAND_COUNT = 50;

const alarmId = fc.constantFrom('alarm-1', 'alarm-2', 'alarm-3');

/** The times are close together, so that alarms overlap. */
export const alarmDraft = fc.record({
  id: alarmId,
  hour: fc.constantFrom(7, 7, 9),
  minute: fc.constantFrom(0, 1, 2),
  repeatDays: fc.constantFrom(EVERY_DAY, EVERY_DAY, [], [1, 5]),
  mercyEnabled: fc.constantFrom(true, true, false),
  missions: fc.subarray([
    { ...MATH_MISSION, count: 2 },
    { ...PUSHUP_MISSION, count: 2 },
  ]),
});

const keyPattern = fc.constantFrom(
  ALL_KEYS,
  ALL_KEYS,
  /alarms/,
  /open-sessions/,
  /streak/,
  /results/,
  /settings/,
);
/** The count carries over to later commands, so an interruption can hit any transfer. */
const transferCount = fc.noBias(fc.nat(45));
const duration = fc.constantFrom(
  29_000,
  MINUTE_MS,
  HOUR_MS,
  3 * HOUR_MS - MINUTE_MS,
  3 * HOUR_MS,
  DAY_MS,
);
const clockOffset = fc.oneof(
  duration,
  duration.map((durationMs) => -durationMs),
);
const permissionStatus = fc.constantFrom(
  'granted',
  'granted',
  'notificationsDenied',
  'denied',
);

/** Each row is a weight, an action and the arbitrary of its argument. */
const ACTIONS = [
  [4, user.saveAlarm, alarmDraft],
  [1, user.disableAlarm, alarmId],
  [1, user.deleteAlarm, alarmId],
  [1, user.setVolumeRamp, fc.boolean()],
  [3, user.openApp],
  [1, user.leaveApp],
  [4, user.startSnooze],
  [3, user.solveStep],
  [8, user.completeSession],
  [12, device.ringNextAlarm],
  [1, device.runTimers, fc.constantFrom(1000, 21_000)],
  [4, device.skipTime, duration],
  [3, device.shiftWallClock, clockOffset],
  [2, device.killProcess],
  [4, device.scheduleProcessDeath, transferCount],
  [1, device.launchInBackground],
  [2, device.setEventsLost, fc.boolean()],
  [1, device.emitDuplicateEvent],
  [2, device.scheduleDuplicateEvent, transferCount],
  [2, device.failReads, keyPattern],
  [2, device.failWrites, keyPattern],
  [1, device.scheduleWriteFailure, fc.tuple(transferCount, keyPattern)],
  [3, device.clearStorageFaults],
  [2, device.setPermission, permissionStatus],
  [1, device.loseSystemAlarms],
];

function createCommand(action, argument) {
  return {
    // Each action does nothing if the app's state does not allow it.
    check: () => true,
    async run(model, { app, afterCommand }) {
      await action(model, app, argument);
      await advanceTime();
      model.recordTimeouts();
      afterCommand?.(model, app);
    },
    toString: () => `\n${action.name}(${fc.stringify(argument)})`,
  };
}

const command = fc.oneof(
  ...ACTIONS.map(([weight, action, argument = fc.constant()]) => ({
    weight,
    arbitrary: argument.map((value) => createCommand(action, value)),
  })),
);

export const commandSequence = fc.commands([command], {
  maxCommands: MAX_COMMAND_COUNT,
  size: 'max',
});
