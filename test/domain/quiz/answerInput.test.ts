import { appendDigit } from '../../../src/domain/quiz/answerInput';

function typeDigits(digits) {
  return [...digits].reduce(appendDigit, '');
}

describe('appendDigit', () => {
  it('appends digits in order', () => {
    expect(typeDigits('427')).toBe('427');
  });

  it('drops leading zeros', () => {
    expect(typeDigits('0042')).toBe('42');
  });

  it('shows a single zero when only zeros are typed', () => {
    expect(typeDigits('000')).toBe('0');
  });

  it('keeps zeros after another digit', () => {
    expect(typeDigits('1020')).toBe('1020');
  });

  it('stops at five digits', () => {
    expect(typeDigits('1234567')).toBe('12345');
  });
});
