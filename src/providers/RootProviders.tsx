import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ToastHost } from '../app/components/toasts';
import { colors } from '../config/theme';
import type { Services } from '../services/services';
import { RuntimeProvider } from './RuntimeProvider';
import { SplashGate } from './SplashGate';

type Props = { services: Services; children: ReactNode };

/** Every provider that the screens need. */
export function RootProviders({ services, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeProvider services={services}>
          <SplashGate>{children}</SplashGate>
          <ToastHost />
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
