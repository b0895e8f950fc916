import type { Problem } from '../../../../domain/quiz/problem';
import {
  isQuizComplete,
  type QuizState,
} from '../../../../domain/quiz/quizState';
import { getSubmitDelayMs } from '../../../../domain/quiz/submitDelay';
import {
  FALLBACK_MISSION,
  type FallbackReason,
  type QuizProgress,
} from '../../../../domain/session/missionProgress';
import type { GradedAnswer } from '../../../../state/quizStore';

export const QUESTION_HEADINGS: Record<Problem['kind'], string | undefined> = {
  math: undefined,
  sequence: 'What comes next?',
  oddOneOut: 'Which is the odd one out?',
  trueFalse: 'True or false?',
};

export const FALLBACK_TITLES: Record<FallbackReason, string> = {
  cameraDenied: 'Camera access is off.',
  cameraError: 'The camera is unavailable.',
  noBody: 'We couldn’t see you.',
  repeatedRestore: 'The app closed during push-ups.',
  userRequest: 'No push-ups this time.',
  missionError: 'That mission stopped working.',
};

export const FALLBACK_DETAIL = `Solve ${FALLBACK_MISSION.count} hard problems instead.`;

export function formatSolvedCount({ solvedCount, mission }: QuizState): string {
  return `${solvedCount} of ${mission.count} solved`;
}

export function formatSolution({
  problem,
  answer,
  isCorrect,
}: GradedAnswer): string {
  const solution = isCorrect
    ? problem.answer
    : `${problem.answer}, not ${answer}`;
  switch (problem.kind) {
    case 'math':
      return `${problem.prompt} is ${solution}`;
    case 'sequence':
      return problem.prompt.replace('?', `then ${solution}`);
    case 'oddOneOut':
      return `The odd one out was ${solution}`;
    case 'trueFalse':
      return `${problem.prompt} is ${problem.answer.toLowerCase()}`;
  }
}

/** Screen readers skip or misread these symbols at their default verbosity. */
export function spellOperators(text: string): string {
  return text
    .replaceAll('×', 'times')
    .replaceAll('+', 'plus')
    .replaceAll('−', 'minus')
    .replaceAll('=', 'equals');
}

function formatQuestion({ kind, prompt }: Problem): string {
  return [QUESTION_HEADINGS[kind], `${prompt}.`].filter(Boolean).join(' ');
}

/** Returns what a screen reader says when the mission appears. */
export function formatIntroduction({
  quiz,
  fallbackReason,
}: QuizProgress): string {
  const question = spellOperators(formatQuestion(quiz.problem));
  return fallbackReason
    ? `${FALLBACK_TITLES[fallbackReason]} ${FALLBACK_DETAIL} ${question}`
    : question;
}

/** Returns what a screen reader says after `gradedAnswer` has led to `quiz`. */
export function formatAnnouncement(
  gradedAnswer: GradedAnswer,
  quiz: QuizState,
): string {
  if (isQuizComplete(quiz)) return 'Correct!';

  const question = formatQuestion(quiz.problem);
  const delaySec = getSubmitDelayMs(quiz.wrongAnswerCount) / 1000;
  const sentences = gradedAnswer.isCorrect
    ? ['Correct!', `${formatSolvedCount(quiz)}.`, question]
    : [
        `Not quite. ${formatSolution(gradedAnswer)}. Here’s a new one.`,
        question,
        delaySec > 0 && `You can answer in ${delaySec} seconds.`,
      ];
  return spellOperators(sentences.filter(Boolean).join(' '));
}
