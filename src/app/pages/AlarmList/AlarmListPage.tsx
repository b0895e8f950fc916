import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../config/theme';
import { IconButton } from '../../components/IconButton';
import { NoAlarmCard } from '../../components/NoAlarmCard';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TabScreen } from '../../components/TabScreen';
import { useAlarmStore } from '../../context/RuntimeContext';
import type { PageProps } from '../../routes';
import { AlarmListItem } from './AlarmListItem';

/** Every alarm, in order of time. */
export function AlarmListPage({ navigation }: PageProps<'Alarms'>): ReactNode {
  const alarms = useAlarmStore((state) => state.alarms);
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
      <ScrollColumn>
        <PermissionBanner />
        {alarms.length === 0 && <NoAlarmCard />}
        {alarms.map((alarm) => (
          <AlarmListItem key={alarm.id} alarm={alarm} />
        ))}
      </ScrollColumn>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radii.pill, backgroundColor: colors.accent },
});
