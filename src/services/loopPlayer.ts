import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';

import { SOUNDS } from '../config/sounds';
import type { SoundId } from '../domain/alarm/alarm';

export type LoopPlayer = {
  /** Starts the loop or resumes it after an interruption. Call `stop` before changing `soundId`. */
  play(soundId: SoundId, volume: number): Promise<void>;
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
      if (player.playing) return;
      await configureAudioMode();
      // `stop` may have been called during the await.
      player?.play();
    },

    stop() {
      player?.pause();
      player?.release();
      player = undefined;
    },
  };
}
