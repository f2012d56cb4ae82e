import {
  createAreaPath,
  createLinePath,
  createPlot,
  findPoint,
  getCoordinates,
  getDomainMaximum,
  selectXLabels,
} from '../../../components/charts/plot';
import { lightColors as colors } from '../../../constants/theme';
import { TONES } from '../../../constants/tones';
import { i18n } from '../../../i18n';
import { resolvePeople } from '../../../utils/describeScenario';
import { getNetWorthPoints } from '../../../utils/netWorthPoints';
import { markup } from './markup';

const SIZE = { width: 720, height: 190, topInset: 10 };

/** Returns `{ x, y, color, label }` for each retirement that lies ahead and inside `points`. */
function listRetirements(plan, plot, points) {
  return resolvePeople(plan).flatMap(({ name, role, hasRetired, retirementYear: year }) => {
    const point = findPoint(points, year);
    if (hasRetired || !point) return [];
    const [[x, y]] = getCoordinates(plot, [point]);
    const label = i18n.t('userData:summary.retires', { name, year });
    return [{ x, y, label, color: colors[TONES[role].color] }];
  });
}

/** Returns the net worth curve as inline SVG, with a marker at each retirement. */
export function renderCurve({ plan, projection, dollarMode }) {
  const points = getNetWorthPoints(projection, dollarMode);
  const xDomain = [points[0].year, points.at(-1).year];
  const maximumValue = getDomainMaximum(points.map(({ value }) => value));
  const plot = createPlot({ ...SIZE, xDomain, maximumValue });
  const coordinates = getCoordinates(plot, points);
  const gridLines = plot.yTicks.map(
    ({ y, label }) => markup`
      <line x1="${plot.left}" x2="${plot.right}" y1="${y}" y2="${y}" stroke="${colors.divider}"/>
      <text x="0" y="${y + 3}">${label}</text>`,
  );
  const yearLabels = selectXLabels(plot, xDomain).map(
    ({ value, x }) =>
      markup`<text x="${x}" y="${plot.bottom + 16}" text-anchor="middle">${value}</text>`,
  );
  const retirements = listRetirements(plan, plot, points);
  const markers = retirements.map(
    ({ x, y, color }) => markup`
      <line x1="${x}" x2="${x}" y1="${y}" y2="${plot.bottom}" stroke="${color}" stroke-opacity="0.5"/>
      <circle cx="${x}" cy="${y}" r="4" fill="${color}" stroke="${colors.surface}" stroke-width="1.5"/>`,
  );
  const legend = retirements.map(
    ({ color, label }) => markup`<span style="color: ${color}">● ${label}</span>`,
  );

  return markup`
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="10" fill="${colors.textSecondary}">
      ${gridLines}${yearLabels}
      <path d="${createAreaPath(coordinates, plot.bottom)}" fill="${colors.chartFill}" fill-opacity="0.12"/>
      <path d="${createLinePath(coordinates)}" fill="none" stroke="${colors.chartPrimary}" stroke-width="2.5" stroke-linecap="round"/>
      ${markers}
    </svg>
    <p class="legend">${legend}</p>`;
}
