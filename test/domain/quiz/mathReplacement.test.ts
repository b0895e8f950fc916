import { DIFFICULTIES } from '../../../src/domain/alarm/mission';
import { generateMathProblem } from '../../../src/domain/quiz/mathProblem';
import {
  createQuizState,
  submitQuizAnswer,
} from '../../../src/domain/quiz/quizState';
import { assertProperty } from '../../support/assertProperty';
import { parseIntegers, solveProblem } from '../../support/solveProblem';
import {
  applySubmissions,
  createQuizArbitrary,
  MISSIONS,
  submitWrongAnswer,
} from './quizBuilders';

describe.each(DIFFICULTIES)('the replacement problem on %s', (difficulty) => {
  const quizArbitrary = createQuizArbitrary(MISSIONS[difficulty]);

  it('has a new seed', () => {
    assertProperty(quizArbitrary, (quiz) => {
      expect(submitWrongAnswer(quiz).problem.seed).not.toBe(quiz.problem.seed);
    });
  });

  it('shares no operand with the failed problem', () => {
    assertProperty(quizArbitrary, (quiz) => {
      const { prompt } = submitWrongAnswer(quiz).problem;

      for (const operand of parseIntegers(quiz.problem.prompt)) {
        expect(parseIntegers(prompt)).not.toContain(operand);
      }
    });
  });

  it("is not solved by the failed problem's answer", () => {
    // Two unrelated Hard problems have equal answers about once in 3,000 pairs.
    const answers = applySubmissions(
      createQuizState(MISSIONS[difficulty], 1),
      Array(10_000).fill(submitWrongAnswer),
    ).map(({ problem }) => solveProblem(problem));

    expect(
      answers.filter((answer, index) => answer === answers[index - 1]),
    ).toEqual([]);
  });

  it('is not solved by the submitted value', () => {
    assertProperty(quizArbitrary, (quiz) => {
      const upcomingAnswer = solveProblem(submitWrongAnswer(quiz).problem);

      const { problem } = submitQuizAnswer(quiz, upcomingAnswer);

      expect(solveProblem(problem)).not.toBe(upcomingAnswer);
    });
  });

  it('keeps the difficulty', () => {
    assertProperty(quizArbitrary, (quiz) => {
      const { problem } = submitWrongAnswer(quiz);

      expect(problem).toEqual(generateMathProblem(difficulty, problem.seed));
    });
  });

  it('is the same when the same answer is replayed', () => {
    assertProperty(quizArbitrary, (quiz) => {
      expect(submitWrongAnswer(quiz)).toEqual(submitWrongAnswer(quiz));
    });
  });
});

describe('the form of a replacement problem', () => {
  it('is that of the failed problem on hard', () => {
    const getForm = ({ problem }) => problem.prompt.replace(/\d+/g, 'n');

    assertProperty(createQuizArbitrary(MISSIONS.hard), (quiz) => {
      expect(getForm(submitWrongAnswer(quiz))).toBe(getForm(quiz));
    });
  });
});
