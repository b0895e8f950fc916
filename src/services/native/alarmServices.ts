import { AppState } from 'react-native';
import { openSettings } from 'expo-linking';

import {
  getAndroidNativeModule,
  getIosNativeModule,
  type CommonNativeModule,
} from '../../../modules/alarm-scheduler';
import { BACKUP_DELAY_MS } from '../../domain/session/timing';
import type { AlarmScheduler } from '../alarmScheduler';
import type { Clock } from '../clock';
import { createInAppRinger } from '../inAppRinger';
import { createLoopPlayer } from '../loopPlayer';
import type { Services } from '../services';

type AlarmServices = Pick<Services, 'alarmScheduler' | 'alarmRinger'>;

function createAlarmScheduler(
  nativeModule: CommonNativeModule,
  openPermissionSettings: () => Promise<void>,
): AlarmScheduler {
  return {
    schedule: (alarm, fireAt) => nativeModule.schedule(alarm, fireAt.getTime()),
    cancel: (systemAlarmId) => nativeModule.cancel(systemAlarmId),
    rescheduleAll: () => nativeModule.rescheduleAll(),
    pushBackup: (sessionId, delayMs = BACKUP_DELAY_MS) =>
      nativeModule.pushBackup(sessionId, delayMs),
    getPermissionStatus: () => nativeModule.getPermissionStatus(),
    requestPermission: () => nativeModule.requestPermission(),
    openPermissionSettings,
    getFiredOccurrences: () => nativeModule.getFiredOccurrences(),
    acknowledgeOccurrence: (occurrenceId) =>
      nativeModule.acknowledgeOccurrence(occurrenceId),
    addAlarmFiredListener(listener) {
      const subscription = nativeModule.addListener('onAlarmFired', listener);
      return () => subscription.remove();
    },
  };
}

/** On Android, a foreground service plays the sound, raises the volume and pushes the backup alarm. */
export function createAndroidAlarmServices(): AlarmServices {
  const nativeModule = getAndroidNativeModule();
  return {
    alarmScheduler: createAlarmScheduler(nativeModule, () =>
      nativeModule.openPermissionSettings(),
    ),
    alarmRinger: {
      startRinging: ({ shouldVibrate }) =>
        nativeModule.startRinging(shouldVibrate),
      snoozeRinging: (_sessionId, durationMs) =>
        nativeModule.snoozeRinging(durationMs),
      stopRinging: (occurrenceIds) =>
        nativeModule.stopOccurrences(occurrenceIds),
      restoreLockScreen: () => nativeModule.restoreLockScreen(),
      addLowVolumeListener: () => () => undefined,
    },
  };
}

/** On iOS, AlarmKit rings until the app opens, and the app then plays the sound. */
export function createIosAlarmServices(clock: Clock): AlarmServices {
  const nativeModule = getIosNativeModule();
  const alarmScheduler = createAlarmScheduler(nativeModule, openSettings);
  return {
    alarmScheduler,
    alarmRinger: createInAppRinger({
      clock,
      player: createLoopPlayer(),
      pushBackup: alarmScheduler.pushBackup,
      stopOccurrences: (occurrenceIds) =>
        nativeModule.stopOccurrences(occurrenceIds),
      getAudioOutput: () => nativeModule.getAudioOutput(),
      isForeground: () => AppState.currentState === 'active',
    }),
  };
}
