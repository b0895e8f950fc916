import * as fc from 'fast-check';

import { LOGIC_KINDS } from '../../../src/domain/quiz/problem';
import { createQuizState } from '../../../src/domain/quiz/quizState';
import { assertProperty, seedArbitrary } from '../../support/assertProperty';
import {
  applySubmissions,
  createQuizArbitrary,
  MISSIONS,
  submitCorrectAnswer,
  submitWrongAnswer,
} from './quizBuilders';

describe('the questions of a logic quiz', () => {
  it('include all three kinds in a mission of three, whatever the wrong answers', () => {
    const wrongCountsArbitrary = fc.tuple(fc.nat(2), fc.nat(2), fc.nat(2));

    assertProperty(seedArbitrary, wrongCountsArbitrary, (seed, wrongCounts) => {
      const states = applySubmissions(
        createQuizState({ type: 'logic', count: 3 }, seed),
        wrongCounts.flatMap((wrongCount) => [
          ...Array(wrongCount).fill(submitWrongAnswer),
          submitCorrectAnswer,
        ]),
      );

      expect(new Set(states.map(({ problem }) => problem.kind))).toEqual(
        new Set(LOGIC_KINDS),
      );
    });
  });

  it('have four choices after a wrong answer', () => {
    assertProperty(createQuizArbitrary(MISSIONS.logic), (quiz) => {
      expect(submitWrongAnswer(quiz).problem.choices).toHaveLength(4);
    });
  });
});
