import * as fc from 'fast-check';

import {
  createQuizState,
  submitQuizAnswer,
} from '../../../src/domain/quiz/quizState';
import { seedArbitrary } from '../../support/assertProperty';
import { solveProblem } from '../../support/solveProblem';

export const MISSIONS = {
  easy: { type: 'math', difficulty: 'easy', count: 10 },
  mid: { type: 'math', difficulty: 'mid', count: 10 },
  hard: { type: 'math', difficulty: 'hard', count: 10 },
  logic: { type: 'logic', count: 10 },
};

export function submitCorrectAnswer(quiz) {
  return submitQuizAnswer(quiz, solveProblem(quiz.problem));
}

export function submitWrongAnswer(quiz) {
  const { choices = ['0'] } = quiz.problem;
  const correctAnswer = solveProblem(quiz.problem);
  return submitQuizAnswer(
    quiz,
    choices.find((choice) => choice !== correctAnswer),
  );
}

/** Returns `quiz` and its state after each function in `submissions`. */
export function applySubmissions(quiz, submissions) {
  const states = [quiz];
  for (const submit of submissions) states.push(submit(states.at(-1)));
  return states;
}

/** An incomplete quiz after any mix of correct and wrong answers. */
export function createQuizArbitrary(mission) {
  const submissionsArbitrary = fc.array(
    fc.constantFrom(submitCorrectAnswer, submitWrongAnswer),
    { maxLength: mission.count - 1 },
  );
  return fc
    .tuple(seedArbitrary, submissionsArbitrary)
    .map(([seed, submissions]) =>
      applySubmissions(createQuizState(mission, seed), submissions).at(-1),
    );
}
