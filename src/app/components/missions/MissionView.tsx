import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import type { MissionProgress } from '../../../domain/session/missionProgress';
import type { MissionActions } from '../../../state/sessionStore';
import { MessageCard } from '../MessageCard';
import { MazeMission } from './maze/MazeMission';
import { PushupMission } from './pushups/PushupMission';
import { QuizMission } from './quiz/QuizMission';

type Props = { progress: MissionProgress; actions: MissionActions };

function renderMission({ progress, actions }: Props): ReactNode {
  switch (progress.kind) {
    case 'quiz':
      return <QuizMission progress={progress} actions={actions} />;
    case 'pushups':
      return <PushupMission progress={progress} actions={actions} />;
    case 'maze':
      return <MazeMission progress={progress} actions={actions} />;
  }
}

/** Stays visible only if the math fallback throws too. */
function MissionError({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <MessageCard
      icon="construct"
      title="Something went wrong"
      message="Your progress is safe."
      action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
    />
  );
}

/**
 * Runs one mission; give each mission its own `key`. A mission that throws is
 * replaced by the math fallback, so that a bug cannot leave the alarm unstoppable.
 */
export function MissionView({ progress, actions }: Props): ReactNode {
  const fallbackReason =
    progress.kind === 'quiz' ? progress.fallbackReason : undefined;
  return (
    <ErrorBoundary
      key={fallbackReason}
      FallbackComponent={MissionError}
      onError={() => {
        if (fallbackReason !== 'missionError') {
          actions.startFallback('missionError');
        }
      }}
    >
      {renderMission({ progress, actions })}
    </ErrorBoundary>
  );
}
