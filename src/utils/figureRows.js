// A side is `{ people, figures }`: a plan's people and the result of `getKeyFigures` for it.
import { i18n } from '../i18n';
import { getShortName } from './describeScenario';
import { formatCompactCurrency, formatCompactDifference } from './format';

const getText = (key, values) => i18n.t(`scenarios:figures.${key}`, values);

const hasRetired = ({ figures }) => figures.netWorthAtRetirement?.year === figures.startYear;

function getLabel(figure, sides) {
  const [{ people, figures }] = sides;
  const isSamePerson = sides.every(
    (side) => side.figures.youngestPersonId === figures.youngestPersonId,
  );
  if (figure !== 'netWorthAt85' || people.length === 1 || !isSamePerson) return getText(figure);
  const youngest = people.find(({ id }) => id === figures.youngestPersonId);
  return getText('personAt85', { name: getShortName(youngest) });
}

function getCaption(figure, amounts) {
  if (figure === 'lifetimeTax') {
    return amounts.some(({ state }) => state === null) ? getText('federalOnly') : null;
  }
  const [first, second] = new Set(amounts.map(({ year }) => year));
  return second ? getText('years', { first, second }) : String(first);
}

function listDepletionRows(sides) {
  const values = sides.map(({ figures }) =>
    figures.signal === 'red' ? String(figures.depletionYear) : null,
  );
  if (!values.some(Boolean)) return [];
  return [{ id: 'depletion', label: getText('depletion'), values, difference: null }];
}

/**
 * Returns `{ id, label, caption, values, difference }` for each key figure that one of the one or
 * two `sides` has. A value is null outside its plan, and `difference` is the first less the second,
 * as rounded. With `isOverTime` the sides are in date order: `difference` is the second less the
 * first, and the opening net worth is listed, as it also is once everyone has retired.
 */
export function listFigureRows(sides, { dollarMode, isOverTime = false }) {
  const isRetired = sides.every(hasRetired);
  const figureNames = [
    (isOverTime || isRetired) && 'netWorthToday',
    !isRetired && 'netWorthAtRetirement',
    'netWorthAt85',
    'netWorthAtEnd',
    'lifetimeTax',
  ].filter((figure) => figure && sides.some(({ figures }) => figures[figure]));

  const amountRows = figureNames.map((figure) => {
    const amounts = sides.map(({ figures }) => figures[figure]);
    const [minuend, subtrahend] = isOverTime ? [amounts[1], amounts[0]] : amounts;
    return {
      id: figure,
      label: getLabel(figure, sides),
      caption: getCaption(figure, amounts.filter(Boolean)),
      values: amounts.map((amount) => amount && formatCompactCurrency(amount[dollarMode])),
      difference:
        minuend && subtrahend
          ? formatCompactDifference(minuend[dollarMode], subtrahend[dollarMode])
          : null,
    };
  });
  return [...amountRows, ...listDepletionRows(sides)];
}
