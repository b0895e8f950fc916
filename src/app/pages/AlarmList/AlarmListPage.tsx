import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { colors, radii } from '../../../config/theme';
import { IconButton } from '../../components/IconButton';
import { NoAlarmCard } from '../../components/NoAlarmCard';
import { PermissionBanner } from '../../components/PermissionBanner';
import { scrollColumnStyles } from '../../components/ScrollColumn';
import { TabScreen } from '../../components/TabScreen';
import {
  useAlarmStore,
  usePermissionStore,
} from '../../context/RuntimeContext';
import type { PageProps } from '../../routes';
import { AlarmListItem } from './AlarmListItem';

/** The cards beyond these render after the screen has appeared. */
const VISIBLE_ALARM_COUNT = 5;

/** Every alarm, in order of time. */
export function AlarmListPage({ navigation }: PageProps<'Alarms'>): ReactNode {
  const alarms = useAlarmStore((state) => state.alarms);
  const hasPermission = usePermissionStore(
    (state) => state.status === 'granted',
  );
  return (
    <TabScreen
      title="Alarms"
      headerAction={
        <IconButton
          icon="add"
          label="Add alarm"
          color="dark"
          onPress={() => navigation.navigate('AlarmEditor')}
          style={styles.addButton}
        />
      }
    >
      <FlatList
        data={alarms}
        renderItem={({ item }) => <AlarmListItem alarm={item} />}
        initialNumToRender={VISIBLE_ALARM_COUNT}
        // A header that renders nothing would still add a gap above the first card.
        ListHeaderComponent={hasPermission ? null : PermissionBanner}
        ListEmptyComponent={NoAlarmCard}
        style={scrollColumnStyles.scrollView}
        contentContainerStyle={scrollColumnStyles.content}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radii.pill, backgroundColor: colors.accent },
});
