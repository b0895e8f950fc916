import { createRange, getItem } from '../arrays';
import { createRandom, type Random } from '../random';
import type { LogicKind, Problem } from './problem';
import { WORD_CATEGORIES } from './wordCategories';

const CHOICE_COUNT = 4;
const VISIBLE_TERM_COUNT = 5;

type Question = Omit<Problem, 'kind' | 'seed'>;

/** One sequence for each choice. They share a rule and differ in their first term. */
type SequenceFamily = (choiceIndex: number, termIndex: number) => number;

function drawArithmeticFamily(random: Random): SequenceFamily {
  const lowestFirstTerm = random.drawInteger(1, 60);
  const difference = random.drawInteger(4, 15);
  const choiceSpacing = Math.floor(difference / CHOICE_COUNT);
  return (choiceIndex, termIndex) =>
    lowestFirstTerm + choiceSpacing * choiceIndex + difference * termIndex;
}

function drawGeometricFamily(random: Random): SequenceFamily {
  const ratio = random.drawInteger(2, 3);
  const lowestFirstTerm = random.drawInteger(1, ratio === 2 ? 22 : 5);
  return (choiceIndex, termIndex) =>
    (lowestFirstTerm + choiceIndex) * ratio ** termIndex;
}

function drawSequenceQuestion(random: Random): Question {
  const getTerm = random.drawBoolean()
    ? drawArithmeticFamily(random)
    : drawGeometricFamily(random);
  const choices = createRange(CHOICE_COUNT).map((choiceIndex) =>
    String(getTerm(choiceIndex, VISIBLE_TERM_COUNT)),
  );

  // answerIndex is drawn after the choices, so they reveal nothing about it.
  const answerIndex = random.drawInteger(0, CHOICE_COUNT - 1);
  const terms = createRange(VISIBLE_TERM_COUNT).map((termIndex) =>
    getTerm(answerIndex, termIndex),
  );
  const prompt = `${terms.join(', ')}, ?`;
  return {
    prompt,
    choices,
    answer: getItem(choices, answerIndex),
    key: prompt,
  };
}

function drawOddOneOutQuestion(random: Random): Question {
  const categories = Object.values(WORD_CATEGORIES);
  const commonCategory = random.drawItem(categories);
  const answer = random.drawItem(
    categories.filter((category) => category !== commonCategory).flat(),
  );
  const commonWords = random
    .shuffleItems(commonCategory)
    .slice(0, CHOICE_COUNT - 1);
  const choices = random.shuffleItems([answer, ...commonWords]);
  const key = [...choices].sort().join(',');
  return { prompt: choices.join(', '), choices, answer, key };
}

function drawTrueFalseQuestion(random: Random): Question {
  const a = random.drawInteger(6, 19);
  const b = random.drawInteger(3, 9);
  const c = random.drawInteger(31, 79);
  const { expression, value } = random.drawItem([
    { expression: `${a} × ${b}`, value: a * b },
    { expression: `${c} + ${a}`, value: c + a },
    { expression: `${c} − ${a}`, value: c - a },
  ]);

  const isTrue = random.drawBoolean();
  // The offset is even, so parity does not reveal a false statement.
  const offset = isTrue ? 0 : random.drawItem([-10, -4, -2, 2, 4, 10]);
  const prompt = `${expression} = ${value + offset}`;
  return {
    prompt,
    choices: ['True', 'False'],
    answer: isTrue ? 'True' : 'False',
    key: prompt,
  };
}

const QUESTION_GENERATORS = {
  sequence: drawSequenceQuestion,
  oddOneOut: drawOddOneOutQuestion,
  trueFalse: drawTrueFalseQuestion,
};

export function generateLogicProblem(kind: LogicKind, seed: number): Problem {
  return { kind, seed, ...QUESTION_GENERATORS[kind](createRandom(seed)) };
}
