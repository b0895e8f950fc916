import type { SoundId } from './alarm/alarm';
import type { Difficulty } from './alarm/mission';

export type Settings = {
  defaultDifficulty: Difficulty;
  defaultSoundId: SoundId;
  volumeRamp: boolean;
  permissionsPrompted: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  defaultDifficulty: 'mid',
  defaultSoundId: 'sunrise',
  volumeRamp: true,
  permissionsPrompted: false,
};
