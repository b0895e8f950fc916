const MAX_DIGIT_COUNT = 5;

/** Appends `digit` to the keypad input, dropping a leading zero. */
export function appendDigit(input: string, digit: string): string {
  if (input === '0') return digit;
  return input.length < MAX_DIGIT_COUNT ? input + digit : input;
}
