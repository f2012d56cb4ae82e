import { getKeyFigures, itemizeYear } from '../../engine';
import { formatCurrency } from '../../utils/format';
import { convertAmount } from '../../utils/yearFigures';

/**
 * Returns what every builder reads. `createLine(key, amount, params)` makes a line from the text
 * `lines.<key>` and the optional `hints.<key>`.
 */
export function createContext({ plan, projection, dollarMode, i18n }) {
  const t = i18n.getFixedT(null, 'explanations');
  const findText = (key, params) =>
    i18n.exists(key, { ns: 'explanations', ...params }) ? t(key, params) : undefined;

  return {
    t,
    findText,
    plan,
    projection,
    dollarMode,
    keyFigures: getKeyFigures(plan, projection),
    stateName: t(`forms:states.${plan.household.stateCode}`),
    getName: (personId) => plan.people.find(({ id }) => id === personId).displayLabel,
    createLine: (key, amount, params) => ({
      label: t(`lines.${key}`, params),
      hint: findText(`hints.${key}`, params),
      amount,
    }),
  };
}

/**
 * Adds the engine's itemization of `year` to `context`. Its `createLine` and `formatAmount` take
 * that year's dollars and convert them to the dollar mode.
 */
export function createYearContext(context, year) {
  const details = itemizeYear(context.plan, year);
  const convertDollars = (amount) => convertAmount(amount, details.row, context.dollarMode);

  return {
    ...context,
    year,
    details,
    row: details.row,
    convertDollars,
    formatAmount: (amount) => formatCurrency(convertDollars(amount)),
    createLine: (key, amount, params) =>
      context.createLine(key, convertDollars(amount), { year, ...params }),
  };
}
