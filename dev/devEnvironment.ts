import { AppState, Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getNextOccurrence } from '../src/domain/alarm/nextOccurrence';
import { createLoopPlayer, type LoopPlayer } from '../src/services/loopPlayer';
import { createStorage } from '../src/storage/storage';
import type { DeviceState } from './fakes/deviceState';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeProcess,
} from './fakes/fakeDevice';
import { createSampleMornings, storeSampleHistory } from './sampleHistory';

const DEVICE_STATE_KEY = 'dev/device';
const SAMPLE_DAY_COUNT = 60;

export type DevEnvironment = {
  device: FakeDevice;
  /** Undefined after a force-quit. */
  appProcess?: FakeProcess;
  launchApp(): void;
  forceQuitApp(): void;
  loadSampleHistory(): Promise<void>;
};

/** A browser rejects playback until the user has interacted with the page. The ringer retries each second. */
function createDevPlayer(): LoopPlayer {
  const player = createLoopPlayer();
  return {
    stop: player.stop,
    async play(soundId, volume) {
      if (Platform.OS === 'web' && !navigator.userActivation.hasBeenActive) {
        return false;
      }
      return player.play(soundId, volume);
    },
  };
}

/** Restores the fake device, so that its alarms survive a reload, and launches the app on it. */
export async function loadDevEnvironment(): Promise<StoreApi<DevEnvironment>> {
  const storedState = (await AsyncStorage.getItem(DEVICE_STATE_KEY)) ?? '{}';
  const device = createFakeDevice(
    JSON.parse(storedState) as Partial<DeviceState>,
  );
  device.store.subscribe((state) =>
    AsyncStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );

  // On a phone, the return from the system settings prompts this refresh.
  device.store.subscribe(({ permissionStatus }, previous) => {
    if (permissionStatus !== previous.permissionStatus) {
      device.scheduler.emitAlarmFiredEvent();
    }
  });

  const store = createStore<DevEnvironment>((set, get) => ({
    device,

    launchApp() {
      if (get().appProcess) return;
      set({
        appProcess: device.startProcess(
          createDevPlayer(),
          () => AppState.currentState === 'active',
        ),
      });
    },

    forceQuitApp() {
      get().appProcess?.kill();
      set({ appProcess: undefined });
    },

    async loadSampleHistory() {
      get().forceQuitApp();
      // The history ends the day before the next 07:00, so that the next morning continues its streak.
      const nextMorning = getNextOccurrence(
        { hour: 7, minute: 0, repeatDays: [] },
        new Date(device.clock.getNow()),
      );
      const mornings = createSampleMornings(
        nextMorning.getTime(),
        SAMPLE_DAY_COUNT,
      );
      await storeSampleHistory(
        createStorage(AsyncStorage, console.error),
        mornings,
      );
      // React must unmount the old app before the new one mounts.
      setTimeout(get().launchApp, 0);
    },
  }));

  // On a phone, the alarm's alert opens the app.
  device.scheduler.addAlarmFiredListener(store.getState().launchApp);
  store.getState().launchApp();
  return store;
}
