import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../config/theme';
import type { Problem } from '../../../../domain/quiz/problem';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AppText } from '../../AppText';
import { FittedText } from '../../FittedText';
import { QUESTION_HEADINGS, spellOperators } from './quizText';

type Props = { problem: Problem };

/** A problem's text, below its question if it has one. */
export function ProblemPrompt({ problem: { kind, prompt } }: Props): ReactNode {
  const isShortScreen = useIsShortScreen();
  const heading = QUESTION_HEADINGS[kind];
  return (
    <View style={styles.prompt}>
      {heading && (
        <AppText variant={isShortScreen ? 'label' : 'subheading'} isCentered>
          {heading}
        </AppText>
      )}
      {kind === 'oddOneOut' ? (
        <AppText
          testID="prompt"
          variant={isShortScreen ? 'button' : 'heading'}
          isCentered
        >
          {prompt}
        </AppText>
      ) : (
        <FittedText
          testID="prompt"
          aria-label={spellOperators(prompt)}
          text={prompt}
          maxFontSize={isShortScreen ? 34 : 44}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs },
});
