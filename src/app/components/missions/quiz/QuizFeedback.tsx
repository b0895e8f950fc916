import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { spacing, type ColorName } from '../../../../config/theme';
import type { FallbackReason } from '../../../../domain/session/missionProgress';
import type { GradedAnswer, QuizStore } from '../../../../state/quizStore';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Icon, type IconName } from '../../Icon';
import { FALLBACK_DETAIL, FALLBACK_TITLES, formatSolution } from './quizText';

const ENTRANCE = FadeIn.duration(180);

type CardProps = {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
};

function FeedbackCard({ icon, color, title, detail }: CardProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Animated.View entering={ENTRANCE}>
      <Card accessible style={[styles.card, isShortScreen && styles.shortCard]}>
        <Icon name={icon} size={isShortScreen ? 24 : 32} color={color} />
        <View style={styles.texts}>
          <AppText
            variant={isShortScreen ? 'bodyStrong' : 'label'}
            color={color}
          >
            {title}
          </AppText>
          <AppText
            variant={isShortScreen ? 'caption' : 'body'}
            color="secondary"
          >
            {detail}
          </AppText>
        </View>
      </Card>
    </Animated.View>
  );
}

function formatWrongAnswerTitle(
  { problem }: GradedAnswer,
  delaySec: number,
): string {
  if (delaySec === 0) return 'Not quite. Here’s a new one.';
  // Logic has no Submit key to show the countdown.
  return problem.kind === 'math'
    ? 'Not quite. Take your time.'
    : `Not quite. Answer in ${delaySec} s.`;
}

type Props = { store: QuizStore; fallbackReason?: FallbackReason };

/** The result of the latest answer, or else the reason for a fallback. */
export function QuizFeedback({ store, fallbackReason }: Props): ReactNode {
  const gradedAnswer = useStore(store, (state) => state.gradedAnswer);
  const delaySec = useStore(store, (state) => state.submitDelaySec);

  if (gradedAnswer) {
    const { isCorrect, problem } = gradedAnswer;
    return (
      <FeedbackCard
        key={problem.seed}
        icon={isCorrect ? 'checkmark-circle' : 'refresh-circle'}
        color={isCorrect ? 'success' : 'error'}
        title={
          isCorrect
            ? 'Correct!'
            : formatWrongAnswerTitle(gradedAnswer, delaySec)
        }
        detail={formatSolution(gradedAnswer)}
      />
    );
  }
  return (
    fallbackReason && (
      <FeedbackCard
        icon="information-circle"
        color="accent"
        title={FALLBACK_TITLES[fallbackReason]}
        detail={FALLBACK_DETAIL}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  shortCard: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
