import { WITHDRAWAL_FIGURES, YEAR_FIGURES } from '../../utils/yearFigures';
import { createCashFlowLines } from './incomeBuilders';

const HALF_DOLLAR = 0.5;

function createCostLines(context) {
  const { row, details, createLine, formatAmount } = context;
  if (row.uncoveredCosts === 0) {
    const line = createLine('coveredCosts', 0, { pay: formatAmount(row.takeHomePay) });
    return [{ ...line, isRequired: row.takeHomePay > 0 }];
  }
  const spendingKey = details.spendingPct === 100 ? 'spending' : 'survivorSpending';
  const livingCostLines = details.hasRetiree
    ? [
        createLine(spendingKey, row.spending, { share: Math.round(details.spendingPct) }),
        createLine('healthCost', row.healthCost),
      ]
    : [createLine('workingCosts', row.livingCosts)];
  return [
    ...livingCostLines,
    ...createCashFlowLines(context, (type) => type === 'expense'),
    createLine('takeHomePay', -row.takeHomePay, { wages: formatAmount(row.wages) }),
  ];
}

function createTaxLines({ row, createLine }) {
  if (row.extraTax === 0) return [];
  return [
    createLine(row.rothConversion > 0 ? 'conversionYearTax' : 'federalTax', row.fedTax),
    createLine('stateTax', row.stateTax),
    createLine('wageTax', -row.wageTax),
  ];
}

/** Returns the lines that sum to the row's `need`: its costs and taxes less its income. */
function createNeedLines(context) {
  const { row, createLine } = context;
  return [
    ...createCostLines(context),
    ...createTaxLines(context),
    createLine('penalty', row.penalty),
    createLine('socialSecurity', -row.ssIncome),
    createLine('otherIncome', -YEAR_FIGURES.otherIncome(row)),
  ];
}

function createNeedGroup(context, totalKey = 'totalWithdrawal') {
  const { t, row, year, createLine } = context;
  return {
    title: t('groups.need', { year }),
    lines: [
      ...createNeedLines(context),
      createLine('surplus', row.reinvested),
      createLine('shortfall', -row.shortfall),
    ],
    total: createLine(totalKey, row.totalWithdrawal),
  };
}

function createSourceGroup({ t, row, createLine }, source) {
  const otherSources = Object.keys(WITHDRAWAL_FIGURES).filter((name) => name !== source);
  return {
    title: t('groups.source'),
    lines: [
      { ...createLine('totalWithdrawal', row.totalWithdrawal), isPinned: true },
      ...otherSources.map((name) => createLine(`from.${name}`, -WITHDRAWAL_FIGURES[name](row))),
    ],
    total: createLine(`from.${source}`, WITHDRAWAL_FIGURES[source](row)),
  };
}

function describeRmds({ t, details, formatAmount, getName }) {
  return details.rmds.map(({ personId, age, openingBalance, divisor, amount }) =>
    t('withdrawal.rmd', {
      name: getName(personId),
      age,
      divisor,
      balance: formatAmount(openingBalance),
      amount: formatAmount(amount),
    }),
  );
}

function describeWithdrawal(context, source) {
  const { t, plan, row, year } = context;
  if (row.totalWithdrawal < HALF_DOLLAR) {
    return t(row.shortfall > 0 ? 'withdrawal.depleted' : 'withdrawal.notNeeded', { year });
  }
  const order = t(`withdrawal.order.${plan.scenario.strategy}`);
  if (WITHDRAWAL_FIGURES[source](row) < HALF_DOLLAR) {
    return `${t('withdrawal.unused', { year })} ${order}`;
  }
  const reason = row.reinvested > 0 ? t('withdrawal.required', { year }) : order;
  return [reason, ...(source === 'traditional' ? describeRmds(context) : [])].join(' ');
}

/** `source` is a key of `WITHDRAWAL_FIGURES`. */
export function explainWithdrawal(context, source) {
  const { row, formatAmount } = context;
  const isOnlySource =
    formatAmount(WITHDRAWAL_FIGURES[source](row)) === formatAmount(row.totalWithdrawal);
  return {
    sentence: describeWithdrawal(context, source),
    groups: isOnlySource
      ? [createNeedGroup(context, `from.${source}`)]
      : [createNeedGroup(context), createSourceGroup(context, source)],
    tip: context.t(`columns.${source}`),
  };
}

export function createShortfallGroup(context) {
  const { t, row, year, createLine } = context;
  return {
    title: t('groups.need', { year }),
    lines: [...createNeedLines(context), createLine('remainingSavings', -row.totalWithdrawal)],
    total: createLine('shortfall', row.shortfall),
  };
}

export function explainShortfall(context) {
  const { t, row, year } = context;
  if (row.shortfall === 0) return { sentence: t('shortfall.none', { year }) };
  return {
    sentence: t('shortfall.sentence', { year }),
    groups: [createShortfallGroup(context)],
  };
}

export function explainYear(context) {
  const { t, plan, row, year, details } = context;
  const ageSentences = plan.people.map(({ id, displayLabel }, index) =>
    t(details.filerIds.includes(id) ? 'year.age' : 'year.deceased', {
      name: displayLabel,
      age: row.ages[index],
    }),
  );
  return {
    title: t('titles.year', { year }),
    sentence: [...ageSentences, t('year.sentence')].join(' '),
    groups: [createNeedGroup(context)],
    articleId: 'projection',
  };
}

export function explainConversion({ t, plan, row, year, details, createLine }) {
  if (details.conversion === null) {
    const isLadder = plan.scenario.strategy === 'rothLadder';
    return { sentence: t(isLadder ? 'conversion.none' : 'conversion.notLadder', { year }) };
  }
  const { bracketTop, bracketRoom, subsidyRoom, amount } = details.conversion;
  const allowedAmount = Math.min(bracketRoom, subsidyRoom ?? bracketRoom);
  const hasEarlyFiler = details.income.people.some(({ isRetirementAge }) => !isRetirementAge);
  const occupiedKey = bracketRoom > bracketTop ? 'spareDeductions' : 'occupiedRoom';
  const lines = [
    createLine('bracketTop', bracketTop),
    createLine(occupiedKey, bracketRoom - bracketTop),
    createLine('subsidyHoldback', allowedAmount - bracketRoom),
    createLine('unusedRoom', amount - allowedAmount),
  ];
  return {
    sentence: t(allowedAmount < bracketRoom ? 'conversion.capped' : 'conversion.sentence', {
      year,
    }),
    groups: [{ lines, total: createLine('conversion', row.rothConversion) }],
    tip: hasEarlyFiler ? t('conversion.tip') : undefined,
  };
}
