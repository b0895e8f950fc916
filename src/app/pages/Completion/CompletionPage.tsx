import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSION_ICONS, MISSION_NAMES } from '../../../config/missions';
import { spacing } from '../../../config/theme';
import { getItem } from '../../../domain/arrays';
import { formatResultDetail } from '../../../utils/formatMission';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { StreakCard } from '../../components/StreakCard';
import { useSessionStore } from '../../context/RuntimeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

/** The summary of the morning that has just been completed. */
export function CompletionPage(): ReactNode {
  const session = useSessionStore((state) => state.completedSession);
  const dismissCompletion = useSessionStore((state) => state.dismissCompletion);
  const isShortScreen = useIsShortScreen();
  useAndroidBackButton(dismissCompletion);
  if (!session) return null;

  const { durationSec, results, missions } = session;
  return (
    <Screen phase="day" horizonRatio={0.83} sunElevation={1}>
      <ScrollColumn>
        <View accessible style={!isShortScreen && styles.tallHeader}>
          <AppText variant="title" isCentered>
            You’re up!
          </AppText>
          {durationSec !== undefined && (
            <>
              <FittedText
                text={formatDuration(durationSec)}
                maxFontSize={isShortScreen ? 52 : 72}
              />
              <AppText isCentered>from first ring to maze exit</AppText>
            </>
          )}
        </View>
        <StreakCard />
        <Card hasRows style={styles.results}>
          {results.map((result, index) => (
            <ListRow
              key={result.id}
              icon={MISSION_ICONS[result.type]}
              title={MISSION_NAMES[result.type]}
              detail={formatResultDetail(result, getItem(missions, index))}
            >
              <Icon name="checkmark" color="text" />
            </ListRow>
          ))}
        </Card>
      </ScrollColumn>
      <Button label="Done" onPress={dismissCompletion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallHeader: { marginTop: 36 },
  results: { paddingVertical: spacing.sm },
});
