import type { SoundId } from '../domain/alarm/alarm';

export type RingRequest = {
  sessionId: string;
  soundId: SoundId;
  volumeRamp: boolean;
  /** The start of the volume ramp, so that a restart does not lower the volume. */
  rangAt: number;
  /** Android only. False during missions, where vibration would mask haptics and move a phone that stands on the floor. */
  shouldVibrate: boolean;
};

/** Owns the sound and the backup alarm of the active session. */
export type AlarmRinger = {
  /** Starts the sound, or continues it if it is playing. Ends a snooze. */
  startRinging(request: RingRequest): Promise<void>;

  /** Silences the sound for `durationMs` and moves the backup alarm to the end of that time. */
  snoozeRinging(sessionId: string, durationMs: number): Promise<void>;

  /**
   * Marks the occurrences as stopped and stops their sound. Cancels the backup
   * alarm unless another occurrence is live.
   */
  stopRinging(occurrenceIds: string[]): Promise<void>;

  /**
   * On Android, the app stays over the lock screen after `stopRinging`, so that
   * the completion screen is visible. This call, or leaving the app, ends that.
   * It has no effect while an occurrence is live.
   */
  restoreLockScreen(): Promise<void>;

  /**
   * Reports whether the user must raise the volume for the sound to be heard,
   * and returns the function that removes `listener`.
   */
  addLowVolumeListener(listener: (isVolumeLow: boolean) => void): () => void;
};
