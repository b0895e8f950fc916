import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { isMissionComplete } from '../../../domain/session/missionProgress';
import { createPracticeStore } from '../../../state/practiceStore';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MessageCard } from '../../components/MessageCard';
import { MissionHeader } from '../../components/missions/MissionHeader';
import { MissionScreen } from '../../components/missions/MissionScreen';
import { MissionView } from '../../components/missions/MissionView';
import { useRuntime } from '../../context/RuntimeContext';
import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import type { PageProps } from '../../routes';

/** Runs one mission without sound, and records nothing. */
export function PracticePage({
  route,
  navigation,
}: PageProps<'Practice'>): ReactNode {
  const { clock } = useRuntime().services;
  const [store] = useState(() =>
    createPracticeStore(route.params.mission, clock.getNow()),
  );
  const { progress, ...actions } = useStore(store);
  const isComplete = isMissionComplete(progress);
  useKeepScreenOn();

  return (
    <MissionScreen kind={progress.kind} completedRatio={isComplete ? 1 : 0}>
      <MissionHeader progress={progress}>
        <AppText color="secondary">Practice</AppText>
        <IconButton
          icon="close"
          label="Close practice"
          onPress={navigation.goBack}
        />
      </MissionHeader>
      {isComplete ? (
        <MessageCard
          icon="checkmark-circle"
          title="That’s how it works"
          message="This was practice, so nothing was recorded."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <MissionView progress={progress} actions={actions} />
      )}
    </MissionScreen>
  );
}
