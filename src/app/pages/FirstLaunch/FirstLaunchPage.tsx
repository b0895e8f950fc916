import { useTransition, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TitleUnderline } from '../../components/TitleUnderline';
import {
  usePermissionStore,
  useSettingsStore,
} from '../../context/RuntimeContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

/** Explains the alarm permission and asks for it. Home follows, whatever the answer. */
export function FirstLaunchPage(): ReactNode {
  const requestPermission = usePermissionStore(
    (state) => state.requestPermission,
  );
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isRequesting, startRequest] = useTransition();
  const isShortScreen = useIsShortScreen();

  async function promptForPermission(): Promise<void> {
    await requestPermission();
    updateSettings({ permissionsPrompted: true });
  }

  return (
    <Screen phase="dawn" horizonRatio={0.74} sunElevation={0.3}>
      <ScrollColumn>
        <View style={[styles.header, !isShortScreen && styles.tallHeader]}>
          <FittedText role="heading" text="Dawnmaze" maxFontSize={44} />
          <TitleUnderline />
          <AppText isCentered style={styles.tagline}>
            Solve your way out of bed.
          </AppText>
        </View>
        <Card hasRows style={styles.features}>
          <ListRow
            icon="alarm"
            title="Rings through silent mode"
            detail="This is why it asks to set alarms."
          />
          <ListRow
            icon="map"
            title="Stops at the maze exit"
            detail="Clear your missions, then find the way out."
          />
          <ListRow
            icon="shield-checkmark"
            title="Stays on your phone"
            detail="No account, no ads, no internet."
          />
        </Card>
      </ScrollColumn>
      <Button
        label="Allow alarms"
        isDisabled={isRequesting}
        onPress={() => startRequest(promptForPermission)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  tallHeader: { paddingTop: 56, paddingBottom: spacing.xl },
  tagline: { fontSize: 18 },
  features: { paddingVertical: spacing.sm },
});
