import { createRange } from '../../../src/domain/arrays';
import { generateMathProblem } from '../../../src/domain/quiz/mathProblem';
import { assertProperty, seedArbitrary } from '../../support/assertProperty';
import { evaluateExpression, parseIntegers } from '../../support/solveProblem';

function samplePrompts(difficulty) {
  return createRange(5000).map(
    (seed) => generateMathProblem(difficulty, seed).prompt,
  );
}

describe.each([
  {
    difficulty: 'easy',
    forms: ['n + n', 'n − n'],
    ranges: ['3–19', '3–19'],
  },
  {
    difficulty: 'mid',
    forms: ['n × n + n', 'n × n − n'],
    ranges: ['3–9', '12–49', '12–49'],
  },
  {
    difficulty: 'hard',
    forms: ['(n × n) + n', 'n × n'],
    ranges: ['12–99', '12–99', '12–99'],
  },
])('generateMathProblem on $difficulty', ({ difficulty, forms, ranges }) => {
  const prompts = samplePrompts(difficulty);
  const problemArbitrary = seedArbitrary.map((seed) =>
    generateMathProblem(difficulty, seed),
  );

  it(`uses the forms ${forms.join(' and ')}`, () => {
    const actualForms = prompts.map((prompt) => prompt.replace(/\d+/g, 'n'));

    expect(new Set(actualForms)).toEqual(new Set(forms));
  });

  it.each([...ranges.entries()])('draws operand %i from %s', (index, range) => {
    const operands = prompts.flatMap(
      (prompt) => parseIntegers(prompt)[index] ?? [],
    );

    expect(`${Math.min(...operands)}–${Math.max(...operands)}`).toBe(range);
  });

  it('stores the value of the displayed prompt as the answer', () => {
    assertProperty(problemArbitrary, ({ prompt, answer }) => {
      expect(answer).toBe(String(evaluateExpression(prompt)));
    });
  });

  it('uses distinct operands', () => {
    assertProperty(problemArbitrary, ({ prompt }) => {
      const operands = parseIntegers(prompt);

      expect([...new Set(operands)]).toEqual(operands);
    });
  });

  it('uses no multiple of 10', () => {
    assertProperty(problemArbitrary, ({ prompt }) => {
      expect(prompt).not.toMatch(/0\b/);
    });
  });

  it('has an answer of at least 3', () => {
    const answers = prompts.map(evaluateExpression);

    expect(Math.min(...answers)).toBeGreaterThanOrEqual(3);
  });

  it('reproduces a problem from its seed', () => {
    assertProperty(problemArbitrary, (problem) => {
      expect(generateMathProblem(difficulty, problem.seed)).toEqual(problem);
    });
  });
});

describe('the easy answer distribution', () => {
  it('has no value that solves more than 5% of problems', () => {
    const answers = samplePrompts('easy').map(evaluateExpression);
    const counts = [...new Set(answers)].map(
      (value) => answers.filter((answer) => answer === value).length,
    );

    expect(Math.max(...counts) / answers.length).toBeLessThan(0.05);
  });
});
