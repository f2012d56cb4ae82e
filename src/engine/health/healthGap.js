import {
  countMonthsBefore,
  getMedicareStartMonth,
  getYearOfMonth,
  MEDICARE_AGE,
  MONTHS_PER_YEAR,
} from '../dates';
import { resolveAssumptions } from '../projection/assumptions';
import { resolvePerson } from '../projection/timeline';
import { sumBy } from '../sumBy';
import { getDefaultMonthlyPremium } from './premiums';
import { createHealthRules } from './rules';
import {
  calculateCoverageSubsidy,
  calculateSubsidy,
  createCoverage,
  getApplicablePct,
  getPovertyLinePct,
  getSubsidyStatus,
} from './subsidy';

function describeIncome(rules, magi) {
  const status = getSubsidyStatus(rules, magi);
  return {
    status,
    povertyLine: rules.povertyLine,
    povertyLinePct: getPovertyLinePct(rules, magi),
    applicablePct: status === 'eligible' ? getApplicablePct(rules, magi) : null,
  };
}

/** Returns null for `medicaid`, whose cost is not modelled. */
function calculateNetCost(status, premium, subsidy) {
  return status === 'medicaid' ? null : premium - subsidy;
}

/** Returns the subsidy and net cost of twelve months in the benchmark plan. */
export function calculateHealthGap({
  coverageYear,
  stateCode,
  householdSize,
  magi,
  benchmarkAnnual,
  inflationPct = 0,
}) {
  const rules = createHealthRules({ year: coverageYear, stateCode, householdSize, inflationPct });
  const income = describeIncome(rules, magi);
  const subsidyAnnual = calculateSubsidy(rules, { magi, benchmarkAnnual });
  return {
    ...income,
    subsidyAnnual,
    netCostAnnual: calculateNetCost(income.status, benchmarkAnnual, subsidyAnnual),
  };
}

/** Returns `{ year, enrollees }` for each year in which someone is retired and under 65. */
function listGapYears(plan, hasPartnerHealthCoverage) {
  const people = plan.people.map((record) => ({
    ...resolvePerson(record, plan),
    medicareStartMonth: getMedicareStartMonth(record.birthDate),
  }));
  const lastYear = getYearOfMonth(Math.max(...people.map((person) => person.medicareStartMonth)));
  const gapYears = [];
  for (let year = plan.startYear; year <= lastYear; year += 1) {
    const retirees = people.filter(({ retirementYear }) => retirementYear <= year);
    if (hasPartnerHealthCoverage && retirees.length < people.length) continue;
    const enrollees = retirees
      .map(({ id, birthYear, medicareStartMonth }) => ({
        personId: id,
        age: year - birthYear,
        monthCount: countMonthsBefore(medicareStartMonth, year),
      }))
      .filter(({ monthCount }) => monthCount > 0);
    if (enrollees.length > 0) gapYears.push({ year, enrollees });
  }
  return gapYears;
}

/**
 * Returns the cost of each year from retirement to Medicare, in today's dollars, at a constant
 * `magi`. `premiumMonthly` is per person; null selects the national premium on the age curve.
 * `distanceToCliff` is negative above the cliff, and `distanceToFloor` is 0 from the floor up.
 */
export function estimateHealthGap(plan, { magi, premiumMonthly = null }) {
  const { stateCode, inflationPct, hasPartnerHealthCoverage } = resolveAssumptions(plan);
  const rules = createHealthRules({
    year: plan.startYear,
    stateCode,
    householdSize: plan.people.length,
    inflationPct,
  });
  const income = describeIncome(rules, magi);

  const years = listGapYears(plan, hasPartnerHealthCoverage).map(({ year, enrollees }) => {
    const coverage = createCoverage(
      enrollees.map(({ age, monthCount }) => ({
        monthCount,
        monthlyPremium: premiumMonthly ?? getDefaultMonthlyPremium(rules, age),
      })),
    );
    // Whole dollars, so that the displayed years add up to the displayed totals.
    const premium = Math.round(coverage.premium);
    const netPremium = coverage.premium - calculateCoverageSubsidy(rules, coverage, magi);
    const subsidy = premium - Math.round(netPremium);
    return {
      year,
      enrollees,
      premium,
      subsidy,
      netCost: calculateNetCost(income.status, premium, subsidy),
      subsidyAtCliff: calculateCoverageSubsidy(rules, coverage, rules.subsidyCliff),
    };
  });

  const totalPremium = sumBy(years, ({ premium }) => premium);
  const totalSubsidy = sumBy(years, ({ subsidy }) => subsidy);
  const totalNetCost = calculateNetCost(income.status, totalPremium, totalSubsidy);
  const coveredMonthCount = sumBy(
    years.flatMap(({ enrollees }) => enrollees),
    ({ monthCount }) => monthCount,
  );
  return {
    ...income,
    subsidyFloor: rules.subsidyFloor,
    subsidyCliff: rules.subsidyCliff,
    distanceToFloor: Math.max(0, rules.subsidyFloor - magi),
    distanceToCliff: rules.subsidyCliff - magi,
    years,
    totalPremium,
    totalSubsidy,
    totalSubsidyAtCliff: sumBy(years, ({ subsidyAtCliff }) => subsidyAtCliff),
    totalNetCost,
    annualCostPerPerson:
      totalNetCost === null || years.length === 0
        ? null
        : (totalNetCost * MONTHS_PER_YEAR) / coveredMonthCount,
  };
}

/**
 * Returns the estimate's initial values: the household's own premium, and the projected MAGI of
 * `magiYear`, the first year with marketplace coverage (or the first year), in today's dollars.
 */
export function getHealthGapDefaults(plan, { years }) {
  const row = years.find(({ marketplacePremium }) => marketplacePremium > 0) ?? years[0];
  return {
    magi: Math.max(0, Math.round(row.magi / row.inflationFactor)),
    magiYear: row.year,
    premiumMonthly: resolveAssumptions(plan).benchmarkPremiumMonthly,
  };
}

/** Returns whether someone is still working and under 65, so that retiring could open a gap. */
export function canRetireBeforeMedicare(plan) {
  return plan.people
    .map((record) => resolvePerson(record, plan))
    .some(({ hasRetired, currentAge }) => !hasRetired && currentAge < MEDICARE_AGE);
}
