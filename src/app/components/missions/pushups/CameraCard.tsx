import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import {
  colors,
  radii,
  spacing,
  type ColorName,
} from '../../../../config/theme';
import type { PushupStoreState } from '../../../../state/pushupStore';
import { useRuntime } from '../../../context/RuntimeContext';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Icon, type IconName } from '../../Icon';

type CaptionProps = { icon: IconName; color: ColorName; text: string };

function Caption({ icon, color, text }: CaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

type Props = { store: StoreApi<PushupStoreState> };

/** The camera preview, with the detection status and how to position the phone. */
export function CameraCard({ store }: Props): ReactNode {
  const { Preview } = useRuntime().services.poseCamera;
  const isCameraOn = useStore(store, (state) => state.isCameraOn);
  const isBodyVisible = useStore(store, (state) => state.isBodyVisible);
  const { handleFrame, startFallback } = store.getState();

  return (
    <Card style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        {isCameraOn && (
          <Preview
            onFrame={handleFrame}
            onError={() => startFallback('cameraError')}
          />
        )}
      </View>
      {isBodyVisible ? (
        <Caption
          icon="checkmark-circle"
          color="success"
          text="We can see you"
        />
      ) : (
        <>
          <Caption icon="scan" color="accent" text="Looking for you…" />
          <Card>
            <AppText isCentered>
              Stand your phone on the floor, two steps in front of you. Turn a
              light on, and keep your face and hands in view.
            </AppText>
          </Card>
        </>
      )}
      <Caption
        icon="lock-closed"
        color="secondary"
        text="Nothing is recorded or sent"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.cameraBackground,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  captionText: { flexShrink: 1 },
});
