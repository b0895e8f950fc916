import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Keypoints } from '../../src/domain/pushups/keypoints';
import type { Clock } from '../../src/services/clock';
import type {
  PoseCamera,
  PosePreviewProps,
} from '../../src/services/poseCamera';
import { PushupFigure } from './PushupFigure';
import { createPushupKeypoints, getPushupDepth } from './syntheticKeypoints';

const FRAME_INTERVAL_MS = 333;

export type FakeCameraMode =
  'pushups' | 'motionless' | 'noBody' | 'noFrames' | 'error' | 'denied';

function getKeypoints(
  mode: FakeCameraMode,
  elapsedMs: number,
): Keypoints | null {
  if (mode === 'pushups') {
    return createPushupKeypoints(getPushupDepth(elapsedMs));
  }
  return mode === 'motionless' ? createPushupKeypoints(0) : null;
}

/** Creates a camera that emits synthetic keypoints on `clock` and calls `getMode` for every frame. */
export function createFakePoseCamera(
  clock: Clock,
  getMode: () => FakeCameraMode,
): PoseCamera {
  async function hasPermission(): Promise<boolean> {
    return getMode() !== 'denied';
  }

  function Preview({ onFrame, onError }: PosePreviewProps): ReactElement {
    const [drawnKeypoints, setDrawnKeypoints] = useState(() =>
      getKeypoints(getMode(), 0),
    );
    const emitFrame = useEffectEvent(onFrame);
    const emitError = useEffectEvent(onError);

    useEffect(() => {
      const startedAtMs = clock.getUptimeMs();
      let cancelTimer = clock.startTimer(FRAME_INTERVAL_MS, captureFrame);

      function captureFrame(): void {
        const mode = getMode();
        const timestampMs = clock.getUptimeMs();
        const keypoints = getKeypoints(mode, timestampMs - startedAtMs);
        setDrawnKeypoints(keypoints);
        if (mode === 'error' || mode === 'denied') {
          emitError(new Error(`Fake camera failed: mode is '${mode}'`));
          return;
        }
        // Scheduled first, so that an unmount caused by onFrame cancels it.
        cancelTimer = clock.startTimer(FRAME_INTERVAL_MS, captureFrame);
        if (mode !== 'noFrames') emitFrame({ timestampMs, keypoints });
      }

      return () => cancelTimer();
    }, []);

    return (
      <View style={StyleSheet.absoluteFill} testID="fake-pose-preview">
        {drawnKeypoints && <PushupFigure keypoints={drawnKeypoints} />}
      </View>
    );
  }

  return { hasPermission, requestPermission: hasPermission, Preview };
}
