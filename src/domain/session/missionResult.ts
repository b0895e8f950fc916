import { getRunningMission, type MissionProgress } from './missionProgress';
import type { MissionResult, OpenSession } from './session';

function countAttempts(progress: MissionProgress): number {
  switch (progress.kind) {
    case 'quiz':
      return progress.quiz.solvedCount + progress.quiz.wrongAnswerCount;
    case 'pushups':
      return progress.repCount;
    case 'maze':
      return 1;
  }
}

/** Returns the result of the session's current mission. */
export function createMissionResult(
  { id, currentMissionIndex, progress }: OpenSession,
  completedAt?: number,
): MissionResult {
  return {
    id: `${id}/${currentMissionIndex}`,
    morningId: id,
    type: getRunningMission(progress).type,
    attempts: countAttempts(progress),
    wrongAnswers: progress.kind === 'quiz' ? progress.quiz.wrongAnswerCount : 0,
    completedAt,
  };
}
