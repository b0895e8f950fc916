import { Camera } from 'expo-camera';

import type { PoseCamera } from '../../poseCamera';
import { PosePreview } from './PosePreview';

export const poseCamera: PoseCamera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: PosePreview,
};
