import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import { BarChart } from 'react-native-chart-kit/v2';

import { colors, fonts, spacing } from '../../../config/theme';
import { getItem } from '../../../domain/arrays';
import type { Morning } from '../../../domain/session/session';
import {
  CHART_DAY_COUNT,
  getDailyDurations,
  type DailyDuration,
} from '../../../domain/stats/stats';
import { formatDuration } from '../../../utils/formatTime';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNow } from '../../context/RuntimeContext';

const CHART_HEIGHT = 140;

const chartTheme = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.border,
  axis: colors.border,
  text: colors.secondary,
  mutedText: colors.secondary,
  series: [colors.accent],
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

type Props = { mornings: Morning[] };

function describeChart(days: DailyDuration[]): string {
  const durations = days.map(({ durationSec }) => durationSec).filter(Boolean);
  const summary = `You got up on ${durations.length} of the last ${CHART_DAY_COUNT} days`;
  if (durations.length === 0) return `${summary}.`;
  return `${summary}, in ${formatDuration(Math.min(...durations))} to ${formatDuration(Math.max(...durations))}.`;
}

/** One bar for each of the last 30 days. */
export function DurationChart({ mornings }: Props): ReactNode {
  const days = getDailyDurations(mornings, useNow());
  const [width, setWidth] = useState(0);
  // In minutes, so that the axis ticks fall on round times.
  const bars = days.map(({ dayStart, durationSec }) => ({
    dayStart,
    durationMin: durationSec && durationSec / 60,
  }));

  return (
    <Card>
      <AppText variant="overline" color="accent" role="heading">
        Time to get up · {CHART_DAY_COUNT} days
      </AppText>
      <View
        testID="chart-area"
        style={styles.chartArea}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            accessibilityLabel={describeChart(days)}
            data={bars}
            xKey="dayStart"
            yKey="durationMin"
            width={width}
            height={CHART_HEIGHT}
            theme={chartTheme}
            barRadius={2}
            yTickCount={3}
            showXAxisLabels={false}
            formatYLabel={(minutes) => formatDuration(Math.round(minutes * 60))}
          />
        )}
      </View>
      <View style={styles.axisLabels} aria-hidden>
        <AppText variant="caption" color="secondary">
          {format(getItem(days, 0).dayStart, 'MMM d')}
        </AppText>
        <AppText variant="caption" color="secondary">
          Today
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding that the chart adds around its plot.
  chartArea: {
    height: CHART_HEIGHT,
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.xl,
  },
  axisLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 32,
  },
});
