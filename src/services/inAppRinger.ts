import {
  BACKUP_PUSH_INTERVAL_MS,
  getRampVolume,
} from '../domain/session/timing';
import { createTaskQueue } from '../utils/taskQueue';
import type { AlarmRinger, RingRequest } from './alarmRinger';
import type { AlarmScheduler } from './alarmScheduler';
import type { CancelTimer, Clock } from './clock';
import type { LoopPlayer } from './loopPlayer';

const UPDATE_INTERVAL_MS = 1000;
const MIN_AUDIBLE_VOLUME = 0.3;

type Dependencies = {
  clock: Clock;
  player: LoopPlayer;
  pushBackup: AlarmScheduler['pushBackup'];
  stopOccurrences(occurrenceIds: string[]): Promise<void>;
  getAudioOutput(): Promise<{ volume: number; isSpeaker: boolean }>;
  isForeground(): boolean;
};

/**
 * Plays the sound inside the app. The user can mute that sound, so the backup
 * alarm is postponed only while it is audible.
 */
export function createInAppRinger({
  clock,
  player,
  pushBackup,
  stopOccurrences,
  getAudioOutput,
  isForeground,
}: Dependencies): AlarmRinger {
  const lowVolumeListeners = new Set<(isVolumeLow: boolean) => void>();
  // Native calls are unordered, and a late periodic push would shorten a snooze.
  const enqueuePush = createTaskQueue();
  let activeRequest: RingRequest | undefined;
  let cancelUpdateTimer: CancelTimer | undefined;
  let nextPushUptimeMs = 0;

  async function updateSoundAndBackup(request: RingRequest): Promise<void> {
    const { sessionId, soundId, volumeRamp, rangAt } = request;
    const volume = volumeRamp ? getRampVolume(clock.getNow() - rangAt) : 1;
    // iOS refuses the audio session in the background and during a system alert.
    const isPlaying = await player.play(soundId, volume).catch(() => false);
    const output = await getAudioOutput();
    if (request !== activeRequest) return;

    const isVolumeLow = output.volume < MIN_AUDIBLE_VOLUME;
    lowVolumeListeners.forEach((listener) => listener(isVolumeLow));

    const isAudible =
      isPlaying && isForeground() && output.isSpeaker && !isVolumeLow;
    if (!isAudible || clock.getUptimeMs() < nextPushUptimeMs) return;
    nextPushUptimeMs = clock.getUptimeMs() + BACKUP_PUSH_INTERVAL_MS;
    try {
      await enqueuePush(() => pushBackup(sessionId));
    } catch (error) {
      nextPushUptimeMs = 0;
      throw error;
    }
  }

  function runUpdateLoop(request: RingRequest): Promise<void> {
    cancelUpdateTimer = clock.startTimer(UPDATE_INTERVAL_MS, () => {
      // The next update retries after a failure, and the backup alarm rings if none succeeds.
      runUpdateLoop(request).catch(() => undefined);
    });
    return updateSoundAndBackup(request);
  }

  function stopSound(): void {
    activeRequest = undefined;
    cancelUpdateTimer?.();
    player.stop();
  }

  return {
    async startRinging(request) {
      if (activeRequest?.sessionId === request.sessionId) return;
      stopSound();
      activeRequest = request;
      nextPushUptimeMs = 0;
      await runUpdateLoop(request);
    },

    async snoozeRinging(sessionId, durationMs) {
      stopSound();
      await enqueuePush(() => pushBackup(sessionId, durationMs));
    },

    async stopRinging(occurrenceIds) {
      if (activeRequest && occurrenceIds.includes(activeRequest.sessionId)) {
        stopSound();
      }
      await stopOccurrences(occurrenceIds);
    },

    restoreLockScreen: () => Promise.resolve(),

    addLowVolumeListener(listener) {
      lowVolumeListeners.add(listener);
      return () => lowVolumeListeners.delete(listener);
    },
  };
}
