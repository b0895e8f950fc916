export const DIFFICULTIES = ['easy', 'mid', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** The mission types that a user can attach to an alarm. */
export const OPTIONAL_MISSION_TYPES = ['math', 'logic', 'pushups'] as const;
export type OptionalMissionType = (typeof OPTIONAL_MISSION_TYPES)[number];

export const MISSION_TYPES = [...OPTIONAL_MISSION_TYPES, 'maze'] as const;
export type MissionType = (typeof MISSION_TYPES)[number];

export type Mission = {
  type: MissionType;
  /** Set for math and for the maze, where it selects the size. */
  difficulty?: Difficulty;
  count: number;
};

export type OptionalMission = Mission & { type: OptionalMissionType };

export type MissionConfig = OptionalMission & {
  id: string;
  alarmId: string;
  order: number;
};

export const MAX_MISSIONS_PER_ALARM = 5;

export const COUNT_RANGES = {
  math: { min: 1, max: 10, initial: 3 },
  logic: { min: 1, max: 10, initial: 3 },
  pushups: { min: 5, max: 50, initial: 10 },
} as const;

export function createDefaultMission(
  type: OptionalMissionType,
  mathDifficulty: Difficulty,
): OptionalMission {
  const count = COUNT_RANGES[type].initial;
  return type === 'math'
    ? { type, count, difficulty: mathDifficulty }
    : { type, count };
}

/** Returns the maze that follows `missions`. It is hard if any of them is. */
export function createMazeMission(missions: Mission[]): Mission {
  const isHard = missions.some(({ difficulty }) => difficulty === 'hard');
  return { type: 'maze', difficulty: isHard ? 'hard' : 'easy', count: 1 };
}

export function appendMazeMission(missions: Mission[]): Mission[] {
  return [
    ...missions.map(({ type, difficulty, count }) => ({
      type,
      difficulty,
      count,
    })),
    createMazeMission(missions),
  ];
}
