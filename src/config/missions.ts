import type { Difficulty, MissionType } from '../domain/alarm/mission';

export const MISSION_NAMES: Record<MissionType, string> = {
  math: 'Math',
  logic: 'Logic',
  pushups: 'Push-ups',
  maze: 'Maze',
};

export const MISSION_ICONS = {
  math: 'calculator',
  logic: 'bulb',
  pushups: 'barbell',
  maze: 'map',
} as const satisfies Record<MissionType, string>;

export const DIFFICULTY_NAMES: Record<Difficulty, string> = {
  easy: 'Easy',
  mid: 'Mid',
  hard: 'Hard',
};
