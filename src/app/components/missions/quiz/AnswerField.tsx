import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii } from '../../../../config/theme';
import type { QuizStore } from '../../../../state/quizStore';
import { AppText } from '../../AppText';
import { useKeyHeight } from './QuizKey';

type Props = { store: QuizStore };

/** The digits typed so far, and a caret. */
export function AnswerField({ store }: Props): ReactNode {
  const input = useStore(store, (state) => state.input);
  const height = useKeyHeight();
  return (
    <View
      accessible
      aria-label={`Your answer: ${input || 'empty'}`}
      style={[styles.field, { height }]}
    >
      <AppText
        variant="display"
        color="accent"
        style={{ fontSize: height * 0.6 }}
      >
        {input}
      </AppText>
      <View style={styles.caret} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  caret: {
    width: 3,
    height: '56%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
