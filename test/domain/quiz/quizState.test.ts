import {
  createQuizState,
  isQuizComplete,
  submitQuizAnswer,
} from '../../../src/domain/quiz/quizState';
import { assertProperty } from '../../support/assertProperty';
import {
  applySubmissions,
  createQuizArbitrary,
  MISSIONS,
  submitCorrectAnswer,
  submitWrongAnswer,
} from './quizBuilders';

describe.each(Object.entries(MISSIONS))('the %s quiz', (_name, mission) => {
  const quizArbitrary = createQuizArbitrary(mission);

  it('starts with both counts at 0', () => {
    expect(createQuizState(mission, 1)).toMatchObject({
      solvedCount: 0,
      wrongAnswerCount: 0,
    });
  });

  it('increments only solvedCount after a correct answer', () => {
    assertProperty(quizArbitrary, (quiz) => {
      expect(submitCorrectAnswer(quiz)).toMatchObject({
        solvedCount: quiz.solvedCount + 1,
        wrongAnswerCount: quiz.wrongAnswerCount,
      });
    });
  });

  it('increments only wrongAnswerCount after a wrong answer', () => {
    assertProperty(quizArbitrary, (quiz) => {
      expect(submitWrongAnswer(quiz)).toMatchObject({
        solvedCount: quiz.solvedCount,
        wrongAnswerCount: quiz.wrongAnswerCount + 1,
      });
    });
  });

  it('is unchanged by a JSON round trip', () => {
    assertProperty(quizArbitrary, (quiz) => {
      expect(JSON.parse(JSON.stringify(quiz))).toStrictEqual(quiz);
    });
  });

  it('is not mutated by an answer', () => {
    const quiz = createQuizState(mission, 1);

    submitCorrectAnswer(quiz);
    submitWrongAnswer(quiz);

    expect(quiz).toEqual(createQuizState(mission, 1));
  });

  it('completes with the last correct answer', () => {
    const states = applySubmissions(
      createQuizState({ ...mission, count: 2 }, 1),
      [submitCorrectAnswer, submitWrongAnswer, submitCorrectAnswer],
    );

    expect(states.map(isQuizComplete)).toEqual([false, false, false, true]);
  });

  it('ignores an empty answer', () => {
    const quiz = createQuizState(mission, 1);

    expect(submitQuizAnswer(quiz, '')).toBe(quiz);
  });

  it('ignores answers once it is complete', () => {
    const quiz = submitCorrectAnswer(
      createQuizState({ ...mission, count: 1 }, 1),
    );

    expect(submitCorrectAnswer(quiz)).toBe(quiz);
    expect(submitWrongAnswer(quiz)).toBe(quiz);
  });
});
