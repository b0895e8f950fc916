import type { Mission } from '../alarm/mission';
import { getMazeSize, type MazeSize } from '../maze/generateMaze';
import { getExitCell, START_CELL } from '../maze/maze';
import {
  createQuizState,
  isQuizComplete,
  type QuizState,
} from '../quiz/quizState';

export const FALLBACK_MISSION = {
  type: 'math',
  difficulty: 'hard',
  count: 5,
} as const;

export const FALLBACK_REASONS = [
  'cameraDenied',
  'cameraError',
  'noBody',
  'repeatedRestore',
  'userRequest',
  'missionError',
] as const;
export type FallbackReason = (typeof FALLBACK_REASONS)[number];

export type QuizProgress = {
  kind: 'quiz';
  quiz: QuizState;
  /** Set when the quiz replaces the configured mission. */
  fallbackReason?: FallbackReason;
};

export type PushupProgress = {
  kind: 'pushups';
  targetCount: number;
  repCount: number;
  /** How often the app was launched into this mission. */
  restoreCount: number;
};

export type MazeProgress = {
  kind: 'maze';
  size: MazeSize;
  seed: number;
  cell: number;
};

/** The persisted state of the mission in progress. */
export type MissionProgress = QuizProgress | PushupProgress | MazeProgress;

export function createMissionProgress(
  mission: Mission,
  seed: number,
  recentProblemKeys: string[] = [],
): MissionProgress {
  const { type, count } = mission;
  switch (type) {
    case 'math':
    case 'logic':
      return {
        kind: 'quiz',
        quiz: createQuizState({ ...mission, type }, seed, recentProblemKeys),
      };
    case 'pushups':
      return {
        kind: 'pushups',
        targetCount: count,
        repCount: 0,
        restoreCount: 0,
      };
    case 'maze':
      return {
        kind: 'maze',
        size: getMazeSize(mission),
        seed,
        cell: START_CELL,
      };
  }
}

export function createFallbackProgress(
  fallbackReason: FallbackReason,
  seed: number,
  recentProblemKeys: string[] = [],
): QuizProgress {
  const quiz = createQuizState(FALLBACK_MISSION, seed, recentProblemKeys);
  return { kind: 'quiz', quiz, fallbackReason };
}

/** Returns the type and difficulty of what is running, which differ from the configured mission after a fallback. */
export function getRunningMission(
  progress: MissionProgress,
): Pick<Mission, 'type' | 'difficulty'> {
  return progress.kind === 'quiz'
    ? progress.quiz.mission
    : { type: progress.kind };
}

export function isMissionComplete(progress: MissionProgress): boolean {
  switch (progress.kind) {
    case 'quiz':
      return isQuizComplete(progress.quiz);
    case 'pushups':
      return progress.repCount >= progress.targetCount;
    case 'maze':
      return progress.cell === getExitCell(progress.size);
  }
}
