import { formatCompactCurrency, formatCurrency } from '../../utils/format';
import { formatGroup } from '../../utils/formatGroup';
import { YEAR_FIGURES } from '../../utils/yearFigures';
import {
  explainKeyBalance,
  explainNetWorthToday,
  explainUntaxedBalance,
  explainYearEndBalance,
} from './balanceBuilders';
import { createContext, createYearContext } from './context';
import { explainHealthCost } from './healthBuilders';
import { explainOtherIncome, explainSocialSecurity } from './incomeBuilders';
import {
  explainColumn,
  explainIncomeChart,
  explainLifetimeHealthCost,
  explainLifetimeTax,
} from './lifetimeBuilders';
import { explainDepletion, explainSignal } from './outlookBuilders';
import { explainSubsidyAtStake } from './subsidyBuilder';
import { explainFederalTax, explainPenalty, explainStateTax } from './taxBuilders';
import {
  explainConversion,
  explainShortfall,
  explainWithdrawal,
  explainYear,
} from './withdrawalBuilders';

const COLUMNS = {
  year: { articleId: 'projection' },
  traditional: { explainCell: explainWithdrawal, articleId: 'strategies' },
  taxable: { explainCell: explainWithdrawal, articleId: 'strategies' },
  roth: { explainCell: explainWithdrawal, articleId: 'strategies' },
  cash: { explainCell: explainWithdrawal, articleId: 'strategies' },
  hsa: { explainCell: explainWithdrawal, articleId: 'strategies' },
  socialSecurity: { explainCell: explainSocialSecurity, articleId: 'socialSecurity' },
  otherIncome: { explainCell: explainOtherIncome, articleId: 'cashFlows' },
  conversion: { explainCell: explainConversion, articleId: 'strategies' },
  federalTax: { explainCell: explainFederalTax, articleId: 'federalTax' },
  stateTax: { explainCell: explainStateTax, articleId: 'stateTax' },
  penalty: { explainCell: explainPenalty, articleId: 'penalties' },
  healthCost: { explainCell: explainHealthCost, articleId: 'health' },
  shortfall: { explainCell: explainShortfall, articleId: 'signal' },
  netWorth: { explainCell: explainYearEndBalance, articleId: 'projection' },
};

const PLAN_BUILDERS = {
  signal: explainSignal,
  depletion: explainDepletion,
  netWorthToday: (context) =>
    explainNetWorthToday(createYearContext(context, context.plan.startYear)),
  netWorthAtRetirement: explainKeyBalance,
  netWorthAt85: explainKeyBalance,
  netWorthAtEnd: explainKeyBalance,
  untaxedAtEnd: explainUntaxedBalance,
  lifetimeTax: explainLifetimeTax,
  lifetimeHealthCost: explainLifetimeHealthCost,
  incomeChart: explainIncomeChart,
  subsidyAtStake: explainSubsidyAtStake,
};

function explainCell(context, figure) {
  if (figure === 'year') return explainYear(context);
  const { t, row, year, convertDollars } = context;
  const amount = convertDollars(YEAR_FIGURES[figure](row));
  return {
    title: t(`titles.${figure}`, { year, state: context.stateName }),
    figure: amount === null ? t('common:notEstimated') : formatCurrency(amount),
    articleId: COLUMNS[figure].articleId,
    ...COLUMNS[figure].explainCell(context, figure),
  };
}

function explainFigure(context, { figure, year }) {
  if (figure in PLAN_BUILDERS) return PLAN_BUILDERS[figure](context, figure);
  if (year !== undefined) return explainCell(createYearContext(context, year), figure);
  return { articleId: COLUMNS[figure].articleId, ...explainColumn(context, figure) };
}

/**
 * Returns the text of one explanation: `{ title, figure, sentence, groups, tip, articleId,
 * hasAssumptions }`. The whole-dollar rows of each group sum to its total.
 *
 * @param request `{ figure, year }`. `figure` is a key of `PLAN_BUILDERS`, or a table column: its
 *   cell with `year`, and its header without.
 * @param inputs `{ plan, projection, dollarMode, i18n }`.
 */
export function buildExplanation(request, inputs) {
  const context = createContext(inputs);
  const { t, dollarMode } = context;
  const { amount, groups = [], ...explanation } = explainFigure(context, request);
  const panels = groups.map((group) => formatGroup(group, t)).filter(({ rows }) => rows.length > 0);
  if (panels.length > 0) {
    panels[0].title = t(`dollars.${dollarMode}`, { title: panels[0].title ?? t('groups.default') });
  }
  return {
    ...(amount !== undefined && { figure: formatCompactCurrency(amount) }),
    ...explanation,
    groups: panels,
  };
}
