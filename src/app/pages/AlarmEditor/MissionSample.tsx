import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { OptionalMission } from '../../../domain/alarm/mission';
import { generateLogicProblem } from '../../../domain/quiz/logicProblem';
import { generateMathProblem } from '../../../domain/quiz/mathProblem';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';

const SAMPLE_SEED = 3;

type Props = { mission: OptionalMission; onTry: () => void };

function createSampleText({
  type,
  difficulty = 'easy',
}: OptionalMission): string {
  switch (type) {
    case 'math':
      return generateMathProblem(difficulty, SAMPLE_SEED).prompt;
    case 'logic':
      return generateLogicProblem('sequence', SAMPLE_SEED).prompt;
    case 'pushups':
      return 'Your front camera';
  }
}

/** Shows what a mission asks, and offers a practice run. */
export function MissionSample({ mission, onTry }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.texts}>
        <AppText variant="caption" color="secondary">
          {mission.type === 'pushups' ? 'Counted by' : 'For example'}
        </AppText>
        <AppText variant={mission.type === 'math' ? 'heading' : 'button'}>
          {createSampleText(mission)}
        </AppText>
      </View>
      <TextButton icon="play" label="Try it" onPress={onTry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    backgroundColor: colors.fill,
  },
  texts: { flexShrink: 1 },
});
