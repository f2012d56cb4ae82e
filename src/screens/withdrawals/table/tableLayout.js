import { getMilestones } from '../../../engine';
import { sumBy } from '../../../engine/sumBy';
import { formatCurrency } from '../../../utils/format';
import { convertAmount, YEAR_FIGURES } from '../../../utils/yearFigures';

/** Text in the table scales up to this factor, and every size below scales with it. */
export const MAX_FONT_SCALE = 1.6;

const SIZES = { yearWidth: 72, headerHeight: 50, rowHeight: 46, milestoneHeight: 28 };
const MIN_COLUMN_WIDTH = 87;
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 16;
const REQUIRED_COLUMNS = ['federalTax', 'stateTax', 'healthCost', 'netWorth'];

/** Returns `{ name, width }` for the required columns and each that holds an amount. */
function createColumns(plan, { years }, dollarMode, scale) {
  const isRequired = (name) =>
    REQUIRED_COLUMNS.includes(name) ||
    (name === 'conversion' && plan.scenario.strategy === 'rothLadder');

  return Object.entries(YEAR_FIGURES).flatMap(([name, getAmount]) => {
    const maximum = Math.max(...years.map((row) => convertAmount(getAmount(row), row, dollarMode)));
    if (Math.round(maximum) === 0 && !isRequired(name)) return [];
    const textWidth = formatCurrency(maximum).length * CHARACTER_WIDTH + CELL_PADDING;
    return [{ name, width: Math.ceil(Math.max(MIN_COLUMN_WIDTH, textWidth) * scale) }];
  });
}

/**
 * Returns the table's `columns`, its `rows` and `milestones` with the `top` of each, and its sizes,
 * all in points. A milestone lies above the row of its year.
 */
export function createTableLayout({ plan, projection, dollarMode, fontScale }) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const sizes = Object.fromEntries(
    Object.entries(SIZES).map(([name, size]) => [name, Math.ceil(size * scale)]),
  );
  const columns = createColumns(plan, projection, dollarMode, scale);
  const events = getMilestones(plan, projection);
  const rows = [];
  const milestones = [];
  let top = 0;
  for (const row of projection.years) {
    for (const event of events.filter(({ year }) => year === row.year)) {
      milestones.push({ ...event, top });
      top += sizes.milestoneHeight;
    }
    rows.push({ row, top });
    top += sizes.rowHeight;
  }
  const columnsWidth = sumBy(columns, ({ width }) => width);
  return { ...sizes, columns, columnsWidth, rows, milestones, bodyHeight: top };
}
