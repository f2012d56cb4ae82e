import { getRollForward } from '../../engine';
import { formatPercent } from '../../utils/format';
import { convertAmount } from '../../utils/yearFigures';

const OPENING_ICON = 'wallet-outline';

/** Returns the lines between an opening and a closing balance, from unsigned `amounts`. */
function createChangeLines({ plan, createLine }, amounts) {
  return [
    createLine('ownContributions', amounts.ownContributions),
    createLine('employerMatch', amounts.employerMatch),
    createLine('growth', amounts.growth),
    createLine('reinvested', amounts.reinvested),
    createLine('withdrawals', -amounts.withdrawals),
    createLine('inflation', -amounts.inflation, {
      rate: formatPercent(plan.household.inflationPct),
    }),
  ];
}

function createAccountTypeGroup({ t, dollarMode }, row, balances, total) {
  const lines = Object.entries(balances).map(([type, amount]) => ({
    label: t(`common:accountType.${type}`),
    amount: convertAmount(amount, row, dollarMode),
  }));
  return { title: t('groups.accountTypes'), lines, total };
}

export function explainYearEndBalance(context) {
  const { t, projection, row, year, dollarMode, createLine } = context;
  const previousRow = projection.years.find((candidate) => candidate.year === year - 1);
  // The opening line repeats the previous row's figure, which is deflated by one year less.
  const openingAmount = convertAmount(row.openingNetWorth, previousRow ?? row, dollarMode);
  const openingLine = {
    ...createLine(previousRow ? 'yearEnd' : 'savedToday', 0, { year: year - 1 }),
    amount: openingAmount,
    icon: OPENING_ICON,
    isPinned: true,
  };
  const inflation =
    dollarMode === 'today' ? openingAmount * row.inflationFactor - row.openingNetWorth : 0;
  const changeLines = createChangeLines(context, {
    ...row,
    withdrawals: row.totalWithdrawal,
    inflation,
  });
  const total = createLine('yearEnd', row.netWorth);
  return {
    sentence: t('netWorth.yearEnd', { year }),
    groups: [
      { lines: [openingLine, ...changeLines], total },
      createAccountTypeGroup(context, row, row.balances, total),
    ],
    tip: t('netWorth.tip'),
    hasAssumptions: true,
  };
}

/** `context` is that of the plan's first year. */
export function explainNetWorthToday(context) {
  const { t, row, details, createLine } = context;
  const total = createLine('savedToday', row.openingNetWorth);
  return {
    title: t('titles.netWorthToday'),
    amount: total.amount,
    sentence: t('netWorth.today'),
    groups: [createAccountTypeGroup(context, row, details.openingBalances, total)],
    articleId: 'accountTypes',
  };
}

export function createRollForwardGroup(context, figure) {
  const { projection, dollarMode, createLine } = context;
  const { yearCount, ...pairs } = getRollForward(projection, figure);
  const amounts = Object.fromEntries(
    Object.entries(pairs).map(([name, pair]) => [name, pair[dollarMode]]),
  );
  const openingLine = createLine('savedToday', amounts.opening);
  return {
    lines: [
      { ...openingLine, icon: OPENING_ICON, isPinned: true },
      ...createChangeLines(context, amounts),
    ],
    total: createLine(figure.isOpening ? 'yearStart' : 'yearEnd', amounts.closing, {
      year: figure.year,
    }),
  };
}

/** `name` is the key of a net worth in the engine's key figures. */
export function explainKeyBalance(context, name) {
  const { t, plan, keyFigures, dollarMode, getName } = context;
  const figure = keyFigures[name];
  const params = {
    name: getName(keyFigures.youngestPersonId),
    age: plan.household.planEndAge,
    year: figure?.year,
    count: plan.people.length,
  };
  const heading = { title: t(`titles.${name}`, params), articleId: 'projection' };
  if (figure === null) return { ...heading, sentence: t('netWorth.outsidePlan') };
  return {
    ...heading,
    amount: figure[dollarMode],
    sentence: t(`netWorth.${name}`, params),
    groups: [createRollForwardGroup(context, figure)],
    tip: t('netWorth.tip'),
    hasAssumptions: true,
  };
}

export function explainUntaxedBalance({ t, keyFigures, dollarMode, createLine }) {
  const { year, traditional, unrealizedGains, [dollarMode]: amount } = keyFigures.untaxedAtEnd;
  const lines = [
    createLine('traditionalBalance', traditional[dollarMode]),
    createLine('unrealizedGains', unrealizedGains[dollarMode]),
  ];
  return {
    title: t('titles.untaxedAtEnd', { year }),
    amount,
    sentence: t('netWorth.untaxed', { year }),
    groups: [{ lines, total: createLine('untaxed', amount) }],
    tip: t('netWorth.untaxedTip'),
    articleId: 'accountTypes',
  };
}
