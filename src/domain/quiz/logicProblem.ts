import { createRange } from '../arrays';
import { createRandom, type Random } from '../random';
import type { LogicKind, Problem } from './problem';
import { WORD_CATEGORIES } from './wordCategories';

const CHOICE_COUNT = 4;
const VISIBLE_TERM_COUNT = 5;

type Question = Omit<Problem, 'kind' | 'seed'>;
type Sequence = { getTerm: (index: number) => number; choiceSpacing: number };

function drawArithmeticSequence(random: Random): Sequence {
  const firstTerm = random.drawInteger(1, 60);
  const difference = random.drawInteger(4, 15);
  return {
    getTerm: (index) => firstTerm + difference * index,
    choiceSpacing: Math.floor(difference / CHOICE_COUNT),
  };
}

function drawGeometricSequence(random: Random): Sequence {
  const ratio = random.drawInteger(2, 3);
  const firstTerm = random.drawInteger(1, ratio === 2 ? 25 : 8);
  return {
    getTerm: (index) => firstTerm * ratio ** index,
    choiceSpacing: firstTerm * ratio ** 2,
  };
}

function drawSequenceQuestion(random: Random): Question {
  const { getTerm, choiceSpacing } = random.drawBoolean()
    ? drawArithmeticSequence(random)
    : drawGeometricSequence(random);
  const prompt = `${createRange(VISIBLE_TERM_COUNT).map(getTerm).join(', ')}, ?`;
  const answer = getTerm(VISIBLE_TERM_COUNT);

  // The choices are evenly spaced and the answer has a uniform rank among
  // them, so the choices alone reveal nothing.
  const answerIndex = random.drawInteger(0, CHOICE_COUNT - 1);
  const choices = createRange(CHOICE_COUNT).map((index) =>
    String(answer + (index - answerIndex) * choiceSpacing),
  );
  return { prompt, choices, answer: String(answer), key: prompt };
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
