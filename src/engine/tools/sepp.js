// Substantially equal periodic payments: 26 USC 72(t)(2)(A)(iv) and IRS Notice 2022-6.
import { differenceInYears, parseISO } from 'date-fns';
import lifeTables from '../data/lifeTables.json';
import { addMonthsToDate, getBirthYear, MONTHS_PER_YEAR, PENALTY_FREE_AGE_MONTHS } from '../dates';

/** The rate that is always allowed. A higher one needs 120% of the federal mid-term rate. */
const ALLOWED_RATE_PCT = 5;
const LOCK_YEAR_COUNT = 5;
const METHODS = ['rmd', 'amortization', 'annuitization'];

// Both factors value payments at the end of each year.
function getAmortizationFactor(age, rate) {
  const lifeExpectancy = lifeTables.singleLife[age];
  return rate === 0 ? lifeExpectancy : (1 - (1 + rate) ** -lifeExpectancy) / rate;
}

function getAnnuityFactor(age, rate) {
  let factor = 0;
  let paymentValue = 1;
  for (let attainedAge = age; attainedAge < lifeTables.maximumAge; attainedAge += 1) {
    paymentValue *= (1 - lifeTables.mortalityRate[attainedAge]) / (1 + rate);
    factor += paymentValue;
  }
  return factor;
}

function getDivisors(age, interestRatePct) {
  const rate = interestRatePct / 100;
  return {
    rmd: lifeTables.singleLife[age],
    amortization: getAmortizationFactor(age, rate),
    annuitization: getAnnuityFactor(age, rate),
  };
}

/** Returns the annual amount of each method. `age` is the first payment's year − birth year. */
export function calculateSepp({ age, balance, interestRatePct }) {
  const divisors = getDivisors(age, interestRatePct);
  return Object.fromEntries(METHODS.map((method) => [method, balance / divisors[method]]));
}

/** Returns the later of the fifth anniversary of `firstPaymentDate` and the date of age 59½. */
export function getSeppLockEndDate({ birthDate, firstPaymentDate }) {
  const anniversary = addMonthsToDate(firstPaymentDate, LOCK_YEAR_COUNT * MONTHS_PER_YEAR);
  const penaltyFreeDate = addMonthsToDate(birthDate, PENALTY_FREE_AGE_MONTHS);
  return anniversary > penaltyFreeDate ? anniversary : penaltyFreeDate;
}

function getFirstPaymentDate({ birthDate, today, age }) {
  const isCurrentAge =
    age === getBirthYear(today) - getBirthYear(birthDate) ||
    age === differenceInYears(parseISO(today), parseISO(birthDate));
  return isCurrentAge ? today : addMonthsToDate(birthDate, Math.floor(age * MONTHS_PER_YEAR));
}

/**
 * Returns the SEPP calculator's result for a series that starts at `age`: on `today` at the
 * current age, otherwise on reaching `age`. `lockEndDate` is null when that start is in the past.
 */
export function estimateSepp({ birthDate, today, age, balance, interestRatePct }) {
  const firstPaymentDate = getFirstPaymentDate({ birthDate, today, age });
  if (firstPaymentDate >= addMonthsToDate(birthDate, PENALTY_FREE_AGE_MONTHS)) {
    return { isEligible: false };
  }
  const amounts = calculateSepp({ age: Math.floor(age), balance, interestRatePct });
  const divisors = getDivisors(Math.floor(age), interestRatePct);
  const largestAmount = Math.max(...Object.values(amounts));
  return {
    isEligible: true,
    methods: METHODS.map((method) => ({
      method,
      divisor: divisors[method],
      annual: amounts[method],
      monthly: amounts[method] / MONTHS_PER_YEAR,
      fractionOfLargest: largestAmount > 0 ? amounts[method] / largestAmount : 0,
    })),
    lifeExpectancy: divisors.rmd,
    firstPaymentDate,
    lockEndDate:
      firstPaymentDate < today ? null : getSeppLockEndDate({ birthDate, firstPaymentDate }),
    lockEndAge: Math.max(age + LOCK_YEAR_COUNT, PENALTY_FREE_AGE_MONTHS / MONTHS_PER_YEAR),
    allowedRatePct: ALLOWED_RATE_PCT,
    isAboveAllowedRate: interestRatePct > ALLOWED_RATE_PCT,
  };
}

/** Returns the calculator's initial values: the person's age and largest pre-tax account. */
export function getSeppDefaults({ startYear, accounts }, person) {
  const balances = accounts
    .filter(({ holderId, type }) => holderId === person.id && ['k401', 'tradIra'].includes(type))
    .map(({ balance }) => balance);
  return {
    age: startYear - getBirthYear(person.birthDate),
    balance: Math.max(0, ...balances),
    interestRatePct: ALLOWED_RATE_PCT,
  };
}
