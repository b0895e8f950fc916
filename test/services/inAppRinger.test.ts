import { createInAppRinger } from '../../src/services/inAppRinger';
import { systemClock } from '../../src/services/systemClock';
import { ALARM_TIME } from '../support/builders';
import { createFakeLoopPlayer } from '../support/fakeLoopPlayer';

const REQUEST = {
  sessionId: 'session-1',
  soundId: 'bells',
  volumeRamp: true,
  rangAt: ALARM_TIME,
  shouldVibrate: true,
};

function createRinger() {
  jest.useFakeTimers({ now: ALARM_TIME });
  const dependencies = {
    clock: systemClock,
    player: createFakeLoopPlayer(),
    pushBackup: jest.fn(async () => {}),
    stopOccurrences: jest.fn(async () => {}),
    getAudioOutput: jest.fn(async () => ({ volume: 0.3, isSpeaker: true })),
    isForeground: jest.fn(() => true),
  };
  return { ...dependencies, ringer: createInAppRinger(dependencies) };
}

async function startRinger(overrides = {}) {
  const context = createRinger();
  await context.ringer.startRinging({ ...REQUEST, ...overrides });
  context.pushBackup.mockClear();
  return context;
}

describe('the sound', () => {
  it.each([
    [0, 0.3],
    [15_000, 0.65],
    [30_000, 1],
  ])('ramps after %d ms to volume %d', async (elapsedMs, volume) => {
    const { player } = await startRinger();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(player.volume).toBeCloseTo(volume);
  });

  it('does not restart the ramp of an alarm that rang earlier', async () => {
    const { player } = await startRinger({ rangAt: ALARM_TIME - 60_000 });

    expect(player.volume).toBe(1);
  });

  it('is not restarted by a repeated request', async () => {
    const { ringer, player } = await startRinger();
    jest.spyOn(player, 'stop');

    await ringer.startRinging(REQUEST);

    expect(player.stop).not.toHaveBeenCalled();
  });

  it('resumes within a second of an interruption', async () => {
    const { player } = await startRinger();
    player.stop();

    await jest.advanceTimersByTimeAsync(1000);

    expect(player.isPlaying).toBe(true);
  });

  it('plays although the audio output cannot be read', async () => {
    const { ringer, player, getAudioOutput } = createRinger();
    getAudioOutput.mockRejectedValue(new Error('No audio session'));

    await expect(ringer.startRinging(REQUEST)).rejects.toThrow();

    expect(player.isPlaying).toBe(true);
  });

  it('stays off if it is stopped while it starts', async () => {
    const { ringer, player } = createRinger();

    await Promise.all([
      ringer.startRinging(REQUEST),
      ringer.stopRinging(['session-1']),
    ]);
    await jest.advanceTimersByTimeAsync(5000);

    expect(player.isPlaying).toBe(false);
  });

  it('stops although the native call fails', async () => {
    const { ringer, player, stopOccurrences } = await startRinger();
    stopOccurrences.mockRejectedValue(new Error('State file is unreadable'));

    await expect(ringer.stopRinging(['session-1'])).rejects.toThrow();

    expect(player.isPlaying).toBe(false);
  });

  it('continues when another session is stopped', async () => {
    const { ringer, player, stopOccurrences } = await startRinger();

    await ringer.stopRinging(['session-0']);

    expect(stopOccurrences).toHaveBeenCalledWith(['session-0']);
    expect(player.isPlaying).toBe(true);
  });
});

describe('the backup alarm', () => {
  it('is pushed when ringing starts', async () => {
    const { ringer, pushBackup } = createRinger();

    await ringer.startRinging(REQUEST);

    expect(pushBackup.mock.calls).toEqual([['session-1']]);
  });

  it('is pushed every 20 s', async () => {
    const { pushBackup } = await startRinger();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(pushBackup).toHaveBeenCalledTimes(3);
  });

  it('is pushed again a second after a failed push', async () => {
    const { pushBackup } = await startRinger();
    pushBackup.mockRejectedValueOnce(new Error('Alarm limit reached'));

    await jest.advanceTimersByTimeAsync(21_000);

    expect(pushBackup).toHaveBeenCalledTimes(2);
  });

  it('is not pushed in the background', async () => {
    const { pushBackup, isForeground } = await startRinger();
    isForeground.mockReturnValue(false);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(pushBackup).not.toHaveBeenCalled();
  });

  it.each([
    { volume: 0.29, isSpeaker: true },
    { volume: 1, isSpeaker: false },
  ])('is not pushed with the audio output %j', async (output) => {
    const { pushBackup, getAudioOutput } = await startRinger();
    getAudioOutput.mockResolvedValue(output);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(pushBackup).not.toHaveBeenCalled();
  });

  it('is not pushed while playback is stalled', async () => {
    const { pushBackup, player } = await startRinger();
    jest.spyOn(player, 'play').mockResolvedValue(false);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(pushBackup).not.toHaveBeenCalled();
  });

  it('is not pushed while playback fails', async () => {
    const { pushBackup, player } = await startRinger();
    jest.spyOn(player, 'play').mockRejectedValue(new Error('No audio session'));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(pushBackup).not.toHaveBeenCalled();
  });
});

describe('a snooze', () => {
  it('keeps the sound off', async () => {
    const { ringer, player } = await startRinger();

    await ringer.snoozeRinging('session-1', 60_000);
    await jest.advanceTimersByTimeAsync(59_000);

    expect(player.isPlaying).toBe(false);
  });

  it('pushes the backup once, to its end', async () => {
    const { ringer, pushBackup } = await startRinger();

    await ringer.snoozeRinging('session-1', 60_000);
    await jest.advanceTimersByTimeAsync(59_000);

    expect(pushBackup.mock.calls).toEqual([['session-1', 60_000]]);
  });

  it('waits for a periodic push that is in progress', async () => {
    const { ringer, pushBackup } = await startRinger();
    pushBackup.mockReturnValueOnce(new Promise(() => {}));
    await jest.advanceTimersByTimeAsync(20_000);

    void ringer.snoozeRinging('session-1', 60_000);
    await jest.advanceTimersByTimeAsync(1000);

    expect(pushBackup.mock.calls).toEqual([['session-1']]);
  });

  it('ends when ringing starts again', async () => {
    const { ringer, player } = await startRinger();
    await ringer.snoozeRinging('session-1', 60_000);

    await ringer.startRinging(REQUEST);

    expect(player.isPlaying).toBe(true);
  });
});

it('reports the volume to a listener until it is removed', async () => {
  const { ringer, getAudioOutput } = await startRinger();
  const listener = jest.fn();
  const removeListener = ringer.addLowVolumeListener(listener);
  getAudioOutput.mockResolvedValueOnce({ volume: 0.29, isSpeaker: true });

  await jest.advanceTimersByTimeAsync(2000);
  removeListener();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
