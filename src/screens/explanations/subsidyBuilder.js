import {
  applyScenarioPatch,
  calculateProjection,
  compareStrategies,
  runToCompletion,
} from '../../engine';
import { convertAmount } from '../../utils/yearFigures';

function createBalanceGroup({ t, dollarMode, createLine }, keeping, ignoring) {
  const [keptBalance, ignoredBalance] = [keeping, ignoring].map(({ years }) =>
    convertAmount(years.at(-1).netWorth, years.at(-1), dollarMode),
  );
  return {
    title: t('groups.subsidyEffect', { year: keeping.years.at(-1).year }),
    lines: [
      createLine('balanceWithSubsidy', keptBalance),
      createLine('balanceWithoutSubsidy', -ignoredBalance),
    ],
    total: createLine('difference', keptBalance - ignoredBalance),
  };
}

export function explainSubsidyAtStake(context) {
  const { t, plan, dollarMode, createLine } = context;
  const heading = { title: t('titles.subsidyAtStake'), articleId: 'health' };
  const { subsidyAtStake } = runToCompletion(compareStrategies(plan)).find(
    ({ strategy }) => strategy === plan.scenario.strategy,
  );
  if (subsidyAtStake === null) return { ...heading, sentence: t('subsidy.none') };

  const [keeping, ignoring] = [true, false].map((keepsSubsidy) =>
    calculateProjection(applyScenarioPatch(plan, { keepsSubsidy })),
  );
  const lines = keeping.years
    .filter(({ year }) => subsidyAtStake.years.includes(year))
    .map((row) =>
      createLine('yearSubsidy', convertAmount(row.subsidy, row, dollarMode), { year: row.year }),
    );
  const amount = subsidyAtStake[dollarMode];
  return {
    ...heading,
    amount,
    sentence: t('subsidy.sentence', { count: lines.length }),
    groups: [
      { lines, total: createLine('subsidyAtStake', amount) },
      createBalanceGroup(context, keeping, ignoring),
    ],
    tip: t('subsidy.tip'),
  };
}
