import { Profiler } from 'react';
import { AppState } from 'react-native';
import { toast } from '@backpackapp-io/react-native-toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { App } from '../../../src/app';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { writeAlarms } from '../../../src/storage/alarmStorage';
import { settingsEntry } from '../../../src/storage/entries';
import { buildAlarm, EVENING } from '../../support/builders';
import { createFakeLoopPlayer } from '../../support/fakeLoopPlayer';
import { createTestStorage } from '../../support/testStorage';
import { advanceTime, openNewAlarmEditor, pressButton } from './actions';

beforeEach(async () => {
  jest.useFakeTimers({ now: EVENING });
  jest.clearAllMocks();
  useCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);
  toast.remove();
  await AsyncStorage.clear();
});

/** Renders the app on a fake device with nothing stored. */
export async function renderFreshApp(deviceState = {}) {
  const device = createFakeDevice(deviceState);
  const player = createFakeLoopPlayer();
  const onCommit = jest.fn();
  let appProcess;

  async function launchApp() {
    appProcess = device.startProcess(player, () => true);
    render(
      <Profiler id="app" onRender={onCommit}>
        <App services={appProcess.services} />
      </Profiler>,
    );
    await advanceTime(0);
  }

  async function restartApp() {
    screen.unmount();
    appProcess.kill();
    await launchApp();
  }

  async function ringNextAlarm() {
    device.skipToNextAlarm();
    await advanceTime(0);
  }

  await launchApp();
  return {
    device,
    player,
    services: appProcess.services,
    onCommit,
    restartApp,
    ringNextAlarm,
  };
}

/** Renders Home, after the first launch, with `alarms` stored. */
export async function renderApp({ alarms = [], ...deviceState } = {}) {
  const { storage } = await createTestStorage({
    [settingsEntry.key]: { ...DEFAULT_SETTINGS, permissionsPrompted: true },
  });
  writeAlarms(storage, alarms);
  await storage.flushWrites();
  return renderFreshApp({ permissionStatus: 'granted', ...deviceState });
}

export async function renderNewAlarmEditor(options = {}) {
  const app = await renderApp(options);
  await openNewAlarmEditor();
  return app;
}

export async function renderRingingAlarm(alarmFields = {}, deviceState = {}) {
  const app = await renderApp({
    alarms: [buildAlarm(alarmFields)],
    ...deviceState,
  });
  await app.ringNextAlarm();
  return app;
}

export async function renderMissions(missions, deviceState = {}) {
  const app = await renderRingingAlarm({ missions }, deviceState);
  await pressButton('Start missions');
  return app;
}

export async function changeAppState(appState) {
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    );
  });
}
