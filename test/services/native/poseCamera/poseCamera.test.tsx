import { act, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { getPixelReader } from '../../../../modules/pixel-reader';
import { poseCamera } from '../../../../src/services/native/poseCamera';
import {
  buildDetectorOutputs,
  buildLandmarkerOutputs,
} from '../../../domain/pushups/poseBuilders';

jest.mock('../../../../modules/pixel-reader');
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));
jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 'detector');
jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 'landmarker');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ localUri: `file:///${assetId}` }),
    }),
  },
}));

const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const readPixels = jest.fn();
const onFrame = jest.fn();
const onError = jest.fn();
let detector;
let landmarker;
let pendingCapture;

function getBuffers(tensors) {
  return tensors.map(({ buffer }) => buffer);
}

function buildModel(outputs) {
  return {
    run: jest.fn().mockResolvedValue(getBuffers(outputs)),
    dispose: jest.fn(),
  };
}

function renderPreview() {
  render(<poseCamera.Preview onFrame={onFrame} onError={onError} />);
}

function emitCameraEvent(propName, event) {
  return act(async () =>
    screen.UNSAFE_getByType(CameraView).props[propName](event),
  );
}

async function startPreview() {
  renderPreview();
  await emitCameraEvent('onCameraReady');
}

async function resolveCapture(width = 48, height = 64) {
  const picture = { width, height, release: jest.fn() };
  await act(async () => pendingCapture.resolve(picture));
  return picture;
}

function rejectCapture(error) {
  return act(async () => pendingCapture.reject(error));
}

beforeEach(() => {
  jest.clearAllMocks();
  detector = buildModel(buildDetectorOutputs({ anchorIndex: 0 }));
  landmarker = buildModel(buildLandmarkerOutputs(1));
  loadTensorflowModel.mockImplementation(async ({ url }) =>
    url === 'file:///detector' ? detector : landmarker,
  );
  getPixelReader.mockReturnValue({ readPixels });
  readPixels.mockImplementation(
    async (_, width, height) => new Uint8Array(width * height * 4),
  );
  takePictureAsync.mockImplementation(
    () =>
      new Promise((resolve, reject) => {
        pendingCapture = { resolve, reject };
      }),
  );
});

describe('permission', () => {
  it.each([true, false])('reads granted = %s', async (granted) => {
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue({ granted });

    expect(await poseCamera.hasPermission()).toBe(granted);
  });

  it.each([true, false])(
    'returns granted = %s from the prompt',
    async (granted) => {
      jest
        .spyOn(Camera, 'requestCameraPermissionsAsync')
        .mockResolvedValue({ granted });

      expect(await poseCamera.requestPermission()).toBe(granted);
    },
  );
});

