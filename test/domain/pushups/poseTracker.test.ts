import { trackPose } from '../../../src/domain/pushups/poseTracker';
import {
  buildDetectorOutputs,
  buildGrayPicture,
  buildLandmarkerOutputs,
} from './poseBuilders';

const picture = buildGrayPicture(128);
const previousPose = {
  nextRegion: { center: { x: 8, y: 8 }, topEdge: { x: 16, y: 0 } },
};

function buildModels() {
  return {
    runDetector: jest
      .fn()
      .mockResolvedValue(buildDetectorOutputs({ anchorIndex: 0 })),
    runLandmarker: jest.fn().mockResolvedValue(buildLandmarkerOutputs(1)),
  };
}

describe('trackPose', () => {
  it('finds a body without a previous pose', async () => {
    expect(await trackPose(buildModels(), picture, null)).not.toBeNull();
  });

  it('skips the landmarker when the detector finds no body', async () => {
    const models = buildModels();
    models.runDetector.mockResolvedValue(buildDetectorOutputs());

    expect(await trackPose(models, picture, null)).toBeNull();
    expect(models.runLandmarker).not.toHaveBeenCalled();
  });

  it('skips the detector while the body is tracked', async () => {
    const models = buildModels();

    await trackPose(models, picture, previousPose);

    expect(models.runDetector).not.toHaveBeenCalled();
  });

  it('recovers lost tracking within the same picture', async () => {
    const models = buildModels();
    models.runLandmarker.mockResolvedValueOnce(buildLandmarkerOutputs(0));

    expect(await trackPose(models, picture, previousPose)).not.toBeNull();
  });

  it('returns null when the landmarker rejects the detection', async () => {
    const models = buildModels();
    models.runLandmarker.mockResolvedValue(buildLandmarkerOutputs(0));

    expect(await trackPose(models, picture, null)).toBeNull();
  });
});
