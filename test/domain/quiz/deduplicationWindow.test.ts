import { createRange } from '../../../src/domain/arrays';
import { createQuizState } from '../../../src/domain/quiz/quizState';
import { assertProperty, seedArbitrary } from '../../support/assertProperty';
import { parseIntegers } from '../../support/solveProblem';
import {
  applySubmissions,
  MISSIONS,
  submitCorrectAnswer,
  submitWrongAnswer,
} from './quizBuilders';

const WINDOW_SIZE = 30;

/** Ignores the order of operands and of words, and does not use `problem.key`. */
function getContent({ problem: { kind, prompt, choices } }) {
  if (kind === 'math') return parseIntegers(prompt).sort().join();
  return kind === 'oddOneOut' ? [...choices].sort().join() : prompt;
}

function findRepeats(states) {
  const contents = states.map(getContent);
  return contents.filter((content, index) =>
    contents.slice(0, index).slice(-WINDOW_SIZE).includes(content),
  );
}

function applyWrongAnswers(quiz, count) {
  return applySubmissions(quiz, Array(count).fill(submitWrongAnswer));
}

describe.each(Object.entries(MISSIONS))(
  'the deduplication window of the %s quiz',
  (_name, mission) => {
    it('prevents a repeat after correct answers', () => {
      assertProperty(seedArbitrary, (seed) => {
        const states = applySubmissions(
          createQuizState(mission, seed),
          Array(mission.count - 1).fill(submitCorrectAnswer),
        );

        expect(findRepeats(states)).toEqual([]);
      });
    });

    it('prevents a repeat of the last 30 problems after wrong answers', () => {
      const repeats = createRange(10).flatMap((seed) =>
        findRepeats(applyWrongAnswers(createQuizState(mission, seed), 300)),
      );

      expect(repeats).toEqual([]);
    });

    it('prevents a repeat in the next mission, even from the same seed', () => {
      assertProperty(seedArbitrary, (seed) => {
        const first = applyWrongAnswers(createQuizState(mission, seed), 5);
        const second = applyWrongAnswers(
          createQuizState(mission, seed, first.at(-1).recentProblemKeys),
          5,
        );

        expect(findRepeats([...first, ...second])).toEqual([]);
      });
    });

    it('holds at most 30 keys', () => {
      const quiz = applyWrongAnswers(createQuizState(mission, 1), 50).at(-1);

      expect(quiz.recentProblemKeys).toHaveLength(WINDOW_SIZE);
    });
  },
);
