import { getTotalTax } from './calculateProjection';
import { createDollarPair, sumDollars } from './dollars';
import { createTimeline } from './timeline';

const LATE_LIFE_AGE = 85;

function createBalanceFigure(row, isOpening) {
  if (row === undefined) return null;
  const amount = isOpening ? row.openingNetWorth : row.netWorth;
  return { year: row.year, isOpening, ...createDollarPair(amount, row.inflationFactor) };
}

function getUntaxedBalance({ year, balances, unrealizedGains, inflationFactor }) {
  const traditional = balances.k401 + balances.tradIra;
  return {
    year,
    ...createDollarPair(traditional + unrealizedGains, inflationFactor),
    traditional: createDollarPair(traditional, inflationFactor),
    unrealizedGains: createDollarPair(unrealizedGains, inflationFactor),
  };
}

function getLifetimeTax(years) {
  const isStateTaxEstimated = years[0].stateTax !== null;
  return {
    ...sumDollars(years, getTotalTax),
    federal: sumDollars(years, (row) => row.fedTax),
    state: isStateTaxEstimated ? sumDollars(years, (row) => row.stateTax) : null,
    penalty: sumDollars(years, (row) => row.penalty),
  };
}

function getLifetimeHealthCost(years) {
  return {
    ...sumDollars(years, (row) => row.healthCost),
    marketplacePremium: sumDollars(years, (row) => row.marketplacePremium),
    subsidy: sumDollars(years, (row) => row.subsidy),
    medicare: sumDollars(years, (row) => row.medicareCost),
  };
}

/**
 * Returns the headline figures of `projection`. Each amount is `{ today, future }` in dollars. A net
 * worth also has its `year` and `isOpening`, and is null when that year is outside the plan. Age 85
 * and the plan's end refer to the person `youngestPersonId`.
 */
export function getKeyFigures(plan, { years, signal, depletionYear }) {
  const { startYear, endYear, fullRetirementYear, youngest } = createTimeline(plan);
  const getRow = (year) => years[year - startYear];
  return {
    signal,
    depletionYear,
    startYear,
    endYear,
    youngestPersonId: youngest.id,
    netWorthToday: createBalanceFigure(years[0], true),
    netWorthAtRetirement: createBalanceFigure(getRow(fullRetirementYear), true),
    netWorthAt85: createBalanceFigure(getRow(youngest.birthYear + LATE_LIFE_AGE), false),
    netWorthAtEnd: createBalanceFigure(getRow(endYear), false),
    untaxedAtEnd: getUntaxedBalance(getRow(endYear)),
    lifetimeTax: getLifetimeTax(years),
    lifetimeHealthCost: getLifetimeHealthCost(years),
  };
}

/**
 * Returns the path from today's net worth to `figure`, a net worth of `getKeyFigures`, as
 * `{ today, future }` amounts: `opening + ownContributions + employerMatch + growth + reinvested -
 * withdrawals - inflation = closing`. `inflation` is the lost purchasing power; 0 in future dollars.
 */
export function getRollForward({ years }, figure) {
  const rows = years.filter(({ year }) =>
    figure.isOpening ? year < figure.year : year <= figure.year,
  );
  const carriedRows = years.filter(({ year }) => year < figure.year);
  const inflation = carriedRows.reduce((sum, { netWorth, inflationFactor }, index) => {
    return sum + netWorth / inflationFactor - netWorth / years[index + 1].inflationFactor;
  }, 0);
  return {
    yearCount: rows.length,
    opening: createDollarPair(years[0].openingNetWorth, 1),
    ownContributions: sumDollars(rows, (row) => row.ownContributions),
    employerMatch: sumDollars(rows, (row) => row.employerMatch),
    growth: sumDollars(rows, (row) => row.growth),
    reinvested: sumDollars(rows, (row) => row.reinvested),
    withdrawals: sumDollars(rows, (row) => row.totalWithdrawal),
    inflation: { today: inflation, future: 0 },
    closing: { today: figure.today, future: figure.future },
  };
}
