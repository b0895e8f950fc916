// Solves problems from their displayed text, independently of the generators.

import { WORD_CATEGORIES } from '../../src/domain/quiz/wordCategories';

function evaluateProduct(text: string): number {
  return text
    .split('×')
    .reduce((product, factor) => product * Number(factor), 1);
}

/** Evaluates integers, `+`, `−`, `×` and parentheses. Throws for any other text. */
export function evaluateExpression(prompt: string): number {
  const expression = prompt
    .replace(/\s/g, '')
    .replace(/\(([^()]+)\)/g, (_, group) => String(evaluateExpression(group)));
  if (!/^\d+([+−×]\d+)*$/.test(expression)) {
    throw new SyntaxError(`prompt '${prompt}' is not an arithmetic expression`);
  }
  return expression
    .replaceAll('−', '+-')
    .split('+')
    .reduce((sum, term) => sum + evaluateProduct(term), 0);
}

export function parseIntegers(prompt: string): number[] {
  return (prompt.match(/\d+/g) ?? []).map(Number);
}

export function isArithmeticSequence(terms: number[]): boolean {
  return terms
    .slice(2)
    .every((term, index) => terms[index] + term === 2 * terms[index + 1]);
}

export function isGeometricSequence(terms: number[]): boolean {
  return terms
    .slice(2)
    .every((term, index) => terms[index] * term === terms[index + 1] ** 2);
}

function isOddOneOut(word: string, words: string[]): boolean {
  const otherWords = words.filter((otherWord) => otherWord !== word);
  return Object.values(WORD_CATEGORIES).some(
    (category) =>
      !category.includes(word) &&
      otherWords.every((otherWord) => category.includes(otherWord)),
  );
}

/** Returns every choice that answers a logic question. An odd-one-out question needs only `choices`. */
export function findCorrectChoices(
  prompt: string,
  choices: string[],
): string[] {
  if (prompt.includes('=')) {
    const [left, right] = prompt.split('=').map(evaluateExpression);
    const answer = left === right ? 'True' : 'False';
    return choices.filter((choice) => choice === answer);
  }
  if (/\d/.test(prompt)) {
    return choices.filter((choice) => {
      const terms = [...parseIntegers(prompt), Number(choice)];
      return isArithmeticSequence(terms) || isGeometricSequence(terms);
    });
  }
  return choices.filter((choice) => isOddOneOut(choice, choices));
}

export function solveProblem({ prompt, choices }) {
  return choices
    ? findCorrectChoices(prompt, choices)[0]
    : String(evaluateExpression(prompt));
}
