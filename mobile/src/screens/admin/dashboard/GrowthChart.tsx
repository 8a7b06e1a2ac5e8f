import type { Dashboard } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { color } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { fontFamily } from '@/platform/typeface';

const HEIGHT = 360;
/** In less, twelve labels do not fit side by side, so the bars lie down. */
const WIDTH_FOR_COLUMNS = 480;
/** The axis reaches at least this far, so that no step of it is a fraction of a person. */
const AXIS_STEPS = 4;

const theme = {
  background: color.card,
  plotBackground: color.card,
  grid: color.divider,
  axis: color.divider,
  text: color.ink,
  mutedText: color.quiet,
  series: [color.teal],
  typography: { fontFamily, axisLabelSize: 13 },
};

export function GrowthChart({ newMembers }: Pick<Dashboard, 'newMembers'>): ReactElement {
  const [width, setWidth] = useState(0);
  const spokenMonths = newMembers.map(
    ({ month, count }) =>
      `${formatDate(`${month}-01`, { month: 'long', year: 'numeric' })}: ${count}`,
  );
  const most = Math.max(...newMembers.map(({ count }) => count));
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={newMembers.map(({ month, count }) => ({
            month: formatDate(`${month}-01`, { month: 'short' }),
            count,
          }))}
          xKey="month"
          yKey="count"
          width={width}
          height={HEIGHT}
          orientation={width < WIDTH_FOR_COLUMNS ? 'horizontal' : 'vertical'}
          theme={theme}
          yDomain={{ min: 0, max: Math.max(AXIS_STEPS, most * 1.1), nice: true }}
          yTickCount={AXIS_STEPS}
          formatYLabel={String}
          showValuesOnTopOfBars
          accessibilityLabel={spokenMonths.join('; ')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
