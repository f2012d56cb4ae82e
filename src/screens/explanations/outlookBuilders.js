import { formatCurrency } from '../../utils/format';
import { convertAmount } from '../../utils/yearFigures';
import { createRollForwardGroup } from './balanceBuilders';
import { createYearContext } from './context';
import { createShortfallGroup } from './withdrawalBuilders';

function createReserveGroup({ projection, dollarMode, createLine }) {
  const { signalReason } = projection;
  const convertDollars = (amount) => convertAmount(amount, signalReason, dollarMode);
  const balanceLine = {
    ...createLine('yearEnd', convertDollars(signalReason.endingBalance), {
      year: signalReason.endYear,
    }),
    isPinned: true,
    isRequired: true,
  };
  const reserveLine = createLine('reserve', convertDollars(signalReason.reserve), {
    spending: formatCurrency(convertDollars(signalReason.annualSpending)),
  });
  const isLow = signalReason.code === 'lowReserve';
  const [minuend, subtrahend] = isLow ? [reserveLine, balanceLine] : [balanceLine, reserveLine];
  return {
    lines: [minuend, { ...subtrahend, amount: -subtrahend.amount }],
    total: createLine(isLow ? 'reserveGap' : 'reserveSurplus', minuend.amount - subtrahend.amount),
  };
}

function createDepletionGroup(context) {
  return createShortfallGroup(createYearContext(context, context.projection.depletionYear));
}

export function explainSignal(context) {
  const { t, projection } = context;
  const { code, endYear, depletionYear } = projection.signalReason;
  return {
    title: t('titles.signal'),
    figure: t(`common:signal.${projection.signal}`),
    sentence: t(`signal.${code}`, { endYear, depletionYear }),
    groups: [code === 'depleted' ? createDepletionGroup(context) : createReserveGroup(context)],
    tip: t('signal.tip'),
    articleId: 'signal',
    hasAssumptions: true,
  };
}

/** Returns the younger person's age when the money runs out, or at the plan's end with a `+`. */
export function formatDepletionAge({ years, depletionYear }) {
  const row = years.find(({ year }) => year === depletionYear) ?? years.at(-1);
  return `${Math.min(...row.ages)}${depletionYear === null ? '+' : ''}`;
}

export function explainDepletion(context) {
  const { t, projection, keyFigures, getName } = context;
  const { depletionYear, endYear, youngestPersonId, netWorthAtEnd } = keyFigures;
  const isDepleted = depletionYear !== null;
  return {
    title: t('titles.depletion'),
    figure: t('signal.age', { age: formatDepletionAge(projection) }),
    sentence: [
      t(isDepleted ? 'signal.depleted' : 'signal.lasts', { endYear, depletionYear }),
      t('signal.ageOwner', { name: getName(youngestPersonId) }),
    ].join(' '),
    groups: [
      isDepleted ? createDepletionGroup(context) : createRollForwardGroup(context, netWorthAtEnd),
    ],
    articleId: 'signal',
  };
}
