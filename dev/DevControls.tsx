import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import { AppText } from '../src/app/components/AppText';
import { Touchable } from '../src/app/components/Touchable';
import { colors, radii, spacing } from '../src/config/theme';
import type { DevEnvironment } from './devEnvironment';

const SKIP_DURATIONS_MS = {
  '+30 s': 30_000,
  '+1 min': millisecondsInMinute,
  '+3 h': 3 * millisecondsInHour,
  '+1 day': millisecondsInDay,
};
const SCHEDULER_MODES = {
  Normal: 'normal',
  Slow: 'slow',
  Fail: 'fail',
} as const;
const PERMISSION_STATUSES = {
  Granted: 'granted',
  Refuse: 'denied',
  'No notifications': 'notificationsDenied',
  'No full screen': 'fullScreenDenied',
} as const;
const CAMERA_MODES = {
  'Doing push-ups': 'pushups',
  Motionless: 'motionless',
  'No body': 'noBody',
  'No frames': 'noFrames',
  'Camera error': 'error',
  'Camera denied': 'denied',
} as const;
const MEDIA_VOLUMES = { Full: 1, Low: 0.1 };

type GroupProps<Value> = {
  title: string;
  /** Keyed by label. */
  options: Record<string, Value>;
  selectedValue?: Value;
  onSelect: (value: Value) => void;
};

type Props = { environment: DevEnvironment; onAction: () => void };

/** The controls of the fake device. */
export function DevControls({ environment, onAction }: Props): ReactNode {
  const { device, forceQuitApp, loadSampleHistory } = environment;
  const state = useStore(device.store);

  function renderGroup<Value>({
    title,
    options,
    selectedValue,
    onSelect,
  }: GroupProps<Value>): ReactNode {
    return (
      <View style={styles.group}>
        <AppText variant="overline" color="accent" style={styles.title}>
          {title}
        </AppText>
        {Object.entries(options).map(([label, value]) => (
          <Touchable
            key={label}
            onPress={() => {
              onSelect(value);
              onAction();
            }}
            style={[
              styles.option,
              value === selectedValue && styles.selectedOption,
            ]}
          >
            <AppText
              variant="captionStrong"
              color={value === selectedValue ? 'dark' : 'text'}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <>
      {renderGroup({
        title: 'Actions',
        options: {
          'Ring next alarm': device.skipToNextAlarm,
          'Force-quit': forceQuitApp,
          'Load sample history': loadSampleHistory,
        },
        onSelect: (runAction) => runAction(),
      })}
      {renderGroup({
        title: `Clock · ${format(device.clock.getNow(), 'EEE d MMM, HH:mm')}`,
        options: SKIP_DURATIONS_MS,
        onSelect: device.clock.skipTime,
      })}
      {renderGroup({
        title: 'Scheduler',
        options: SCHEDULER_MODES,
        selectedValue: state.schedulerMode,
        onSelect: (schedulerMode) => device.store.setState({ schedulerMode }),
      })}
      {renderGroup({
        title: 'Alarm permission',
        options: PERMISSION_STATUSES,
        selectedValue: state.permissionStatus,
        onSelect: device.scheduler.setPermissionStatus,
      })}
      {renderGroup({
        title: 'Camera',
        options: CAMERA_MODES,
        selectedValue: state.cameraMode,
        onSelect: (cameraMode) => device.store.setState({ cameraMode }),
      })}
      {renderGroup({
        title: 'Media volume',
        options: MEDIA_VOLUMES,
        selectedValue: state.mediaVolume,
        onSelect: (mediaVolume) => device.store.setState({ mediaVolume }),
      })}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%' },
  option: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selectedOption: { backgroundColor: colors.accent },
});
