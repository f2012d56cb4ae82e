import { formatCompactCurrency } from '../../utils/format';

function findPeak(points) {
  return points.reduce((peak, point) => (point.value > peak.value ? point : peak));
}

function getRangeValues(points) {
  const describePoint = ({ year, value }) => ({ year, amount: formatCompactCurrency(value) });
  return {
    first: describePoint(points[0]),
    peak: describePoint(findPeak(points)),
    last: describePoint(points.at(-1)),
  };
}

/** Spoken summary of a net worth curve. `t` is bound to the `charts` namespace. */
export function describeCurve(t, points, comparisonPoints, comparisonName) {
  const summary = t('netWorth.summary', getRangeValues(points));
  if (!comparisonPoints) return summary;
  const comparison = t('netWorth.comparison', {
    name: comparisonName ?? t('netWorth.defaultComparisonName'),
    amount: formatCompactCurrency(comparisonPoints.at(-1).value),
  });
  return `${summary} ${comparison}`;
}

/** Spoken summary of stacked bars, from each year's total and the names of the series. */
export function describeBars(t, totals, seriesLabels) {
  return t('bars.summary', { ...getRangeValues(totals), sources: seriesLabels.join(', ') });
}
