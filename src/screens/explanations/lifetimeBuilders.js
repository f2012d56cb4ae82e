import { createTimeline, getTaxYears, sumDollars } from '../../engine';
import { sumBy } from '../../engine/sumBy';
import { INCOME_FIGURES, YEAR_FIGURES } from '../../utils/yearFigures';

const YEARS_PER_DECADE = 10;

export function explainLifetimeTax({ t, plan, keyFigures, dollarMode, createLine }) {
  const { startYear, endYear, lifetimeTax } = keyFigures;
  const lines = [
    { ...createLine('federalTax', lifetimeTax.federal[dollarMode]), isRequired: true },
    { ...createLine('stateTax', lifetimeTax.state?.[dollarMode] ?? null), isRequired: true },
    createLine('penalty', lifetimeTax.penalty[dollarMode]),
  ];
  return {
    title: t('titles.lifetimeTax'),
    amount: lifetimeTax[dollarMode],
    sentence: t('lifetime.tax', { startYear, endYear }),
    groups: [{ lines, total: createLine('lifetimeTax', lifetimeTax[dollarMode]) }],
    tip: t('tax.rules', { taxYear: getTaxYears(plan.household.stateCode).federal }),
    articleId: 'federalTax',
  };
}

export function explainLifetimeHealthCost({ t, keyFigures, dollarMode, createLine }) {
  const { endYear, lifetimeHealthCost: cost } = keyFigures;
  const lines = [
    createLine('marketplacePremiums', cost.marketplacePremium[dollarMode]),
    createLine('subsidies', -cost.subsidy[dollarMode]),
    createLine('medicarePremiums', cost.medicare[dollarMode]),
  ];
  return {
    title: t('titles.lifetimeHealthCost'),
    amount: cost[dollarMode],
    sentence: t('lifetime.healthCost', { endYear }),
    groups: [{ lines, total: createLine('lifetimeHealthCost', cost[dollarMode]) }],
    tip: t('health.tip'),
    articleId: 'health',
  };
}

/** Returns the rows from the first retirement on, or every row if nobody retires in the plan. */
export function getIncomeChartRows(plan, { years }) {
  const { firstRetirementYear } = createTimeline(plan);
  const rows = years.filter(({ year }) => year >= firstRetirementYear);
  return rows.length > 0 ? rows : years;
}

export function explainIncomeChart({ t, plan, projection, dollarMode, createLine }) {
  const rows = getIncomeChartRows(plan, projection);
  const period = { startYear: rows[0].year, endYear: rows.at(-1).year };
  const lines = Object.entries(INCOME_FIGURES).map(([name, getAmount]) => ({
    label: t(`withdrawals:series.${name}`),
    amount: sumDollars(rows, getAmount)[dollarMode],
  }));
  const total = sumBy(lines, ({ amount }) => amount);
  return {
    title: t('withdrawals:chart.title'),
    sentence: t('lifetime.income'),
    groups: [{ title: t('groups.period', period), lines, total: createLine('allIncome', total) }],
    articleId: 'strategies',
  };
}

function splitByDecade(rows) {
  const decades = [];
  for (const row of rows) {
    if (decades.length === 0 || row.year % YEARS_PER_DECADE === 0) decades.push([]);
    decades.at(-1).push(row);
  }
  return decades;
}

/** Explains the table column `name`, with its total over the plan where a total has a meaning. */
export function explainColumn({ t, projection, dollarMode, stateName, createLine }, name) {
  const { years } = projection;
  const getAmount = YEAR_FIGURES[name];
  const title = t(`withdrawals:columns.${name}`);
  if (name === 'year' || name === 'netWorth') return { title, sentence: t(`columns.${name}`) };
  if (getAmount(years[0]) === null) {
    return { title, sentence: t('tax.stateNotEstimated', { state: stateName }) };
  }
  const lines = splitByDecade(years).map((rows) =>
    createLine('period', sumDollars(rows, getAmount)[dollarMode], {
      startYear: rows[0].year,
      endYear: rows.at(-1).year,
      count: rows.length,
    }),
  );
  const total = createLine('allYears', sumDollars(years, getAmount)[dollarMode]);
  return {
    title,
    sentence: t(`columns.${name}`),
    groups: [{ title: t('groups.columnTotal'), lines, total }],
  };
}
