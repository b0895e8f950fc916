import { createAudioPlayer } from 'expo-audio';

import { createLoopPlayer } from '../../src/services/loopPlayer';

function createPlayers({ playing = false } = {}) {
  const audioPlayer = {
    playing,
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(audioPlayer);
  return { audioPlayer, loopPlayer: createLoopPlayer() };
}

describe('createLoopPlayer', () => {
  it('loops the sound at the given volume', async () => {
    const { audioPlayer, loopPlayer } = createPlayers();

    await loopPlayer.play('bells', 0.5);

    expect(audioPlayer).toMatchObject({ loop: true, volume: 0.5 });
    expect(audioPlayer.play).toHaveBeenCalledTimes(1);
  });

  it.each([true, false])(
    'confirms playback only if the native player does: %s',
    async (playing) => {
      const { loopPlayer } = createPlayers({ playing });

      expect(await loopPlayer.play('bells', 1)).toBe(playing);
    },
  );

  it('does not start a player that was stopped during setup', async () => {
    const { audioPlayer, loopPlayer } = createPlayers();

    const playback = loopPlayer.play('bells', 1);
    loopPlayer.stop();
    await playback;

    expect(audioPlayer.play).not.toHaveBeenCalled();
  });
});
