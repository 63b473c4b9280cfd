import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { useTheme } from '../../../context/ThemeContext';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { fonts, spacing } from '../../../styles';
import { BarValue, CaffeineBar, ChartLines } from './ChartMarks';

const CHART_HEIGHT = 204;
const NARROW_CHART_WIDTH = 320;
// Leaves room above the tallest bar for its value and the limit's label.
const AXIS_HEADROOM_FACTOR = 1.22;
// A day of 0 mg is a success, so it still gets a visible bar.
const MIN_BAR_FRACTION = 0.025;
const MAX_LABELLED_BAR_COUNT = 7;

/** `bars` is the result of `listChartBars`, and `summary` is for screen readers. */
export function CaffeineChart({ bars, limitMg, summary }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();

  const axisMaxMg = AXIS_HEADROOM_FACTOR * Math.max(limitMg, ...bars.map(bar => bar.caffeineMg));
  const data = bars.map(bar => ({
    ...bar,
    plottedMg: Math.max(bar.caffeineMg, MIN_BAR_FRACTION * axisMaxMg),
  }));
  const chartTheme = {
    background: colors.card,
    plotBackground: colors.card,
    mutedText: colors.muted,
    typography: { fontFamily: fonts.regular, axisLabelSize: width < NARROW_CHART_WIDTH ? 11 : 12 },
  };

  // chart-kit has no reference line, so the last bar also draws the lines, on top of all the bars.
  function renderBar({ bar }) {
    const limitY = bar.baselineY - (limitMg * bar.height) / bar.value;
    return (
      <>
        <CaffeineBar bar={bar} />
        {bars.length <= MAX_LABELLED_BAR_COUNT && <BarValue bar={bar} limitY={limitY} />}
        {bar.dataIndex === bars.length - 1 && (
          <ChartLines width={width} baselineY={bar.baselineY} limitY={limitY} limitMg={limitMg} />
        )}
      </>
    );
  }

  return (
    <View style={styles.chart} onLayout={handleLayout}>
      {width > 0 && (
        <BarChart
          data={data}
          xKey="key"
          yKey="plottedMg"
          yDomain={[0, axisMaxMg]}
          width={width}
          height={CHART_HEIGHT}
          theme={chartTheme}
          barWidthRatio={0.78}
          labelStrategy="show"
          formatXLabel={(key, index) => bars[index].label}
          // chart-kit reserves the width of the y labels even when they are hidden.
          formatYLabel={() => ''}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          renderBar={renderBar}
          accessibilityLabel={summary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // chart-kit adds its own horizontal padding, which replaces the card's.
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.lg },
});
