import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { CameraView } from 'expo-camera';

import type { PosePreviewProps } from '../../poseCamera';
import { runPoseLoop } from './runPoseLoop';

/** Shows the front camera and reports the pose in each of its pictures. */
export function PosePreview({
  onFrame,
  onError,
}: PosePreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    setHasFailed(true);
    onError(error);
  }

  const emitFrame = useEffectEvent(onFrame);
  const emitError = useEffectEvent(handleError);

  // A layout effect aborts during the unmount commit, before a pending capture can reject.
  useLayoutEffect(() => {
    if (!isCameraReady || hasFailed || !cameraRef.current) return;
    const controller = new AbortController();
    runPoseLoop(cameraRef.current, controller.signal, (frame) =>
      emitFrame(frame),
    ).catch((error) => {
      if (!controller.signal.aborted) emitError(error);
    });
    return () => controller.abort();
  }, [isCameraReady, hasFailed]);

  if (hasFailed) return null;
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="front"
      pictureSize="640x480"
      animateShutter={false}
      onCameraReady={() => setIsCameraReady(true)}
      onMountError={({ message }) => handleError(new Error(message))}
    />
  );
}
