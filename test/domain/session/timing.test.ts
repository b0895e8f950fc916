import { getRampVolume } from '../../../src/domain/session/timing';

describe('getRampVolume', () => {
  it('starts at 30%', () => {
    expect(getRampVolume(0)).toBe(0.3);
  });

  it('rises linearly', () => {
    expect(getRampVolume(15_000)).toBeCloseTo(0.65);
  });

  it('reaches full volume after 30 s', () => {
    expect(getRampVolume(30_000)).toBe(1);
  });

  it('returns full volume after the clock is set back', () => {
    expect(getRampVolume(-1)).toBe(1);
  });
});
