import type { ReactNode } from 'react';

import { formatGreeting } from '../../../utils/formatTime';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ScrollColumn } from '../../components/ScrollColumn';
import { StreakCard } from '../../components/StreakCard';
import { TabScreen } from '../../components/TabScreen';
import { useHistoryStore, useNow } from '../../context/RuntimeContext';
import type { PageProps } from '../../routes';
import { LastMorningCard } from './LastMorningCard';
import { NextAlarmCard } from './NextAlarmCard';

/** The next alarm, the streak and the last morning. */
export function HomePage({ navigation }: PageProps<'Home'>): ReactNode {
  const now = useNow();
  const lastMorning = useHistoryStore((state) => state.mornings[0]);
  const openStats = (): void => navigation.navigate('Stats');
  return (
    <TabScreen title={formatGreeting(now)} sunElevation={0}>
      <ScrollColumn>
        <PermissionBanner />
        <NextAlarmCard />
        <StreakCard onPress={openStats} />
        {lastMorning && (
          <LastMorningCard morning={lastMorning} onPress={openStats} />
        )}
      </ScrollColumn>
    </TabScreen>
  );
}
