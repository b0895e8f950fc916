import { getSubmitDelayMs } from '../../../src/domain/quiz/submitDelay';

describe('getSubmitDelayMs', () => {
  it('is 0 up to the second wrong answer', () => {
    expect([0, 1, 2].map(getSubmitDelayMs)).toEqual([0, 0, 0]);
  });

  it('grows by 2 s from the third wrong answer', () => {
    expect([3, 4, 5, 6].map(getSubmitDelayMs)).toEqual([
      2000, 4000, 6000, 8000,
    ]);
  });

  it('stops growing at 10 s', () => {
    expect([7, 8, 1000].map(getSubmitDelayMs)).toEqual([
      10_000, 10_000, 10_000,
    ]);
  });
});
