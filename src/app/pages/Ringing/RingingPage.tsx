import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIMITED_FONT_SCALE, spacing } from '../../../config/theme';
import { canSnooze } from '../../../domain/session/mercySnooze';
import { getTimeOfDay } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LowVolumeNotice } from '../../components/LowVolumeNotice';
import { MissionChips } from '../../components/MissionChips';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TimeText } from '../../components/TimeText';
import { useNow, useSessionStore } from '../../context/RuntimeContext';
import { useSessionScreen } from '../../hooks/useSessionScreen';
import { PulsingAlarmIcon } from './PulsingAlarmIcon';

const TIME_FONT_TO_WIDTH_RATIO = 0.23;

/** The first screen of a morning. It has no way to stop the sound. */
export function RingingPage(): ReactNode {
  const session = useSessionScreen();
  const startMissions = useSessionStore((state) => state.startMissions);
  const startSnooze = useSessionStore((state) => state.startSnooze);
  const now = useNow();
  const { width } = useWindowDimensions();
  if (!session) return null;

  const { alarm, missions, currentMissionIndex } = session;
  return (
    <Screen
      horizonRatio={0.7}
      sunElevation={currentMissionIndex / missions.length}
    >
      <LowVolumeNotice />
      <ScrollColumn>
        <View style={styles.summary}>
          <PulsingAlarmIcon />
          <TimeText
            time={getTimeOfDay(now)}
            fontSize={Math.min(96, width * TIME_FONT_TO_WIDTH_RATIO)}
          />
          <AppText
            variant="subheading"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            isCentered
          >
            {alarm.label ?? 'Time to get up'}
          </AppText>
          <MissionChips
            missions={missions.slice(currentMissionIndex)}
            isStandalone
          />
        </View>
      </ScrollColumn>
      <Button label="Start missions" onPress={startMissions} />
      {canSnooze(session) && (
        <Button
          variant="secondary"
          label="Mercy snooze · 1 minute"
          onPress={startSnooze}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
});
