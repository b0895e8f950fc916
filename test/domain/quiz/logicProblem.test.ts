import { createRange } from '../../../src/domain/arrays';
import { generateLogicProblem } from '../../../src/domain/quiz/logicProblem';
import { WORD_CATEGORIES } from '../../../src/domain/quiz/wordCategories';
import { assertProperty, seedArbitrary } from '../../support/assertProperty';
import {
  findCorrectChoices,
  isArithmeticSequence,
  isGeometricSequence,
  parseIntegers,
} from '../../support/solveProblem';

function sampleProblems(kind) {
  return createRange(4000).map((seed) => generateLogicProblem(kind, seed));
}

function createProblemArbitrary(kind) {
  return seedArbitrary.map((seed) => generateLogicProblem(kind, seed));
}

/** The tolerance is at least three standard deviations for 4,000 `indexes`. */
function expectUniformIndexes(indexes, indexCount) {
  for (const expectedIndex of createRange(indexCount)) {
    const count = indexes.filter((index) => index === expectedIndex).length;
    const deviation = Math.abs(count / indexes.length - 1 / indexCount);
    expect(deviation).toBeLessThan(0.025);
  }
}

describe.each([
  ['sequence', 4],
  ['oddOneOut', 4],
  ['trueFalse', 2],
])('generateLogicProblem of kind %s', (kind, choiceCount) => {
  const problems = sampleProblems(kind);
  const problemArbitrary = createProblemArbitrary(kind);

  it(`offers ${choiceCount} distinct choices`, () => {
    assertProperty(problemArbitrary, ({ choices }) => {
      expect(choices).toHaveLength(choiceCount);
      expect(new Set(choices).size).toBe(choiceCount);
    });
  });

  it('stores the only correct choice as the answer', () => {
    assertProperty(problemArbitrary, ({ prompt, choices, answer }) => {
      expect(findCorrectChoices(prompt, choices)).toEqual([answer]);
    });
  });

  it('puts the correct choice at a uniform index', () => {
    expectUniformIndexes(
      problems.map(({ choices, answer }) => choices.indexOf(answer)),
      choiceCount,
    );
  });

  it('has hundreds of distinct questions', () => {
    expect(new Set(problems.map(({ key }) => key)).size).toBeGreaterThan(500);
  });

  it('shows no zero or negative number', () => {
    const texts = problems.flatMap(({ prompt, choices }) => [
      prompt,
      ...choices,
    ]);

    expect(texts.filter((text) => /-\d|\b0/.test(text))).toEqual([]);
  });

  it('reproduces a question from its seed', () => {
    assertProperty(problemArbitrary, (problem) => {
      expect(generateLogicProblem(kind, problem.seed)).toEqual(problem);
    });
  });
});

describe('a sequence question', () => {
  const problems = sampleProblems('sequence');

  it('shows five terms', () => {
    assertProperty(createProblemArbitrary('sequence'), ({ prompt }) => {
      expect(prompt).toMatch(/^(\d+, ){5}\?$/);
    });
  });

  it('can be arithmetic or geometric', () => {
    const sequences = problems.map(({ prompt }) => parseIntegers(prompt));

    expect(sequences.some(isArithmeticSequence)).toBe(true);
    expect(sequences.some(isGeometricSequence)).toBe(true);
  });

  it('gives the answer a uniform rank among the choices', () => {
    const ranks = problems.map(
      ({ choices, answer }) =>
        choices.filter((choice) => Number(choice) < Number(answer)).length,
    );

    expectUniformIndexes(ranks, 4);
  });

  it('cannot be answered by memorizing the answers of earlier choices', () => {
    const memorizedAnswers = new Map(
      problems
        .slice(0, 3000)
        .map(({ choices, answer }) => [choices.join(), answer]),
    );
    const laterProblems = problems.slice(3000);

    const solved = laterProblems.filter(
      ({ choices, answer }) => memorizedAnswers.get(choices.join()) === answer,
    );

    expect(solved.length / laterProblems.length).toBeLessThan(0.3);
  });
});

describe('WORD_CATEGORIES', () => {
  const categories = Object.values(WORD_CATEGORIES);

  it('has at least 12 categories', () => {
    expect(categories.length).toBeGreaterThanOrEqual(12);
  });

  it('has at least 10 words in each category', () => {
    expect(categories.filter((words) => words.length < 10)).toEqual([]);
  });

  it('lists each word once', () => {
    const words = categories.flat();

    expect([...new Set(words)]).toEqual(words);
  });
});
