import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useStore } from 'zustand';

import { spacing } from '../../../../config/theme';
import {
  FALLBACK_MISSION,
  type PushupProgress,
} from '../../../../domain/session/missionProgress';
import {
  createPushupStore,
  type PushupStoreState,
} from '../../../../state/pushupStore';
import type { MissionActions } from '../../../../state/sessionStore';
import { useRuntime, useRuntimeStore } from '../../../context/RuntimeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { CameraCard } from './CameraCard';

const FALLBACK_LABEL = `Do ${FALLBACK_MISSION.count} hard math problems instead`;

type Props = { progress: PushupProgress; actions: MissionActions };

function selectCue({ isBodyVisible, phase }: PushupStoreState): string {
  if (!isBodyVisible) return 'Get into position';
  return phase === 'down' ? 'Now push up' : 'Go down';
}

function emitPushupFeedback(
  state: PushupStoreState,
  previous: PushupStoreState,
): void {
  if (state.repCount > previous.repCount) {
    void impactAsync(ImpactFeedbackStyle.Heavy);
    AccessibilityInfo.announceForAccessibility(String(state.repCount));
  } else if (selectCue(state) !== selectCue(previous) && state.isCameraOn) {
    AccessibilityInfo.announceForAccessibility(selectCue(state));
  }
}

/** The push-up mission. The camera and its timeouts run only in the foreground. */
export function PushupMission({ progress, actions }: Props): ReactNode {
  const { services } = useRuntime();
  const [store] = useState(() =>
    createPushupStore(services, progress, actions),
  );
  const isForeground = useRuntimeStore((state) => state.isForeground);
  const cue = useStore(store, selectCue);
  const isFallbackOffered = useStore(store, (state) => state.isFallbackOffered);
  const isShortScreen = useIsShortScreen();

  useEffect(
    () => (isForeground ? store.getState().start() : undefined),
    [store, isForeground],
  );
  useAnnouncement(
    isFallbackOffered ? `New button: ${FALLBACK_LABEL}` : undefined,
  );
  useEffect(() => store.subscribe(emitPushupFeedback), [store]);

  return (
    <>
      <CameraCard store={store} />
      <Card accessible style={styles.counter}>
        <AppText variant="subheading" color="secondary">
          <AppText
            variant="display"
            style={{ fontSize: isShortScreen ? 40 : 64 }}
          >
            {progress.repCount}
          </AppText>
          {` / ${progress.targetCount}`}
        </AppText>
        <AppText variant="subheading">{cue}</AppText>
      </Card>
      <View style={[styles.footer, !isShortScreen && styles.tallFooter]}>
        {isFallbackOffered && (
          <Button
            variant="secondary"
            label={FALLBACK_LABEL}
            onPress={() => store.getState().startFallback('userRequest')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { justifyContent: 'flex-end' },
  tallFooter: { height: '24%' },
});
