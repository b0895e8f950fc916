/** A `LoopPlayer` that records what it would play. */
export function createFakeLoopPlayer() {
  return {
    isPlaying: false,
    soundId: undefined,
    volume: undefined,
    async play(soundId, volume) {
      Object.assign(this, { isPlaying: true, soundId, volume });
      return true;
    },
    stop() {
      this.isPlaying = false;
    },
  };
}
