import type { Difficulty } from '../alarm/mission';
import { getItem } from '../arrays';
import { advanceSeed, createRandom } from '../random';
import { generateLogicProblem } from './logicProblem';
import { generateMathProblem, isValidMathReplacement } from './mathProblem';
import { LOGIC_KINDS, type LogicKind, type Problem } from './problem';

const DEDUPLICATION_WINDOW_SIZE = 30;
const FOUR_CHOICE_KINDS = ['sequence', 'oddOneOut'] as const;

type QuizMission = {
  type: 'math' | 'logic';
  difficulty?: Difficulty;
  count: number;
};

/** The state of a math or logic mission. It is JSON-serializable and determines every later problem. */
export type QuizState = {
  mission: QuizMission;
  seed: number;
  problem: Problem;
  solvedCount: number;
  wrongAnswerCount: number;
  /** The keys of the session's latest problems, ending with that of `problem`. */
  recentProblemKeys: string[];
};

type QuizContext = Omit<QuizState, 'problem'>;

/** Advances `previousSeed` until `generateCandidate` returns a problem outside the deduplication window. */
function drawProblem(
  quiz: QuizContext,
  previousSeed: number,
  generateCandidate: (seed: number) => Problem,
  isAccepted: (candidate: Problem) => boolean = () => true,
): QuizState {
  let seed = previousSeed;
  let problem: Problem;
  do {
    seed = advanceSeed(seed);
    problem = generateCandidate(seed);
  } while (
    quiz.recentProblemKeys.includes(problem.key) ||
    !isAccepted(problem)
  );

  const recentProblemKeys = [...quiz.recentProblemKeys, problem.key].slice(
    -DEDUPLICATION_WINDOW_SIZE,
  );
  return { ...quiz, problem, recentProblemKeys };
}

function generateProblem(quiz: QuizContext, seed: number): Problem {
  const { type, difficulty = 'easy' } = quiz.mission;
  if (type === 'math') return generateMathProblem(difficulty, seed);

  // The kinds rotate, so any three consecutive questions include each of them.
  const kinds = createRandom(quiz.seed).shuffleItems(LOGIC_KINDS);
  return generateLogicProblem(
    getItem(kinds, quiz.solvedCount % kinds.length),
    seed,
  );
}

function drawNextProblem(quiz: QuizContext, previousSeed: number): QuizState {
  return drawProblem(quiz, previousSeed, (seed) => generateProblem(quiz, seed));
}

/** A replacement has four choices, so that guessing cannot select true/false questions. */
function getReplacementKind(failed: Problem): LogicKind {
  return (
    FOUR_CHOICE_KINDS.find((kind) => kind === failed.kind) ??
    createRandom(failed.seed).drawItem(FOUR_CHOICE_KINDS)
  );
}

function replaceProblem(quiz: QuizState, submittedAnswer: string): QuizState {
  const failed = quiz.problem;
  if (quiz.mission.type === 'logic') {
    const kind = getReplacementKind(failed);
    return drawProblem(quiz, failed.seed, (seed) =>
      generateLogicProblem(kind, seed),
    );
  }
  return drawProblem(
    quiz,
    failed.seed,
    (seed) => generateProblem(quiz, seed),
    (candidate) => isValidMathReplacement(candidate, failed, submittedAnswer),
  );
}

export function createQuizState(
  { type, difficulty, count }: QuizMission,
  seed: number,
  recentProblemKeys: string[] = [],
): QuizState {
  const mission = difficulty ? { type, difficulty, count } : { type, count };
  return drawNextProblem(
    { mission, seed, solvedCount: 0, wrongAnswerCount: 0, recentProblemKeys },
    seed,
  );
}

export function isQuizComplete(quiz: QuizState): boolean {
  return quiz.solvedCount >= quiz.mission.count;
}

/** Grades `answer`. Returns `quiz` itself if `answer` is empty or the quiz is complete. */
export function submitQuizAnswer(quiz: QuizState, answer: string): QuizState {
  if (answer === '' || isQuizComplete(quiz)) return quiz;

  if (answer !== quiz.problem.answer) {
    const wrongAnswerCount = quiz.wrongAnswerCount + 1;
    return replaceProblem({ ...quiz, wrongAnswerCount }, answer);
  }
  const solved = { ...quiz, solvedCount: quiz.solvedCount + 1 };
  return isQuizComplete(solved)
    ? solved
    : drawNextProblem(solved, quiz.problem.seed);
}
