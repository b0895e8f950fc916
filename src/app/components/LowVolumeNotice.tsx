import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { useRuntimeStore } from '../context/RuntimeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MESSAGE = 'Turn the volume up';

/** Visible while the media volume is too low for the ringer to postpone the backup alarm. */
export function LowVolumeNotice(): ReactNode {
  const isVolumeLow = useRuntimeStore((state) => state.isVolumeLow);
  useAnnouncement(isVolumeLow ? MESSAGE : undefined);
  if (!isVolumeLow) return null;
  return (
    <View role="alert" style={styles.notice}>
      <Icon name="volume-high" size={16} color="dark" />
      <AppText variant="captionStrong" color="dark">
        {MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.banner,
  },
});
