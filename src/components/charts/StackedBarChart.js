import { stack } from 'd3-shape';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';
import { ChartAxes } from './ChartAxes';
import { ChartFrame, getImageProps } from './ChartFrame';
import { createPlot, getPointsMaximum } from './plot';
import { describeBars } from './summaries';
import { useMeasuredWidth } from './useMeasuredWidth';

const TOP_INSET = 10;
const BAR_WIDTH_RATIO = 0.8;
const MAX_BAR_WIDTH = 28;
const SEGMENT_GAP = 1;
const CORNER_RADIUS = 1.5;

function createSegmentPath({ left, top, width, height }) {
  const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const createCorner = (xSign, ySign) =>
    `a${radius},${radius} 0 0 1 ${xSign * radius},${ySign * radius}`;

  return (
    `M${left + radius},${top}h${innerWidth}${createCorner(1, 1)}v${innerHeight}` +
    `${createCorner(-1, 1)}h${-innerWidth}${createCorner(-1, -1)}v${-innerHeight}` +
    `${createCorner(1, -1)}z`
  );
}

/** Joins all segments of one series into a single path. `layer` holds `[lower, upper]` by year. */
function createLayerPath({ getX, getY }, years, layer) {
  const width = Math.min((getX(1) - getX(0)) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  return layer
    .map(([lower, upper], index) => ({
      left: getX(years[index]) - width / 2,
      top: getY(upper),
      width,
      height: getY(lower) - getY(upper) - SEGMENT_GAP,
    }))
    .filter(({ height }) => height > 0)
    .map(createSegmentPath)
    .join('');
}

/**
 * One stacked bar for each of the consecutive `years`. `series` is `{ label, color, values }` from
 * the bottom up, with a color token and one dollar value per year.
 */
export const StackedBarChart = memo(function StackedBarChart({ years, series, height = 190 }) {
  const { t } = useTranslation('charts');
  const { colors } = useAppTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const layers = stack()
    .keys(series)
    .value((year, { values }, index) => values[index])(years);
  const totals = years.map((year, index) => ({ year, value: layers.at(-1)?.[index][1] ?? 0 }));
  const plot = createPlot({
    width,
    height,
    topInset: TOP_INSET,
    xDomain: [years[0] - 0.5, years.at(-1) + 0.5],
    maximumValue: getPointsMaximum(totals),
  });
  const labels = series.map(({ label }) => label);

  return (
    <ChartFrame
      width={width}
      height={height}
      onLayout={handleLayout}
      {...getImageProps(describeBars(t, totals, labels))}
    >
      <ChartAxes plot={plot} firstValue={years[0]} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {series.map(({ label, color }, index) => (
          <Path key={label} d={createLayerPath(plot, years, layers[index])} fill={colors[color]} />
        ))}
      </Svg>
    </ChartFrame>
  );
});
