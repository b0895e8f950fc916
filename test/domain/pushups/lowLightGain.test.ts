import { getLowLightGain } from '../../../src/domain/pushups/lowLightGain';
import { buildGrayPicture, buildPicture } from './poseBuilders';

describe('getLowLightGain', () => {
  it('does not darken a bright picture', () => {
    expect(getLowLightGain(buildGrayPicture(200))).toBe(1);
  });

  it('raises the mean level to 110', () => {
    expect(getLowLightGain(buildGrayPicture(55))).toBe(2);
  });

  it('is limited to 6 for a black picture', () => {
    expect(getLowLightGain(buildGrayPicture(0))).toBe(6);
  });

  it('averages over the whole picture', () => {
    const picture = buildPicture(100, 100, (_, y) =>
      y < 50 ? [0, 0, 0] : [60, 110, 160],
    );

    expect(getLowLightGain(picture)).toBeCloseTo(2, 1);
  });
});
