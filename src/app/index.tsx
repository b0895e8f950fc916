import type { ReactNode } from 'react';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';

import { colors } from '../config/theme';
import { RootProviders } from '../providers/RootProviders';
import type { Services } from '../services/services';
import { selectVisibleSessionState } from '../state/sessionStore';
import { useSessionStore, useSettingsStore } from './context/RuntimeContext';
import { AlarmEditorPage } from './pages/AlarmEditor/AlarmEditorPage';
import { AlarmListPage } from './pages/AlarmList/AlarmListPage';
import { CompletionPage } from './pages/Completion/CompletionPage';
import { FirstLaunchPage } from './pages/FirstLaunch/FirstLaunchPage';
import { HomePage } from './pages/Home/HomePage';
import { MissionRunnerPage } from './pages/MissionRunner/MissionRunnerPage';
import { PracticePage } from './pages/Practice/PracticePage';
import { RingingPage } from './pages/Ringing/RingingPage';
import { SettingsPage } from './pages/Settings/SettingsPage';
import { SnoozedPage } from './pages/Snoozed/SnoozedPage';
import { StatsPage } from './pages/Stats/StatsPage';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** During a session only its current screen exists, so no navigation can leave it. */
function RootNavigator(): ReactNode {
  const sessionState = useSessionStore(selectVisibleSessionState);
  const isFirstLaunch = useSettingsStore(
    ({ loadStatus, settings }) =>
      loadStatus === 'loaded' && !settings.permissionsPrompted,
  );

  function renderScreens(): ReactNode {
    switch (sessionState) {
      case 'ringing':
        return <Stack.Screen name="Ringing" component={RingingPage} />;
      case 'snoozed':
        return <Stack.Screen name="Snoozed" component={SnoozedPage} />;
      case 'inMissions':
        return (
          <Stack.Screen name="MissionRunner" component={MissionRunnerPage} />
        );
      case 'completed':
        return <Stack.Screen name="Completion" component={CompletionPage} />;
    }
    if (isFirstLaunch) {
      return <Stack.Screen name="FirstLaunch" component={FirstLaunchPage} />;
    }
    return (
      <>
        <Stack.Group screenOptions={{ animation: 'none' }}>
          <Stack.Screen name="Home" component={HomePage} />
          <Stack.Screen name="Alarms" component={AlarmListPage} />
          <Stack.Screen name="Stats" component={StatsPage} />
          <Stack.Screen name="Settings" component={SettingsPage} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'default' }}>
          <Stack.Screen name="AlarmEditor" component={AlarmEditorPage} />
          <Stack.Screen name="Practice" component={PracticePage} />
        </Stack.Group>
      </>
    );
  }

  // The iOS back swipe is off, because react-native-screens can freeze if the
  // editor opens its discard dialog while that swipe is being cancelled.
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        gestureEnabled: false,
      }}
    >
      {renderScreens()}
    </Stack.Navigator>
  );
}

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  return (
    <RootProviders services={services}>
      <StatusBar style="light" />
      <NavigationContainer theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </RootProviders>
  );
}