describe('picture loop', () => {
  it('shows the front camera', () => {
    renderPreview();

    expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
  });

  it('takes no picture before the camera is ready', async () => {
    renderPreview();

    await act(async () => {});

    expect(takePictureAsync).not.toHaveBeenCalled();
  });

  it('loads both models from local files without a delegate', async () => {
    await startPreview();

    expect(loadTensorflowModel.mock.calls).toEqual([
      [{ url: 'file:///detector' }, []],
      [{ url: 'file:///landmarker' }, []],
    ]);
  });

  it('requests only silent in-memory pictures', async () => {
    await startPreview();

    expect(takePictureAsync).toHaveBeenCalledWith({
      pictureRef: true,
      shutterSound: false,
    });
  });

  it('runs one loop when the camera reports ready twice', async () => {
    await startPreview();

    await emitCameraEvent('onCameraReady');

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('emits the keypoints of a body', async () => {
    await startPreview();

    await resolveCapture();

    expect(onFrame).toHaveBeenCalledWith({
      timestampMs: expect.any(Number),
      keypoints: expect.objectContaining({ leftShoulder: expect.anything() }),
    });
  });

  it('emits null keypoints without a body', async () => {
    detector = buildModel(buildDetectorOutputs());
    await startPreview();

    await resolveCapture();

    expect(onFrame).toHaveBeenCalledWith({
      timestampMs: expect.any(Number),
      keypoints: null,
    });
  });

  it('tracks the body from one picture to the next', async () => {
    await startPreview();

    await resolveCapture();
    await resolveCapture();

    expect(onFrame).toHaveBeenCalledTimes(2);
    expect(detector.run).toHaveBeenCalledTimes(1);
  });

  it('releases the picture', async () => {
    await startPreview();

    const picture = await resolveCapture();

    expect(picture.release).toHaveBeenCalledTimes(1);
  });

  it('downscales a picture larger than 640 pixels', async () => {
    await startPreview();

    const picture = await resolveCapture(3024, 4032);

    expect(readPixels).toHaveBeenCalledWith(picture, 480, 640);
  });

  it('calls the latest onFrame without reloading the models', async () => {
    const latestOnFrame = jest.fn();
    await startPreview();

    screen.rerender(
      <poseCamera.Preview onFrame={latestOnFrame} onError={onError} />,
    );
    await resolveCapture();

    expect(latestOnFrame).toHaveBeenCalledTimes(1);
    expect(loadTensorflowModel).toHaveBeenCalledTimes(2);
  });
});

describe('failure', () => {
  const error = new Error('Native failure');

  it('reports a camera that cannot start', async () => {
    renderPreview();

    await emitCameraEvent('onMountError', { message: error.message });

    expect(onError.mock.calls).toEqual([[error]]);
  });

  it('emits no frame after a camera error', async () => {
    await startPreview();

    await emitCameraEvent('onMountError', { message: error.message });
    await resolveCapture();

    expect(onFrame).not.toHaveBeenCalled();
  });

  it('reports a model that cannot load', async () => {
    loadTensorflowModel.mockRejectedValue(error);

    await startPreview();

    expect(onError.mock.calls).toEqual([[error]]);
  });

  it('reports a failed capture', async () => {
    await startPreview();

    await rejectCapture(error);

    expect(onError.mock.calls).toEqual([[error]]);
  });

  it('stops the camera', async () => {
    await startPreview();

    await rejectCapture(error);

    expect(screen.toJSON()).toBeNull();
  });

  it('reports a failed inference', async () => {
    landmarker.run.mockRejectedValue(error);
    await startPreview();

    await resolveCapture();

    expect(onError.mock.calls).toEqual([[error]]);
  });

  it('reports a pixel buffer of the wrong length', async () => {
    readPixels.mockResolvedValue(new Uint8Array(3));
    await startPreview();

    await resolveCapture(2, 2);

    expect(onError).toHaveBeenCalledWith(
      new Error('readPixels returned 3 bytes, expected 16'),
    );
  });

  it('releases a picture that cannot be read', async () => {
    readPixels.mockRejectedValue(error);
    await startPreview();

    const picture = await resolveCapture();

    expect(picture.release).toHaveBeenCalledTimes(1);
  });
});

describe('unmounting during a capture', () => {
  beforeEach(async () => {
    await startPreview();
    screen.unmount();
  });

  it('emits no frame', async () => {
    await resolveCapture();

    expect(onFrame).not.toHaveBeenCalled();
  });

  it('reports no error', async () => {
    await rejectCapture(new Error('Camera unmounted'));

    expect(onError).not.toHaveBeenCalled();
  });

  it('takes no further picture', async () => {
    await resolveCapture();

    expect(takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('releases the pending picture', async () => {
    const picture = await resolveCapture();

    expect(picture.release).toHaveBeenCalledTimes(1);
  });

  it('disposes both models', async () => {
    await resolveCapture();

    expect(detector.dispose).toHaveBeenCalledTimes(1);
    expect(landmarker.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('unmounting while the models load', () => {
  it('takes no picture', async () => {
    let resolveModel;
    loadTensorflowModel.mockReturnValueOnce(
      new Promise((resolve) => {
        resolveModel = resolve;
      }),
    );
    await startPreview();

    screen.unmount();
    await act(async () => resolveModel(detector));

    expect(takePictureAsync).not.toHaveBeenCalled();
  });
});
