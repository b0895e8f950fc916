import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { SkyBackground, type SkyProps } from './SkyBackground';

type Props = SkyProps & { children: ReactNode };

/** A screen without the bottom bar: a padded column inside the safe area, over the sky. */
export function Screen({ children, ...skyProps }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const gap = useIsShortScreen() ? spacing.sm : spacing.md;
  return (
    <View style={styles.screen}>
      <SkyBackground {...skyProps} />
      <View
        style={[
          styles.content,
          {
            gap,
            paddingTop: Math.max(insets.top, gap),
            paddingBottom: insets.bottom + gap,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, paddingHorizontal: spacing.lg },
});
