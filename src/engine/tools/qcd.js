// Qualified charitable distributions: 26 USC 408(d)(8).
import { addMonthsToDate, getQcdStartYear, QCD_AGE_MONTHS } from '../dates';
import { resolveAssumptions } from '../projection/assumptions';
import { itemizeYear } from '../projection/itemizeYear';
import { createTimeline } from '../projection/timeline';
import { sumBy } from '../sumBy';
import { calculateMarginalRate, createTaxRules } from '../tax';
import { getContributionLimits } from './contributionLimits';

function getLimitingFactor({ giftAmount, limit, iraBalance }) {
  if (giftAmount <= Math.min(limit, iraBalance)) return null;
  return iraBalance < limit ? 'iraBalance' : 'annualLimit';
}

/** Returns the `startDate` and `startYear` of age 70½, and whether `today` has reached it. */
export function getQcdEligibility({ birthDate, today }) {
  const startDate = addMonthsToDate(birthDate, QCD_AGE_MONTHS);
  return { isEligible: today >= startDate, startDate, startYear: getQcdStartYear(birthDate) };
}

/**
 * Returns the tax that one year's gift from a Traditional IRA saves. Before 70½, `isEligible` is
 * false and `savings` previews a gift made from `startDate` on.
 */
export function estimateQcd(plan, { birthDate, today, giftAmount, iraBalance, marginalRatePct }) {
  const limit = getContributionLimits(plan).qcd;
  const qualifiedAmount = Math.min(giftAmount, limit, iraBalance);
  return {
    ...getQcdEligibility({ birthDate, today }),
    limit,
    qualifiedAmount,
    limitedBy: getLimitingFactor({ giftAmount, limit, iraBalance }),
    savings: (qualifiedAmount * marginalRatePct) / 100,
  };
}

/**
 * Returns the estimate's initial values: the person's Traditional IRA balance today, and the
 * projected federal marginal rate in `rateYear`, the first plan year in which a QCD is allowed.
 */
export function getQcdDefaults(plan, person) {
  const firstYear = Math.max(plan.startYear, getQcdStartYear(person.birthDate));
  const rateYear = Math.min(firstYear, createTimeline(plan).endYear);
  const { income, filingStatus } = itemizeYear(plan, rateYear);
  const { stateCode, inflationPct } = resolveAssumptions(plan);
  const rules = createTaxRules({ year: rateYear, stateCode, filingStatus, inflationPct });
  const iras = plan.accounts.filter(
    ({ type, holderId }) => type === 'tradIra' && holderId === person.id,
  );
  return {
    iraBalance: sumBy(iras, ({ balance }) => balance),
    marginalRatePct: Math.round(100 * calculateMarginalRate(rules, income)),
    rateYear,
  };
}
