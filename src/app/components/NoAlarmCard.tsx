import type { ReactNode } from 'react';

import { useAlarmStore } from '../context/RuntimeContext';
import { useAppNavigation } from '../routes';
import { LoadStatusView } from './LoadStatusView';
import { MessageCard } from './MessageCard';

/** The empty state of Home and the alarm list. */
export function NoAlarmCard(): ReactNode {
  const navigation = useAppNavigation();
  const loadStatus = useAlarmStore((state) => state.loadStatus);
  return (
    <LoadStatusView loadStatus={loadStatus} dataName="alarms">
      <MessageCard
        icon="moon"
        title="No alarm set"
        message="Pick a time and the missions that will get you up."
        action={{
          label: 'Set alarm',
          onPress: () => navigation.navigate('AlarmEditor'),
        }}
      />
    </LoadStatusView>
  );
}
