import { DIFFICULTY_NAMES, MISSION_NAMES } from '../config/missions';
import type { Mission } from '../domain/alarm/mission';
import { getMazeSize } from '../domain/maze/generateMaze';
import type { MissionResult } from '../domain/session/session';
import { formatCount } from './formatCount';

/** Returns `Math · Mid` or `Logic`. */
export function formatMissionTitle({
  type,
  difficulty,
}: Pick<Mission, 'type' | 'difficulty'>): string {
  const name = MISSION_NAMES[type];
  return difficulty ? `${name} · ${DIFFICULTY_NAMES[difficulty]}` : name;
}

export function formatMissionDetail(mission: Mission): string {
  const { type, difficulty = 'easy', count } = mission;
  switch (type) {
    case 'math':
      return `${DIFFICULTY_NAMES[difficulty]} · ${formatCount(count, 'problem')}`;
    case 'logic':
      return formatCount(count, 'question');
    case 'pushups':
      return formatCount(count, 'rep');
    case 'maze':
      return `${getMazeSize(mission)} × ${getMazeSize(mission)}`;
  }
}

export function formatResultDetail(
  { type, attempts, wrongAnswers }: MissionResult,
  mission: Mission,
): string {
  if (type !== 'math' && type !== 'logic') return formatMissionDetail(mission);
  const solved = `${attempts - wrongAnswers} solved`;
  return wrongAnswers > 0
    ? `${solved} · ${formatCount(wrongAnswers, 'wrong answer')}`
    : solved;
}
