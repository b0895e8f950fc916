import type { Difficulty } from '../alarm/mission';
import { createRandom, type Random } from '../random';
import type { Problem } from './problem';

const MIN_ANSWER = 3;

type Expression = { prompt: string; value: number };

function drawEasyExpression(random: Random): Expression {
  const a = random.drawInteger(3, 19);
  const b = random.drawInteger(3, 19);
  return random.drawBoolean()
    ? { prompt: `${a} + ${b}`, value: a + b }
    : { prompt: `${a} − ${b}`, value: a - b };
}

function drawMidExpression(random: Random): Expression {
  const a = random.drawInteger(3, 9);
  const b = random.drawInteger(12, 49);
  const c = random.drawInteger(12, 49);
  return random.drawBoolean()
    ? { prompt: `${a} × ${b} + ${c}`, value: a * b + c }
    : { prompt: `${a} × ${b} − ${c}`, value: a * b - c };
}

function drawHardExpression(random: Random): Expression {
  const a = random.drawInteger(12, 99);
  const b = random.drawInteger(12, 99);
  const c = random.drawInteger(12, 99);
  return random.drawBoolean()
    ? { prompt: `(${a} × ${b}) + ${c}`, value: a * b + c }
    : { prompt: `${a} × ${b}`, value: a * b };
}

const EXPRESSION_GENERATORS = {
  easy: drawEasyExpression,
  mid: drawMidExpression,
  hard: drawHardExpression,
};

function parseOperands(prompt: string): number[] {
  return (prompt.match(/\d+/g) ?? []).map(Number);
}

function isNontrivial({ prompt, value }: Expression): boolean {
  const operands = parseOperands(prompt);
  return (
    value >= MIN_ANSWER &&
    new Set(operands).size === operands.length &&
    operands.every((operand) => operand % 10 !== 0)
  );
}

export function generateMathProblem(
  difficulty: Difficulty,
  seed: number,
): Problem {
  const random = createRandom(seed);
  // The operator is redrawn with the operands. A fixed 50% share of
  // subtractions would make 3, 4 and 5 good guesses.
  let expression: Expression;
  do {
    expression = EXPRESSION_GENERATORS[difficulty](random);
  } while (!isNontrivial(expression));

  const { prompt, value } = expression;
  const key = parseOperands(prompt)
    .sort((a, b) => a - b)
    .join(',');
  return { kind: 'math', prompt, answer: String(value), seed, key };
}

/** Whether `candidate` may follow `failed`, which was answered with `submittedAnswer`. */
export function isValidMathReplacement(
  candidate: Problem,
  failed: Problem,
  submittedAnswer: string,
): boolean {
  const operands = parseOperands(candidate.prompt);
  const failedOperands = parseOperands(failed.prompt);

  // A deliberate wrong answer must not select the easier Hard form.
  const hasSameForm = operands.length === failedOperands.length;
  // The user must see at a glance that the problem changed.
  const sharesOperand = operands.some((value) =>
    failedOperands.includes(value),
  );
  // Neither the revealed solution nor the submitted value may succeed.
  const hasKnownAnswer =
    candidate.answer === failed.answer ||
    Number(candidate.answer) === Number(submittedAnswer);

  return hasSameForm && !sharesOperand && !hasKnownAnswer;
}
