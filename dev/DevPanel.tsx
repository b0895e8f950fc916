import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../src/app/components/AppText';
import { Icon } from '../src/app/components/Icon';
import { colors, spacing } from '../src/config/theme';
import { DevControls } from './DevControls';
import type { DevEnvironment } from './devEnvironment';

type Props = { environment: DevEnvironment; children: ReactNode };

/** A thin bar above the app, so that it covers no control. Pressing it expands the controls. */
export function DevPanel({ environment, children }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <SafeAreaView edges={['top']} style={styles.fill}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.bar}
      >
        <AppText variant="captionStrong" color="muted" allowFontScaling={false}>
          Dev
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={13}
          color="muted"
        />
      </Pressable>
      <View style={styles.fill}>
        {children}
        {isExpanded && (
          <ScrollView
            style={styles.panel}
            contentContainerStyle={styles.panelContent}
          >
            <DevControls
              environment={environment}
              onAction={() => setIsExpanded(false)}
            />
          </ScrollView>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: spacing.lg,
  },
  panel: {
    position: 'absolute',
    width: '100%',
    maxHeight: '100%',
    backgroundColor: colors.dark,
  },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
