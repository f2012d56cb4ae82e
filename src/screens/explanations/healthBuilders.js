import { formatPercent } from '../../utils/format';

function createPremiumLines({ createLine, formatAmount, getName }, key, enrollees = []) {
  return enrollees.map(({ personId, monthCount, monthlyPremium, amount }) =>
    createLine(key, amount, {
      name: getName(personId),
      count: monthCount,
      monthlyPremium: formatAmount(monthlyPremium),
    }),
  );
}

function createSubsidyLine({ createLine, formatAmount }, marketplace) {
  const { subsidy, applicablePct, pricedMagi, povertyLinePct, subsidyCliff } = marketplace;
  const line =
    applicablePct === null
      ? createLine('subsidyLost', 0, { limit: formatAmount(subsidyCliff) })
      : createLine('subsidy', -subsidy, {
          share: formatPercent(applicablePct),
          income: formatAmount(pricedMagi),
          povertyLinePct: formatPercent(povertyLinePct),
        });
  return { ...line, isRequired: true };
}

function describeMarketplace({ t, formatAmount, stateName }, marketplace) {
  const { status, subsidy, magi, subsidyFloor, subsidyCliff } = marketplace;
  const key = status === 'eligible' && subsidy === 0 ? 'affordable' : status;
  return t(`health.marketplace.${key}`, {
    income: formatAmount(magi),
    floor: formatAmount(subsidyFloor),
    limit: formatAmount(subsidyCliff),
    state: stateName,
  });
}

function describeMedicare({ t, formatAmount }, medicare) {
  const { monthlySurcharge, irmaaYear, isIrmaaMagiBeforeWithdrawals } = medicare;
  if (monthlySurcharge === 0) return t('health.medicare.standard');
  const key = isIrmaaMagiBeforeWithdrawals ? 'openingSurcharge' : 'surcharge';
  return t(`health.medicare.${key}`, { surcharge: formatAmount(monthlySurcharge), irmaaYear });
}

export function explainHealthCost(context) {
  const { t, row, year, details, createLine } = context;
  const { marketplace, medicare, hasRetiree } = details;
  if (marketplace === null && medicare === null) {
    return { sentence: t(hasRetiree ? 'health.partnerCoverage' : 'health.working', { year }) };
  }
  const lines = [
    ...createPremiumLines(context, 'marketplacePremium', marketplace?.enrollees),
    ...(marketplace ? [createSubsidyLine(context, marketplace)] : []),
    ...createPremiumLines(context, 'medicarePremium', medicare?.enrollees),
  ];
  const sentences = [
    marketplace && describeMarketplace(context, marketplace),
    medicare && describeMedicare(context, medicare),
  ];
  return {
    sentence: sentences.filter(Boolean).join(' '),
    groups: [{ lines, total: createLine('healthCost', row.healthCost) }],
    tip: t('health.tip'),
    articleId: marketplace ? 'health' : 'medicare',
  };
}
