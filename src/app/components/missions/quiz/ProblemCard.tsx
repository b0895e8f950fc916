import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeInUp,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { colors, radii, spacing } from '../../../../config/theme';
import type { QuizStore, QuizStoreState } from '../../../../state/quizStore';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { Card } from '../../Card';
import { AnswerField } from './AnswerField';
import { ProblemPrompt } from './ProblemPrompt';
import { SolvedIndicator } from './SolvedIndicator';

const SHAKE_OFFSETS = [-12, 10, -7, 4, 0];
const SHAKE_STEP_MS = 60;
const PROMPT_ENTRANCE = FadeInUp.duration(220);

type Props = { store: QuizStore };

/** The border marks the latest answer until the user starts typing the next one. */
function selectBorderColor({ gradedAnswer, input }: QuizStoreState): string {
  if (!gradedAnswer || input !== '') return 'transparent';
  return gradedAnswer.isCorrect ? colors.success : colors.error;
}

/**
 * The current problem. A wrong answer shakes it and colours its border. With
 * reduced motion, Reanimated skips the shake and the border colour remains.
 */
export function ProblemCard({ store }: Props): ReactNode {
  const quiz = useStore(store, (state) => state.quiz);
  const gradedAnswer = useStore(store, (state) => state.gradedAnswer);
  const borderColor = useStore(store, selectBorderColor);
  const isShortScreen = useIsShortScreen();
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }],
  }));

  useEffect(() => {
    if (!gradedAnswer || gradedAnswer.isCorrect) return;
    const steps = SHAKE_OFFSETS.map((offset) =>
      withTiming(offset, { duration: SHAKE_STEP_MS }),
    );
    shakeOffset.set(withSequence(...steps));
  }, [gradedAnswer, shakeOffset]);

  return (
    <Animated.View testID="problem-card" style={shakeStyle}>
      <Card style={[styles.card, isShortScreen && styles.shortCard]}>
        <SolvedIndicator quiz={quiz} />
        <Animated.View key={quiz.problem.seed} entering={PROMPT_ENTRANCE}>
          <ProblemPrompt problem={quiz.problem} />
        </Animated.View>
        {quiz.problem.kind === 'math' && <AnswerField store={store} />}
      </Card>
      <View testID="problem-border" style={[styles.border, { borderColor }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  shortCard: { gap: spacing.xs, paddingVertical: spacing.md },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
