import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { radii, spacing } from '../../../../config/theme';
import type { QuizStore } from '../../../../state/quizStore';
import { Button } from '../../Button';
import { QuizKey, useKeyHeight } from './QuizKey';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['delete', '0', 'submit'],
];

type Props = { store: QuizStore };

function SubmitKey({ store }: Props): ReactNode {
  const isInputEmpty = useStore(store, (state) => state.input === '');
  const delaySec = useStore(store, (state) => state.submitDelaySec);
  const minHeight = useKeyHeight();
  return (
    <Button
      label={delaySec > 0 ? `Wait ${delaySec}` : 'Submit'}
      isDisabled={isInputEmpty || delaySec > 0}
      onPress={store.getState().submitInput}
      style={[styles.submitKey, { minHeight }]}
    />
  );
}

/** The math keypad. Only `SubmitKey` subscribes to the store, so the digit keys render once. */
export const Keypad = memo(function Keypad({ store }: Props): ReactNode {
  const { appendDigit, deleteDigit } = store.getState();

  function renderKey(key: string): ReactNode {
    if (key === 'submit') return <SubmitKey store={store} />;
    if (key === 'delete') {
      return (
        <QuizKey
          label="Delete digit"
          icon="backspace-outline"
          onPress={deleteDigit}
        />
      );
    }
    return <QuizKey label={key} onPress={() => appendDigit(key)} />;
  }

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={styles.cell}>
              {renderKey(key)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  submitKey: { paddingHorizontal: 0, borderRadius: radii.card },
});
