import type { ComponentType } from 'react';

import type { PoseFrame } from '../domain/pushups/keypoints';

export type PosePreviewProps = {
  onFrame: (frame: PoseFrame) => void;
  /** Called when the camera or a model fails. No frame follows. */
  onError: (error: unknown) => void;
};

/** The front camera with on-device pose detection. */
export type PoseCamera = {
  /** Reads the camera permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the camera permission if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. Mounting loads the models and starts the camera; unmounting stops it. */
  Preview: ComponentType<PosePreviewProps>;
};
