import { estimatePose } from '../../../src/domain/pushups/landmarks';
import { buildGrayPicture, buildLandmarkerOutputs } from './poseBuilders';

const WHOLE_PICTURE = { center: { x: 8, y: 8 }, topEdge: { x: 16, y: 0 } };

function decodePose(poseScore, landmarks) {
  const runLandmarker = async () =>
    buildLandmarkerOutputs(poseScore, landmarks);
  return estimatePose(runLandmarker, buildGrayPicture(128), WHOLE_PICTURE);
}

async function getLandmarkerInput(picture) {
  const runLandmarker = jest.fn().mockResolvedValue(buildLandmarkerOutputs(0));
  await estimatePose(runLandmarker, picture, WHOLE_PICTURE);
  return runLandmarker.mock.calls[0][0];
}

describe('estimatePose', () => {
  it('passes a 256×256 RGB input', async () => {
    expect(await getLandmarkerInput(buildGrayPicture(0))).toHaveLength(
      256 * 256 * 3,
    );
  });

  it('amplifies a dark picture into the range 0..1', async () => {
    const [firstValue] = await getLandmarkerInput(buildGrayPicture(22));

    expect(firstValue).toBeCloseTo(110 / 255);
  });

  it('returns null below a pose score of 0.5', async () => {
    expect(await decodePose(0.49)).toBeNull();
  });

  it.each([
    ['leftShoulder', 11],
    ['rightShoulder', 12],
    ['leftWrist', 15],
    ['rightWrist', 16],
    ['leftHip', 23],
    ['rightHip', 24],
  ])('reads %s from landmark %i in picture pixels', async (name, index) => {
    const { keypoints } = await decodePose(1, { [index]: [64, 192] });

    expect(keypoints[name]).toMatchObject({ x: 4, y: 12 });
  });

  it('converts the visibility logit to a probability', async () => {
    const { keypoints } = await decodePose(1, { 15: [0, 0, 0, Math.log(3)] });

    expect(keypoints.leftWrist.score).toBeCloseTo(0.75);
  });

  it('derives the next region from landmarks 33 and 34', async () => {
    const { nextRegion } = await decodePose(1, { 33: [64, 128], 34: [64, 64] });

    expect(nextRegion).toMatchObject({
      center: { x: 4, y: 8 },
      topEdge: { x: 10, y: 0 },
    });
  });
});
