import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { QuizProgress } from '../../../../domain/session/missionProgress';
import {
  createQuizStore,
  type QuizStoreState,
} from '../../../../state/quizStore';
import type { MissionActions } from '../../../../state/sessionStore';
import { useRuntime } from '../../../context/RuntimeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ChoiceList } from './ChoiceList';
import { Keypad } from './Keypad';
import { ProblemCard } from './ProblemCard';
import { QuizFeedback } from './QuizFeedback';
import { formatAnnouncement, formatIntroduction } from './quizText';

type Props = { progress: QuizProgress; actions: MissionActions };

function emitAnswerFeedback(
  { gradedAnswer, quiz }: QuizStoreState,
  previous: QuizStoreState,
): void {
  if (!gradedAnswer || gradedAnswer === previous.gradedAnswer) return;
  void notificationAsync(
    gradedAnswer.isCorrect
      ? NotificationFeedbackType.Success
      : NotificationFeedbackType.Error,
  );
  AccessibilityInfo.announceForAccessibility(
    formatAnnouncement(gradedAnswer, quiz),
  );
}

/** A math or logic mission. */
export function QuizMission({ progress, actions }: Props): ReactNode {
  const { services } = useRuntime();
  const [store] = useState(() =>
    createQuizStore(services.clock, progress, actions),
  );
  // Computed once, because emitAnswerFeedback announces the later problems.
  const [introduction] = useState(() => formatIntroduction(progress));

  useAnnouncement(introduction);
  useEffect(() => store.getState().start(), [store]);
  useEffect(() => store.subscribe(emitAnswerFeedback), [store]);

  return (
    <>
      <ProblemCard store={store} />
      {/* This area takes the spare height, so feedback never moves the keys. */}
      <View style={styles.feedbackArea}>
        <QuizFeedback store={store} fallbackReason={progress.fallbackReason} />
      </View>
      {progress.quiz.mission.type === 'math' ? (
        <Keypad store={store} />
      ) : (
        <ChoiceList store={store} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  feedbackArea: { flex: 1 },
});
