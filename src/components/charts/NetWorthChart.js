import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatCompactCurrency } from '../../utils/format';
import { createHorizontalPan, getAdjustableProps } from './adjustable';
import { ChartFrame, getImageProps } from './ChartFrame';
import { NetWorthPlot } from './NetWorthPlot';
import { createPlot, findPoint, getDomainMaximum } from './plot';
import { describeCurve } from './summaries';
import { useMeasuredWidth } from './useMeasuredWidth';

const TOP_INSET = 38;
const NO_MARKERS = [];

/** Returns `value`, or while `isLocked` the value that it had when the lock began. */
function useLockedValue(value, isLocked) {
  const [lockedValue, setLockedValue] = useState(null);
  if (isLocked && lockedValue === null) setLockedValue(value);
  if (!isLocked && lockedValue !== null) setLockedValue(null);
  return lockedValue ?? value;
}

function createScrubGesture({ getX, left, right }, onSelectYear) {
  const selectYearAt = ({ x }) =>
    onSelectYear(Math.round(getX.invert(Math.max(left, Math.min(x, right)))));

  return Gesture.Race(
    createHorizontalPan().withTestId('chart-scrub').runOnJS(true).onUpdate(selectYearAt),
    Gesture.Tap().runOnJS(true).onStart(selectYearAt),
  );
}

/**
 * Net worth by year. `points` and the dashed `comparisonPoints` are `{ year, value }` arrays in
 * consecutive years; `markers` are `{ year, role, initial }`. With `selectedYear` and
 * `onSelectYear` the chart is scrubbable and shows `tooltip`. `isScaleLocked` freezes the y-axis.
 * `hasEndLabels` prints the final value of both curves and requires `comparisonPoints`.
 */
export function NetWorthChart({
  points,
  comparisonPoints,
  comparisonName,
  markers = NO_MARKERS,
  selectedYear,
  onSelectYear,
  tooltip,
  isScaleLocked = false,
  hasEndLabels = false,
  height = 220,
}) {
  const { t } = useTranslation('charts');
  const [width, handleLayout] = useMeasuredWidth();
  const firstYear = points[0].year;
  const lastYear = points.at(-1).year;
  const values = [...points, ...(comparisonPoints ?? [])].map(({ value }) => value);
  const maximumValue = useLockedValue(getDomainMaximum(values), isScaleLocked);
  const plot = useMemo(
    () =>
      createPlot({
        width,
        height,
        topInset: TOP_INSET,
        xDomain: [firstYear, lastYear],
        maximumValue,
      }),
    [width, height, firstYear, lastYear, maximumValue],
  );
  const gesture = useMemo(
    () => onSelectYear && createScrubGesture(plot, onSelectYear),
    [plot, onSelectYear],
  );
  const selectedPoint = findPoint(points, selectedYear);
  const summary = describeCurve(t, points, comparisonPoints, comparisonName);
  const accessibilityProps = selectedPoint
    ? getAdjustableProps({
        label: summary,
        value: selectedYear,
        valueText: t('netWorth.selection', {
          year: selectedYear,
          amount: formatCompactCurrency(selectedPoint.value),
          ages: tooltip,
        }),
        minimum: firstYear,
        maximum: lastYear,
        onChange: onSelectYear,
      })
    : getImageProps(summary);

  const chart = (
    <ChartFrame width={width} height={height} onLayout={handleLayout} {...accessibilityProps}>
      <NetWorthPlot
        plot={plot}
        points={points}
        comparisonPoints={comparisonPoints}
        markers={markers}
        selectedPoint={selectedPoint}
        tooltip={tooltip}
        hasEndLabels={hasEndLabels}
      />
    </ChartFrame>
  );

  if (!gesture) return chart;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{chart}</View>
    </GestureDetector>
  );
}
