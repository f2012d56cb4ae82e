// Monthly benefit formulas, in today's dollars. Every `*Month` value is a month index.
import socialSecurity from '../data/socialSecurity.json';
import { getAgeBaseMonth, getYearOfMonth, MONTHS_PER_YEAR } from '../dates';

export const EARLIEST_CLAIM_AGE = 62;
export const LATEST_CLAIM_AGE = 70;
export const MATRIX_CLAIM_AGES = [EARLIEST_CLAIM_AGE, 67, LATEST_CLAIM_AGE];

// 20 CFR 404.313 and 404.410.
const DELAYED_CREDIT_PER_MONTH = 2 / 300;
const FIRST_TIER_MONTH_COUNT = 36;
const OWN_FIRST_TIER_REDUCTION = 5 / 900;
const SPOUSAL_FIRST_TIER_REDUCTION = 25 / 3600;
const SECOND_TIER_REDUCTION = 5 / 1200;
const SPOUSAL_SHARE = 0.5;

// 42 USC 402(e), (f) and (q).
const EARLIEST_SURVIVOR_AGE = 60;
const MAXIMUM_SURVIVOR_REDUCTION = 0.285;
const EARLY_CLAIM_LIMIT_SHARE = 0.825;

const FLOAT_TOLERANCE = 1e-6;

function truncateToDollar(amount) {
  return Math.floor(amount + FLOAT_TOLERANCE);
}

function getFullRetirementAgeMonths(birthYear) {
  const { baseAgeMonths, lastBaseBirthYear, monthsPerBirthYear, maximumAgeMonths } =
    socialSecurity.fullRetirementAge;
  const addedMonths = Math.max(0, birthYear - lastBaseBirthYear) * monthsPerBirthYear;
  return Math.min(maximumAgeMonths, baseAgeMonths + addedMonths);
}

function getEarlyFactor(earlyMonthCount, firstTierReduction) {
  const firstTierCount = Math.min(earlyMonthCount, FIRST_TIER_MONTH_COUNT);
  const secondTierCount = earlyMonthCount - firstTierCount;
  return 1 - firstTierCount * firstTierReduction - secondTierCount * SECOND_TIER_REDUCTION;
}

/**
 * Converts a person to the month indexes that the formulas use. The withheld month counts are
 * filled by the earnings test and raise the benefit from full retirement age.
 */
export function createClaimant({ birthDate, piaMonthly, claimAge }) {
  const baseMonth = getAgeBaseMonth(birthDate);
  const birthYear = getYearOfMonth(baseMonth);
  const survivorBirthYear = birthYear - socialSecurity.fullRetirementAge.survivorBirthYearOffset;
  return {
    piaMonthly,
    baseMonth,
    claimMonth: baseMonth + claimAge * MONTHS_PER_YEAR,
    fullRetirementMonth: baseMonth + getFullRetirementAgeMonths(birthYear),
    survivorFullRetirementMonth: baseMonth + getFullRetirementAgeMonths(survivorBirthYear),
    withheldOwnMonthCount: 0,
    withheldSpousalMonthCount: 0,
  };
}

export function getMonthAtAge(claimant, age) {
  return claimant.baseMonth + age * MONTHS_PER_YEAR;
}

export function getAgeInMonth(claimant, month) {
  const ageMonths = month - claimant.baseMonth;
  return { years: Math.floor(ageMonths / MONTHS_PER_YEAR), months: ageMonths % MONTHS_PER_YEAR };
}

/** Returns the own benefit as a fraction of the PIA when it starts in `startMonth`. */
export function getOwnFactor(claimant, startMonth = claimant.claimMonth) {
  const lastCreditMonth = Math.min(startMonth, getMonthAtAge(claimant, LATEST_CLAIM_AGE));
  const delayMonthCount = lastCreditMonth - claimant.fullRetirementMonth;
  return delayMonthCount >= 0
    ? 1 + delayMonthCount * DELAYED_CREDIT_PER_MONTH
    : getEarlyFactor(-delayMonthCount, OWN_FIRST_TIER_REDUCTION);
}

/** Returns the own benefit payable in `month`. */
export function calculateOwnBenefit(claimant, month = claimant.claimMonth) {
  const creditCount = month >= claimant.fullRetirementMonth ? claimant.withheldOwnMonthCount : 0;
  const factor = getOwnFactor(claimant, claimant.claimMonth + creditCount);
  return truncateToDollar(claimant.piaMonthly * factor);
}

export function getSpousalStartMonth(claimant, partner) {
  return Math.max(claimant.claimMonth, partner.claimMonth);
}

/** Returns the addition to the own benefit that `claimant` draws on the record of `partner`. */
export function calculateSpousalBenefit(claimant, partner, month = claimant.claimMonth) {
  const { piaMonthly, fullRetirementMonth, withheldSpousalMonthCount } = claimant;
  const creditCount = month >= fullRetirementMonth ? withheldSpousalMonthCount : 0;
  const startMonth = getSpousalStartMonth(claimant, partner) + creditCount;
  const earlyMonthCount = Math.max(0, fullRetirementMonth - startMonth);
  const offset = Math.max(piaMonthly, calculateOwnBenefit(claimant));
  const excess = Math.max(0, SPOUSAL_SHARE * partner.piaMonthly - offset);
  return truncateToDollar(excess * getEarlyFactor(earlyMonthCount, SPOUSAL_FIRST_TIER_REDUCTION));
}

function getSurvivorFactor(survivor, startMonth) {
  const fullMonth = survivor.survivorFullRetirementMonth;
  const earlyMonthCount = Math.max(0, fullMonth - startMonth);
  const maximumMonthCount = fullMonth - getMonthAtAge(survivor, EARLIEST_SURVIVOR_AGE);
  return 1 - (MAXIMUM_SURVIVOR_REDUCTION * earlyMonthCount) / maximumMonthCount;
}

/**
 * Returns the benefit on the record of `deceased`, before the comparison with the survivor's own.
 * It starts in `firstPayableMonth` or in the survivor's claim month, whichever is later.
 */
export function calculateSurvivorBenefit(
  survivor,
  deceased,
  { deathMonth, firstPayableMonth = deathMonth + 1 },
) {
  const startMonth = Math.max(firstPayableMonth, survivor.claimMonth);
  const hasClaimed = deceased.claimMonth <= deathMonth;
  const earnedBenefit = hasClaimed
    ? calculateOwnBenefit(deceased, deathMonth)
    : deceased.piaMonthly * getOwnFactor(deceased, deathMonth);
  const ageFactor = getSurvivorFactor(survivor, startMonth);
  const limit =
    hasClaimed && deceased.claimMonth < deceased.fullRetirementMonth
      ? Math.max(earnedBenefit, EARLY_CLAIM_LIMIT_SHARE * deceased.piaMonthly)
      : Infinity;
  const reducedBenefit = Math.max(deceased.piaMonthly, earnedBenefit) * ageFactor;
  return {
    startMonth,
    monthly: truncateToDollar(Math.min(reducedBenefit, limit)),
    ageFactor,
    hasClaimed,
  };
}
