import { formatCompactCurrency } from '../../utils/format';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { getCoordinates } from './plot';

const CURVE_GAP = 6;
const LABEL_WIDTH = 56;

/** Returns the final value and the label tops that clear the curve across the label's width. */
function measureCurveEnd(plot, points, color) {
  const yValues = getCoordinates(plot, points)
    .filter(([x]) => x >= plot.right - LABEL_WIDTH)
    .map(([, y]) => y);

  return {
    color,
    value: points.at(-1).value,
    topAbove: Math.min(...yValues) - CURVE_GAP - LABEL_HEIGHT,
    topBelow: Math.max(...yValues) + CURVE_GAP,
  };
}

/**
 * Final value of both curves. The higher label sits above its curve and the lower one below, unless
 * it would cross the x-axis; then it sits above too, and the higher label moves up.
 */
export function NetWorthEndLabels({ plot, points, comparisonPoints }) {
  const [upper, lower] = [
    measureCurveEnd(plot, points, 'chartPrimary'),
    measureCurveEnd(plot, comparisonPoints, 'textSecondary'),
  ].sort((first, second) => second.value - first.value);
  const lowerTop = lower.topBelow + LABEL_HEIGHT <= plot.bottom ? lower.topBelow : lower.topAbove;
  const upperTop = Math.min(upper.topAbove, lowerTop - LABEL_HEIGHT);

  return [
    { ...upper, top: upperTop },
    { ...lower, top: lowerTop },
  ].map(({ color, value, top }) => (
    <ChartLabel key={color} color={color} isStrong position={{ top, right: CURVE_GAP }}>
      {formatCompactCurrency(value)}
    </ChartLabel>
  ));
}
