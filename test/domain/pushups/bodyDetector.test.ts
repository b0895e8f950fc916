import { detectBodyRegion } from '../../../src/domain/pushups/bodyDetector';
import {
  buildDetectorOutputs,
  buildGrayPicture,
  buildPicture,
} from './poseBuilders';

const inputSizedPicture = buildPicture(224, 224);

function decodeDetections(detections, picture = inputSizedPicture) {
  return detectBodyRegion(
    async () => buildDetectorOutputs(...detections),
    picture,
  );
}

async function getDetectorInput(picture) {
  const runDetector = jest.fn().mockResolvedValue(buildDetectorOutputs());
  await detectBodyRegion(runDetector, picture);
  return runDetector.mock.calls[0][0];
}

describe('detectBodyRegion', () => {
  it('passes a 224×224 RGB input', async () => {
    expect(await getDetectorInput(buildGrayPicture(0))).toHaveLength(
      224 * 224 * 3,
    );
  });

  it('amplifies a dark picture into the range −1..1', async () => {
    const [firstValue] = await getDetectorInput(buildGrayPicture(22));

    expect(firstValue).toBeCloseTo(110 / 127.5 - 1);
  });

  it('returns null when no logit is positive', async () => {
    expect(await decodeDetections([{ anchorIndex: 5, logit: 0 }])).toBeNull();
  });

  it.each([
    [0, 4, 4],
    [2, 12, 4],
    [56, 4, 12],
    [1567, 220, 220],
    [1568, 8, 8],
    [1959, 216, 216],
    [1960, 16, 16],
    [1966, 48, 16],
    [2253, 208, 208],
  ])('centres anchor %i at (%i, %i)', async (anchorIndex, x, y) => {
    const { center } = await decodeDetections([{ anchorIndex }]);

    expect(center).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });

  it('selects the highest logit', async () => {
    const { center } = await decodeDetections([
      { anchorIndex: 0, logit: 1 },
      { anchorIndex: 2, logit: 4 },
      { anchorIndex: 4, logit: 2 },
    ]);

    expect(center.x).toBeCloseTo(12);
  });

  it('converts letterboxed offsets to picture pixels', async () => {
    const detection = {
      anchorIndex: 0,
      hipCenter: [108, 108],
      scalePoint: [108, 68],
    };

    expect(await decodeDetections([detection], buildPicture(56, 112))).toEqual({
      center: { x: 28, y: 56 },
      topEdge: { x: expect.closeTo(50), y: 0 },
    });
  });

  it('rejects outputs of an unexpected length', async () => {
    const runDetector = async () => buildDetectorOutputs().reverse();

    await expect(
      detectBodyRegion(runDetector, inputSizedPicture),
    ).rejects.toThrow('Model output 0 has length 2254, expected 27048');
  });
});
