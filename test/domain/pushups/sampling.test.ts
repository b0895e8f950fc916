import { getLetterboxRegion } from '../../../src/domain/pushups/region';
import { sampleRegion } from '../../../src/domain/pushups/sampling';
import { buildPicture } from './poseBuilders';

/** Samples a 2×2 picture with red levels 1, 2, 3, 4 and returns the sampled red levels. */
function sampleRedLevels(center, topEdge) {
  const picture = buildPicture(2, 2, (x, y) => [1 + x + 2 * y, 0, 0]);
  const tensor = sampleRegion(
    picture,
    { center, topEdge },
    { size: 2, blackValue: 0 },
    1,
  );
  return [0, 3, 6, 9].map((index) => Math.round(tensor[index] * 255));
}

function sampleColor(color, blackValue, gain) {
  const picture = buildPicture(1, 1, () => color);
  return [
    ...sampleRegion(
      picture,
      getLetterboxRegion(picture),
      { size: 1, blackValue },
      gain,
    ),
  ];
}

describe('sampleRegion', () => {
  it('interleaves red, green and blue in 0..1', () => {
    expect(sampleColor([255, 51, 0], 0, 1)).toEqual([
      1,
      expect.closeTo(0.2),
      0,
    ]);
  });

  it('starts the value range at blackValue', () => {
    expect(sampleColor([0, 51, 255], -1, 1)).toEqual([
      -1,
      expect.closeTo(-0.6),
      1,
    ]);
  });

  it('applies the gain and clamps at 1', () => {
    expect(sampleColor([200, 51, 0], 0, 3)).toEqual([
      1,
      expect.closeTo(0.6),
      0,
    ]);
  });

  it('writes pixels in row-major order', () => {
    expect(sampleRedLevels({ x: 1, y: 1 }, { x: 2, y: 0 })).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it('rotates without mirroring', () => {
    expect(sampleRedLevels({ x: 1, y: 1 }, { x: 0, y: 2 })).toEqual([
      2, 4, 1, 3,
    ]);
  });

  it('pads beyond the top and left edges', () => {
    expect(sampleRedLevels({ x: 0, y: 0 }, { x: 2, y: 0 })).toEqual([
      0, 0, 0, 1,
    ]);
  });

  it('does not wrap from the right edge to the next row', () => {
    expect(sampleRedLevels({ x: 2, y: 1 }, { x: 2, y: 0 })).toEqual([
      2, 0, 4, 0,
    ]);
  });

  it('pads with blackValue', () => {
    const region = { center: { x: 0.5, y: 9 }, topEdge: { x: 1, y: 0 } };

    const tensor = sampleRegion(
      buildPicture(1, 1),
      region,
      { size: 1, blackValue: -1 },
      1,
    );

    expect([...tensor]).toEqual([-1, -1, -1]);
  });
});
