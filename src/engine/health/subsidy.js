// The ACA premium tax credit (26 USC 36B), rounded as on Form 8962.
import health from '../data/health.json';
import { MONTHS_PER_YEAR } from '../dates';

const { bands, maximumIncomePct } = health.subsidy;
const FLOAT_TOLERANCE = 1e-9;

export function getSubsidyStatus(rules, magi) {
  if (magi > rules.subsidyCliff) return 'aboveMaximumIncome';
  if (magi >= rules.subsidyFloor) return 'eligible';
  return rules.hasMedicaidExpansion ? 'medicaid' : 'belowMinimumIncome';
}

export function getPovertyLinePct(rules, magi) {
  return Math.floor((100 * magi) / rules.povertyLine + FLOAT_TOLERANCE);
}

function interpolateApplicablePct(povertyLinePct) {
  const { fromPct, toPct, initialPct, finalPct } = bands
    .filter((band) => band.fromPct <= povertyLinePct)
    .pop();
  const bandFraction = (povertyLinePct - fromPct) / (toPct - fromPct);
  const applicablePct = initialPct + (finalPct - initialPct) * bandFraction;
  return Math.round(applicablePct * 100 + FLOAT_TOLERANCE) / 100;
}

// Indexed by the whole percentage of the poverty line, like Table 2 of the form's instructions.
const APPLICABLE_PCTS = Array.from({ length: maximumIncomePct + 1 }, (_, povertyLinePct) =>
  interpolateApplicablePct(povertyLinePct),
);

/** Returns the percentage of an eligible `magi` that the household pays toward the benchmark. */
export function getApplicablePct(rules, magi) {
  return APPLICABLE_PCTS[getPovertyLinePct(rules, magi)];
}

/** Returns the yearly amount that the household pays; Infinity unless `magi` is eligible. */
function getExpectedContribution(rules, magi) {
  if (getSubsidyStatus(rules, magi) !== 'eligible') return Infinity;
  return (magi * getApplicablePct(rules, magi)) / 100;
}

/** Returns the subsidy for twelve months at `benchmarkAnnual`; 0 unless `magi` is eligible. */
export function calculateSubsidy(rules, { magi, benchmarkAnnual }) {
  return Math.max(0, benchmarkAnnual - getExpectedContribution(rules, magi));
}

/**
 * Describes one year of marketplace coverage. Each of `enrollees` is
 * `{ monthCount, monthlyPremium }` and is covered from January. Returns the year's `premium`, and
 * `periods` in which the set of enrollees is constant.
 */
export function createCoverage(enrollees) {
  const periods = [];
  let premium = 0;
  let coveredMonthCount = 0;
  const sorted = enrollees.slice().sort((first, second) => first.monthCount - second.monthCount);
  let monthlyTotal = sorted.reduce((sum, { monthlyPremium }) => sum + monthlyPremium, 0);
  for (let index = 0; index < sorted.length; index += 1) {
    const { monthCount, monthlyPremium } = sorted[index];
    if (monthCount > coveredMonthCount) {
      periods.push({
        yearFraction: (monthCount - coveredMonthCount) / MONTHS_PER_YEAR,
        benchmarkAnnual: monthlyTotal * MONTHS_PER_YEAR,
      });
    }
    premium += monthCount * monthlyPremium;
    monthlyTotal -= monthlyPremium;
    coveredMonthCount = monthCount;
  }
  return { premium, periods };
}

/** Returns the year's subsidy for `coverage`. The credit is monthly, so periods are prorated. */
export function calculateCoverageSubsidy(rules, { periods }, magi) {
  const contribution = getExpectedContribution(rules, magi);
  let subsidy = 0;
  for (let index = 0; index < periods.length; index += 1) {
    const { yearFraction, benchmarkAnnual } = periods[index];
    if (benchmarkAnnual > contribution) subsidy += yearFraction * (benchmarkAnnual - contribution);
  }
  return subsidy;
}
