import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { SkyBackground, type SkyProps } from './SkyBackground';
import { TitleUnderline } from './TitleUnderline';

type Props = Pick<SkyProps, 'sunElevation'> & {
  title: string;
  headerAction?: ReactNode;
  children?: ReactNode;
};

/** A screen with a title and the bottom bar. */
export function TabScreen({
  title,
  headerAction,
  sunElevation,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <SkyBackground sunElevation={sunElevation} />
      <View style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.title}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <TitleUnderline />
        </View>
        {headerAction}
      </View>
      <View style={styles.content}>{children}</View>
      <BottomBar />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, gap: 6 },
});
