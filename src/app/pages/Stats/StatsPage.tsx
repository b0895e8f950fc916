import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import { spacing } from '../../../config/theme';
import { LoadStatusView } from '../../components/LoadStatusView';
import { MessageCard } from '../../components/MessageCard';
import {
  ScrollColumn,
  scrollColumnStyles,
} from '../../components/ScrollColumn';
import { TabScreen } from '../../components/TabScreen';
import { useHistoryStore } from '../../context/RuntimeContext';
import { DurationChart } from './DurationChart';
import { HistoryRow } from './HistoryRow';
import { RecordGrid } from './RecordGrid';

/** The records, the 30-day chart and the history. */
export function StatsPage(): ReactNode {
  const { mornings, loadStatus } = useHistoryStore((state) => state);
  // The list takes several frames to lay out, so the tab appears first.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return <TabScreen title="Stats" />;

  return (
    <TabScreen title="Stats">
      {mornings.length === 0 ? (
        <ScrollColumn>
          <LoadStatusView loadStatus={loadStatus} dataName="history">
            <MessageCard
              icon="sunny"
              title="No mornings yet"
              message="Your first morning will show up here."
            />
          </LoadStatusView>
        </ScrollColumn>
      ) : (
        <FlashList
          data={mornings}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <HistoryRow
              morning={item}
              isFirst={index === 0}
              isLast={index === mornings.length - 1}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <RecordGrid mornings={mornings} />
              <DurationChart mornings={mornings} />
            </View>
          }
          style={scrollColumnStyles.scrollView}
          contentContainerStyle={styles.listContent}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
