import { Suspense, use, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../src/app';
import { MessageCard } from '../src/app/components/MessageCard';
import { colors, spacing } from '../src/config/theme';
import { loadDevEnvironment } from './devEnvironment';
import { DevPanel } from './DevPanel';

// react-native-web does not implement this function.
AccessibilityInfo.announceForAccessibilityWithOptions ??=
  AccessibilityInfo.announceForAccessibility;

const environmentPromise = loadDevEnvironment();

function DevApp(): ReactNode {
  const environment = useStore(use(environmentPromise));
  return (
    <DevPanel environment={environment}>
      {environment.appProcess ? (
        <App services={environment.appProcess.services} />
      ) : (
        <View style={styles.closedScreen}>
          <MessageCard
            icon="power"
            title="Dawnmaze is closed"
            message="The next alarm or backup alarm opens it."
            action={{ label: 'Open Dawnmaze', onPress: environment.launchApp }}
          />
        </View>
      )}
    </DevPanel>
  );
}

function DevRoot(): ReactNode {
  return (
    <SafeAreaProvider style={styles.root}>
      <Suspense>
        <DevApp />
      </Suspense>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background },
  closedScreen: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});

registerRootComponent(DevRoot);
