import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';

import { SOUNDS } from '../config/sounds';
import type { SoundId } from '../domain/alarm/alarm';

export type LoopPlayer = {
  /**
   * Starts the loop or resumes it after an interruption, and returns whether
   * playback is confirmed. Call `stop` before changing `soundId`.
   */
  play(soundId: SoundId, volume: number): Promise<boolean>;
  stop(): void;
};

export function configureAudioMode(): Promise<void> {
  // expo-audio resets each field that a call omits.
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

export function createLoopPlayer(): LoopPlayer {
  let player: AudioPlayer | undefined;

  return {
    async play(soundId, volume) {
      if (!player) {
        player = createAudioPlayer(SOUNDS[soundId].asset);
        player.loop = true;
      }
      player.volume = volume;
      if (player.playing) return true;
      await configureAudioMode();
      // `stop` may have been called during the await.
      player?.play();
      return false;
    },

    stop() {
      player?.pause();
      player?.release();
      player = undefined;
    },
  };
}
