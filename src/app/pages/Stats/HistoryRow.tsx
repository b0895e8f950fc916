import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MISSION_NAMES } from '../../../config/missions';
import { spacing } from '../../../config/theme';
import {
  getCompletedResults,
  type Morning,
} from '../../../domain/session/session';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormattedTimestamp } from '../../hooks/useFormattedTimestamp';

type Props = { morning: Morning; isFirst: boolean; isLast: boolean };

function formatDetail(morning: Morning): string {
  const missionNames = getCompletedResults(morning).map(
    ({ type }) => MISSION_NAMES[type],
  );
  return [missionNames.join(', '), morning.mercyUsed && 'mercy snooze']
    .filter(Boolean)
    .join(' · ');
}

/** One morning. The list recycles rows, so each draws its own slice of the history card. */
export function HistoryRow({ morning, isFirst, isLast }: Props): ReactNode {
  const { scheduledAt, state, durationSec } = morning;
  const { day, time } = useFormattedTimestamp(scheduledAt);

  return (
    <Card
      hasRows
      style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}
    >
      {isFirst ? (
        <AppText
          variant="overline"
          color="accent"
          role="heading"
          style={styles.heading}
        >
          History
        </AppText>
      ) : (
        <Divider />
      )}
      <View accessible>
        <ListRow title={`${day}, ${time}`} detail={formatDetail(morning)}>
          {state === 'completed' ? (
            <AppText variant="bodyStrong">
              {durationSec ? formatDuration(durationSec) : 'Finished'}
            </AppText>
          ) : (
            <AppText color="error">Not finished</AppText>
          )}
        </ListRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  openTop: {
    paddingTop: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  heading: { marginTop: spacing.md },
});
