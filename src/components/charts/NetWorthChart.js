import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCompactCurrency } from '../../utils/format';
import { getAdjustableProps } from './adjustable';
import { ChartFrame, getImageProps } from './ChartFrame';
import { NetWorthPlot } from './NetWorthPlot';
import { createPlot, extendLockedMaximum, findPoint, getPointsMaximum } from './plot';
import { ScrubArea } from './ScrubArea';
import { describeCurve } from './summaries';
import { useMeasuredWidth } from './useMeasuredWidth';

const TOP_INSET = 38;
const NO_MARKERS = [];

/** Returns `value`, or while `isLocked` the last value from before the lock. */
function useLockedValue(value, isLocked) {
  const [lastValue, setLastValue] = useState(value);
  if (!isLocked && value !== lastValue) setLastValue(value);
  return isLocked ? lastValue : value;
}

/**
 * Net worth by year. `points` and the dashed `comparisonPoints` are `{ year, value }` arrays in
 * consecutive years; `markers` are `{ year, role, initial }`. With `selectedYear` and
 * `onSelectYear` the chart is scrubbable and shows `tooltip`. `isScaleLocked` holds the y-axis.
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
  const settledPoints = useLockedValue(points, isScaleLocked);
  const maximumValue = extendLockedMaximum(
    getPointsMaximum([...settledPoints, ...(comparisonPoints ?? [])]),
    getPointsMaximum(points),
  );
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
  const selectedPoint = findPoint(points, selectedYear);
  const summary = useMemo(
    () => describeCurve(t, settledPoints, comparisonPoints, comparisonName),
    [t, settledPoints, comparisonPoints, comparisonName],
  );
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

  return (
    <ChartFrame
      width={width}
      height={height}
      onLayout={handleLayout}
      overlay={onSelectYear && <ScrubArea plot={plot} onSelectYear={onSelectYear} />}
      {...accessibilityProps}
    >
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
}
