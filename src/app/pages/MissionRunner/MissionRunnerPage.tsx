import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { MISSION_NAMES } from '../../../config/missions';
import { canSnooze } from '../../../domain/session/mercySnooze';
import { getRunningMission } from '../../../domain/session/missionProgress';
import {
  selectActiveSession,
  type SessionState,
} from '../../../state/sessionStore';
import { AppText } from '../../components/AppText';
import { LowVolumeNotice } from '../../components/LowVolumeNotice';
import { MissionHeader } from '../../components/missions/MissionHeader';
import { MissionScreen } from '../../components/missions/MissionScreen';
import { MissionView } from '../../components/missions/MissionView';
import { showSuccessToast } from '../../components/toasts';
import { useRuntime } from '../../context/RuntimeContext';
import { useSessionScreen } from '../../hooks/useSessionScreen';
import { MissionProgressBar } from './MissionProgressBar';
import { SnoozeButton } from './SnoozeButton';

const CLEARED_TOAST_MS = 1200;

function showMissionClearedToast(
  state: SessionState,
  previousState: SessionState,
): void {
  const session = selectActiveSession(state);
  const previous = selectActiveSession(previousState);
  if (
    session &&
    previous &&
    session.currentMissionIndex > previous.currentMissionIndex
  ) {
    const { type } = getRunningMission(previous.progress);
    showSuccessToast(`${MISSION_NAMES[type]} cleared!`, CLEARED_TOAST_MS);
  }
}

/** Runs the active session's missions in order. */
export function MissionRunnerPage(): ReactNode {
  const { sessionStore } = useRuntime();
  const session = useSessionScreen();
  useEffect(
    () => sessionStore.subscribe(showMissionClearedToast),
    [sessionStore],
  );
  if (!session) return null;

  const { id, missions, currentMissionIndex, progress } = session;
  const actions = sessionStore.getState();
  const positionText = `${currentMissionIndex + 1} of ${missions.length}`;
  return (
    <MissionScreen
      kind={progress.kind}
      completedRatio={currentMissionIndex / missions.length}
    >
      <View>
        <MissionHeader progress={progress}>
          {canSnooze(session) && <SnoozeButton onPress={actions.startSnooze} />}
          <AppText color="secondary" aria-label={`Mission ${positionText}`}>
            {positionText}
          </AppText>
        </MissionHeader>
        <MissionProgressBar
          missionCount={missions.length}
          currentIndex={currentMissionIndex}
        />
      </View>
      <LowVolumeNotice />
      <MissionView
        key={`${id}/${currentMissionIndex}`}
        progress={progress}
        actions={actions}
      />
    </MissionScreen>
  );
}
