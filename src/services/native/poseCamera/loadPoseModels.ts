import landmarkerAssetId from '@mediapipe/pose/pose_landmark_lite.tflite';
// Despite its name, this file is the detector as a plain TFLite model.
import detectorAssetId from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';
import type { TfliteModel } from 'react-native-fast-tflite';

import type { PoseModels, RunModel } from '../../../domain/pushups/poseModels';

type LoadedPoseModels = PoseModels & {
  /** Frees the interpreters, whose native memory the garbage collector does not count. */
  dispose(): void;
};

/** The library initialises native code when it is evaluated, so app start-up must not import it. */
function requireTflite(): typeof import('react-native-fast-tflite') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-fast-tflite');
}

async function loadModel(assetId: number): Promise<TfliteModel> {
  // In an Android release build, the library can read a bundled asset only from a local copy.
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) {
    throw new Error(`Model asset '${name}' has no localUri`);
  }
  return requireTflite().loadTensorflowModel({ url: localUri }, []);
}

function createModelRunner(model: TfliteModel): RunModel {
  return async (input) => {
    const outputs = await model.run([input.buffer]);
    return outputs.map((buffer) => new Float32Array(buffer));
  };
}

/** Loads the bundled models for CPU inference off the JavaScript thread. */
export async function loadPoseModels(): Promise<LoadedPoseModels> {
  const [detector, landmarker] = await Promise.all([
    loadModel(detectorAssetId),
    loadModel(landmarkerAssetId),
  ]);
  return {
    runDetector: createModelRunner(detector),
    runLandmarker: createModelRunner(landmarker),
    dispose: () => {
      detector.dispose();
      landmarker.dispose();
    },
  };
}
