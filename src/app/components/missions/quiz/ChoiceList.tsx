import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../../../config/theme';
import type { QuizStore } from '../../../../state/quizStore';
import { QuizKey } from './QuizKey';

type Props = { store: QuizStore };

/** The choices of a logic question. */
export function ChoiceList({ store }: Props): ReactNode {
  const { quiz, areChoicesLocked, submitDelaySec, submitChoice } =
    useStore(store);
  return (
    <View testID="choices" style={styles.choices}>
      {/* Keyed by index, so that screen reader focus survives a new question. */}
      {quiz.problem.choices?.map((choice, index) => (
        <QuizKey
          key={index}
          label={choice}
          isDisabled={areChoicesLocked || submitDelaySec > 0}
          onPress={() => submitChoice(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
