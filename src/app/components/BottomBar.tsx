import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useRoute } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, LIMITED_FONT_SCALE, spacing } from '../../config/theme';
import { useAppNavigation } from '../routes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The `tab` role has no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Alarms', icon: 'alarm' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

/** Switches between the four top-level screens. */
export function BottomBar(): ReactNode {
  const navigation = useAppNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();

  /** Only Home stays mounted below another tab, so the back button returns to it. */
  function openTab(name: (typeof TABS)[number]['name']): void {
    if (name === route.name) return;
    if (name === 'Home') navigation.popTo(name);
    else if (route.name === 'Home') navigation.navigate(name);
    else navigation.replace(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === route.name;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => openTab(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.dark },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
