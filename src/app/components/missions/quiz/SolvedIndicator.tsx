import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../../config/theme';
import { createRange } from '../../../../domain/arrays';
import type { QuizState } from '../../../../domain/quiz/quizState';
import { AppText } from '../../AppText';
import { formatSolvedCount } from './quizText';

type Props = { quiz: QuizState };

/** One dot for each problem of the mission, and the solved count. */
export function SolvedIndicator({ quiz }: Props): ReactNode {
  return (
    <View style={styles.indicator}>
      {createRange(quiz.mission.count).map((index) => (
        <View
          key={index}
          style={[styles.dot, index < quiz.solvedCount && styles.solvedDot]}
        />
      ))}
      <AppText color="secondary" style={styles.count}>
        {formatSolvedCount(quiz)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  dot: {
    width: 11,
    aspectRatio: 1,
    flexShrink: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
  solvedDot: { borderColor: colors.success, backgroundColor: colors.success },
  count: { flexShrink: 0, marginLeft: spacing.xs },
});
