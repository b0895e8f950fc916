import { AppState } from 'react-native';
import { openSettings } from 'expo-linking';

import {
  getAndroidNativeModule,
  getIosNativeModule,
} from '../../../modules/alarm-scheduler';
import { createLoopPlayer } from '../../../src/services/loopPlayer';
import {
  createAndroidAlarmServices,
  createIosAlarmServices,
} from '../../../src/services/native/alarmServices';
import { systemClock } from '../../../src/services/systemClock';
import { ALARM_TIME } from '../../support/builders';
import { createFakeLoopPlayer } from '../../support/fakeLoopPlayer';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('../../../modules/alarm-scheduler');
jest.mock('../../../src/services/loopPlayer', () => ({
  createLoopPlayer: jest.fn(),
}));

const REQUEST = {
  sessionId: 'session-1',
  soundId: 'bells',
  shouldVibrate: true,
};

function createServices(platform) {
  jest.useFakeTimers();
  const subscription = { remove: jest.fn() };
  const nativeModule = {
    schedule: jest.fn(),
    cancel: jest.fn(),
    rescheduleAll: jest.fn(),
    pushBackup: jest.fn(),
    getPermissionStatus: jest.fn(),
    requestPermission: jest.fn(),
    openPermissionSettings: jest.fn(),
    getFiredOccurrences: jest.fn(),
    stopOccurrences: jest.fn(),
    acknowledgeOccurrence: jest.fn(),
    startRinging: jest.fn(),
    snoozeRinging: jest.fn(),
    restoreLockScreen: jest.fn(),
    addListener: jest.fn(() => subscription),
    getAudioOutput: async () => ({ volume: 1, isSpeaker: true }),
  };
  const player = createFakeLoopPlayer();
  createLoopPlayer.mockReturnValue(player);
  getAndroidNativeModule.mockReturnValue(nativeModule);
  getIosNativeModule.mockReturnValue(nativeModule);
  const services =
    platform === 'Android'
      ? createAndroidAlarmServices()
      : createIosAlarmServices(systemClock);
  return { ...services, nativeModule, player, subscription };
}

describe.each(['Android', 'iOS'])('on %s', (platform) => {
  it.each([
    [
      'schedule',
      [{ id: 'alarm-1' }, new Date(ALARM_TIME)],
      [{ id: 'alarm-1' }, ALARM_TIME],
    ],
    ['cancel', ['system-1'], ['system-1']],
    ['rescheduleAll', [], []],
    ['pushBackup', ['session-1'], ['session-1', 30_000]],
    ['getPermissionStatus', [], []],
    ['requestPermission', [], []],
    ['getFiredOccurrences', [], []],
    ['acknowledgeOccurrence', ['session-1'], ['session-1']],
  ])(
    '%s calls the native function and returns its result',
    async (methodName, parameters, nativeParameters) => {
      const { alarmScheduler, nativeModule } = createServices(platform);
      nativeModule[methodName].mockResolvedValue('result');

      expect(await alarmScheduler[methodName](...parameters)).toBe('result');

      expect(nativeModule[methodName].mock.calls).toEqual([nativeParameters]);
    },
  );

  it('addAlarmFiredListener subscribes to onAlarmFired', () => {
    const { alarmScheduler, nativeModule } = createServices(platform);
    const listener = jest.fn();

    alarmScheduler.addAlarmFiredListener(listener);

    expect(nativeModule.addListener).toHaveBeenCalledWith(
      'onAlarmFired',
      listener,
    );
  });

  it('removing the listener removes the native subscription', () => {
    const { alarmScheduler, subscription } = createServices(platform);
    const removeListener = alarmScheduler.addAlarmFiredListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalled();
  });

  it('stopRinging stops the native occurrences', async () => {
    const { alarmRinger, nativeModule } = createServices(platform);

    await alarmRinger.stopRinging(['session-1']);

    expect(nativeModule.stopOccurrences).toHaveBeenCalledWith(['session-1']);
  });
});

describe('on Android', () => {
  it.each([
    ['startRinging', [REQUEST], [true]],
    ['snoozeRinging', ['session-1', 60_000], [60_000]],
    ['restoreLockScreen', [], []],
  ])(
    '%s calls the native service',
    async (methodName, parameters, nativeParameters) => {
      const { alarmRinger, nativeModule } = createServices('Android');

      await alarmRinger[methodName](...parameters);

      expect(nativeModule[methodName].mock.calls).toEqual([nativeParameters]);
    },
  );

  it('the native module opens the permission settings', async () => {
    const { alarmScheduler, nativeModule } = createServices('Android');

    await alarmScheduler.openPermissionSettings();

    expect(nativeModule.openPermissionSettings).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('the app plays the sound', async () => {
    const { alarmRinger, player } = createServices('iOS');

    await alarmRinger.startRinging(REQUEST);

    expect(player).toMatchObject({ isPlaying: true, soundId: 'bells' });
  });

  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('the app state %s gives %d backup pushes', async (appState, pushCount) => {
    const { alarmRinger, nativeModule } = createServices('iOS');
    AppState.currentState = appState;

    await alarmRinger.startRinging(REQUEST);

    expect(nativeModule.pushBackup).toHaveBeenCalledTimes(pushCount);
  });

  it('the permission settings are the app settings', async () => {
    const { alarmScheduler } = createServices('iOS');

    await alarmScheduler.openPermissionSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});
