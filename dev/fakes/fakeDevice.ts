import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../src/services/clock';
import { createInAppRinger } from '../../src/services/inAppRinger';
import type { LoopPlayer } from '../../src/services/loopPlayer';
import type { Services } from '../../src/services/services';
import {
  INITIAL_DEVICE_STATE,
  type DeviceState,
  type DeviceStore,
} from './deviceState';
import {
  createFakeAlarmScheduler,
  type FakeAlarmScheduler,
} from './fakeAlarmScheduler';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakePoseCamera } from './fakePoseCamera';
import { findNextPrimaryAlarm } from './fireDueAlarms';

/** One run of the app on the fake device. */
export type FakeProcess = {
  services: Services;
  /** Stops the sound and the timers, without telling the scheduler. */
  kill(): void;
};

export type FakeDevice = {
  store: DeviceStore;
  clock: FakeClock;
  scheduler: FakeAlarmScheduler;
  skipToNextAlarm(): void;
  /** `processScheduler` can wrap `scheduler` to intercept the calls of this process. */
  startProcess(
    player: LoopPlayer,
    isForeground: () => boolean,
    processScheduler?: FakeAlarmScheduler,
  ): FakeProcess;
};

export function createFakeDevice(
  initialState: Partial<DeviceState> = {},
): FakeDevice {
  const store = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    ...initialState,
  }));
  const clock = createFakeClock(store);
  const scheduler = createFakeAlarmScheduler(store, clock);

  function skipToNextAlarm(): void {
    const alarm = findNextPrimaryAlarm(store.getState());
    if (alarm) clock.skipTime(alarm.fireAt - clock.getNow());
  }

  function startProcess(
    player: LoopPlayer,
    isForeground: () => boolean,
    processScheduler = scheduler,
  ): FakeProcess {
    let isAlive = true;
    const processClock: Clock = {
      ...clock,
      startTimer: (delayMs, callback) =>
        clock.startTimer(delayMs, () => {
          if (isAlive) callback();
        }),
    };
    return {
      services: {
        clock: processClock,
        alarmScheduler: processScheduler,
        alarmRinger: createInAppRinger({
          clock: processClock,
          player,
          isForeground,
          pushBackup: (sessionId, delayMs) =>
            processScheduler.pushBackup(sessionId, delayMs),
          stopOccurrences: (occurrenceIds) =>
            processScheduler.stopOccurrences(occurrenceIds),
          getAudioOutput: async () => ({
            volume: store.getState().mediaVolume,
            isSpeaker: true,
          }),
        }),
        poseCamera: createFakePoseCamera(
          processClock,
          () => store.getState().cameraMode,
        ),
      },
      kill() {
        isAlive = false;
        player.stop();
      },
    };
  }

  return { store, clock, scheduler, skipToNextAlarm, startProcess };
}
