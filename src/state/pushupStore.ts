import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PoseFrame } from '../domain/pushups/keypoints';
import {
  createRepCounter,
  updateRepCounter,
  type RepCounter,
} from '../domain/pushups/repCounter';
import type {
  FallbackReason,
  PushupProgress,
} from '../domain/session/missionProgress';
import type { Services } from '../services/services';
import type { MissionActions } from './sessionStore';
import { createTimer } from './timers';

const NO_BODY_TIMEOUT_MS = 30_000;
const NO_REP_TIMEOUT_MS = 30_000;

export type PushupStoreState = {
  repCount: number;
  phase: RepCounter['phase'];
  isCameraOn: boolean;
  isBodyVisible: boolean;
  isFallbackOffered: boolean;
  /** Starts the camera and the timeouts, and returns the function that stops them. */
  start(): () => void;
  handleFrame(frame: PoseFrame): void;
  startFallback(reason: FallbackReason): void;
};

/** Counts the repetitions of one push-up mission while it is on screen. */
export function createPushupStore(
  { clock, poseCamera }: Pick<Services, 'clock' | 'poseCamera'>,
  progress: PushupProgress,
  actions: MissionActions,
): StoreApi<PushupStoreState> {
  const noBodyTimer = createTimer(clock);
  const noRepTimer = createTimer(clock);
  let counter = createRepCounter();
  // A callback that arrives after the mission must not change the next one.
  let isRunning = false;
  let hasReceivedFrame = false;

  return createStore((set, get) => {
    function stopMission(): void {
      isRunning = false;
      noBodyTimer.cancel();
      noRepTimer.cancel();
      set({ isCameraOn: false, isBodyVisible: false });
    }

    function startFallback(reason: FallbackReason): void {
      if (!isRunning) return;
      stopMission();
      actions.startFallback(reason);
    }

    function restartNoBodyTimer(): void {
      hasReceivedFrame = false;
      noBodyTimer.start(NO_BODY_TIMEOUT_MS, () =>
        startFallback(hasReceivedFrame ? 'noBody' : 'cameraError'),
      );
    }

    function restartNoRepTimer(): void {
      set({ isFallbackOffered: false });
      noRepTimer.start(NO_REP_TIMEOUT_MS, () =>
        set({ isFallbackOffered: true }),
      );
    }

    async function startCamera(): Promise<void> {
      if (await poseCamera.hasPermission()) set({ isCameraOn: isRunning });
      else startFallback('cameraDenied');
    }

    function countRep(): void {
      const repCount = get().repCount + 1;
      set({ repCount });
      if (repCount < progress.targetCount) restartNoRepTimer();
      else stopMission();
      actions.updateProgress({ ...progress, repCount });
    }

    return {
      repCount: progress.repCount,
      phase: counter.phase,
      isCameraOn: false,
      isBodyVisible: false,
      isFallbackOffered: false,
      startFallback,

      start() {
        isRunning = true;
        counter = createRepCounter();
        restartNoBodyTimer();
        restartNoRepTimer();
        startCamera().catch(() => startFallback('cameraError'));
        return stopMission;
      },

      handleFrame(frame) {
        if (!isRunning) return;
        hasReceivedFrame = true;
        const previousRepCount = counter.repCount;
        counter = updateRepCounter(counter, frame);
        set({ phase: counter.phase, isBodyVisible: frame.keypoints !== null });
        if (frame.keypoints) restartNoBodyTimer();
        if (counter.repCount > previousRepCount) countRep();
      },
    };
  });
}
