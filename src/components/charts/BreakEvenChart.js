import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';

import { formatCompactCurrency } from '../../utils/format';
import { useAppTheme } from '../theme/useAppTheme';
import { ChartAxes } from './ChartAxes';
import { ChartFrame, getImageProps } from './ChartFrame';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartLabel';
import { DashedLine, Dot, SolidLine } from './ChartShapes';
import { createPlot, getDomainMaximum } from './plot';
import { useMeasuredWidth } from './useMeasuredWidth';

const TOP_INSET = 12;

/** Returns the coordinates of one cumulative series, from the last age at which it is still 0. */
function getSeriesCoordinates({ getX, getY }, points, key) {
  const firstPaidIndex = points.findIndex((point) => point[key] > 0);
  return points
    .slice(Math.max(0, firstPaidIndex - 1))
    .map((point) => [getX(point.age), getY(point[key])]);
}

/** Returns the crossing point and the polygon between the two lines to its right. */
function getCrossing(plot, points, breakEvenAge) {
  const getEarlyTotal = scaleLinear(
    points.map(({ age }) => age),
    points.map(({ earlyTotal }) => earlyTotal),
  );
  const x = plot.getX(breakEvenAge);
  const y = plot.getY(getEarlyTotal(breakEvenAge));
  const laterPoints = points.filter(({ age }) => age > breakEvenAge);
  const polygon = [
    [x, y],
    ...getSeriesCoordinates(plot, laterPoints, 'lateTotal'),
    ...getSeriesCoordinates(plot, laterPoints, 'earlyTotal').reverse(),
  ];
  return { x, y, polygon: polygon.join(' ') };
}

/**
 * Cumulative benefits of claiming at `earlyAge` (dashed) and at `lateAge` (solid). `points` are
 * `{ age, earlyTotal, lateTotal }` in ascending age. `breakEvenAge` is in years, may have a
 * fraction, and is null when the lines do not cross.
 */
export function BreakEvenChart({ points, earlyAge, lateAge, breakEvenAge, height = 150 }) {
  const { t } = useTranslation('charts');
  const { colors } = useAppTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const firstAge = points[0].age;
  const last = points.at(-1);
  const plot = createPlot({
    width,
    height,
    topInset: TOP_INSET,
    xDomain: [firstAge, last.age],
    maximumValue: getDomainMaximum([last.earlyTotal, last.lateTotal]),
  });
  const hasCrossing = breakEvenAge !== null && breakEvenAge <= last.age;
  const crossing = hasCrossing && getCrossing(plot, points, breakEvenAge);
  const crossingAge = hasCrossing ? Math.floor(breakEvenAge) : undefined;
  const summary = t(hasCrossing ? 'breakEven.summary' : 'breakEven.summaryWithoutCrossing', {
    earlyAge,
    lateAge,
    crossingAge,
    lastAge: last.age,
    earlyAmount: formatCompactCurrency(last.earlyTotal),
    lateAmount: formatCompactCurrency(last.lateTotal),
  });

  return (
    <ChartFrame width={width} height={height} onLayout={handleLayout} {...getImageProps(summary)}>
      <ChartAxes
        plot={plot}
        firstValue={firstAge}
        firstLabel={t('breakEven.firstAge', { age: firstAge })}
        highlightedValue={crossingAge}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {crossing && (
          <>
            <Polygon points={crossing.polygon} fill={colors.chartFill} fillOpacity={0.16} />
            <Line
              x1={crossing.x}
              x2={crossing.x}
              y1={TOOLTIP_HEIGHT}
              y2={plot.bottom}
              stroke={colors.outline}
            />
          </>
        )}
        <DashedLine coordinates={getSeriesCoordinates(plot, points, 'earlyTotal')} />
        <SolidLine
          coordinates={getSeriesCoordinates(plot, points, 'lateTotal')}
          color={colors.chartPrimary}
        />
        {crossing && <Dot x={crossing.x} y={crossing.y} color={colors.chartPrimary} radius={6} />}
      </Svg>
      {crossing && (
        <ChartTooltip
          x={crossing.x}
          chartWidth={width}
          text={t('breakEven.tooltip', { age: crossingAge })}
        />
      )}
    </ChartFrame>
  );
}
