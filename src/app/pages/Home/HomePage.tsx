import type { ReactNode } from 'react';

import { formatGreeting } from '../../../utils/formatTime';
import { PermissionBanner } from '../../components/PermissionBanner';
import { ScrollColumn } from '../../components/ScrollColumn';
import { StreakCard } from '../../components/StreakCard';
import { TabScreen } from '../../components/TabScreen';
import { useNow } from '../../context/RuntimeContext';
import type { PageProps } from '../../routes';
import { LastMorningCard } from './LastMorningCard';
import { NextAlarmCard } from './NextAlarmCard';

/** The next alarm, the streak and the last morning. */
export function HomePage({ navigation }: PageProps<'Home'>): ReactNode {
  const now = useNow();
  const openStats = (): void => navigation.navigate('Stats');
  return (
    <TabScreen title={formatGreeting(now)} sunElevation={0}>
      <ScrollColumn>
        <PermissionBanner />
        <NextAlarmCard />
        <StreakCard onPress={openStats} />
        <LastMorningCard onPress={openStats} />
      </ScrollColumn>
    </TabScreen>
  );
}
