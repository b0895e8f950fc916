jest.mock('@mediapipe/pose/pose_solution_packed_assets.data', () => 1);
jest.mock('@mediapipe/pose/pose_landmark_lite.tflite', () => 2);
jest.mock('react-native-fast-tflite', () => {
  throw new Error('NitroModules is not linked');
});

it('imports without the TFLite runtime and the pixel reader', () => {
  expect(() =>
    jest.requireActual('../../../../src/services/native/poseCamera'),
  ).not.toThrow();
});
