// Plans whose figures can be derived by hand: Texas, no inflation, no return, no premium.
import { calculateProjection } from '../projection';

export const START_YEAR = 2027;
// The top of the 12% bracket plus the standard deduction, and the tax at that income.
export const SINGLE_CEILING = 52025 + 16600;
export const SINGLE_CEILING_TAX = 5987;
export const COUPLE_SUBSIDY_CLIFF = 86560;

/** Returns a retired person who turns `age` in the middle of the first year. */
export function createRetiree(id, age, fields) {
  const birthDate = `${START_YEAR - age}-06-15`;
  return { id, birthDate, retireAge: 50, isRetired: true, lifeExpectancy: 120, ...fields };
}

export function createWorker(id, age, fields) {
  return createRetiree(id, age, { isRetired: false, retireAge: 65, salary: 100000, ...fields });
}

export function createAccount(type, balance, fields) {
  return { type, balance, holderId: 'a', ...fields };
}

export function createCashFlow(type, annualAmount, fields) {
  return { type, annualAmount, holderId: 'a', startYear: START_YEAR, ...fields };
}

export function createPlan({ people, accounts = [], cashFlows = [], household, ...scenario }) {
  return {
    startYear: START_YEAR,
    household: {
      stateCode: 'TX',
      inflationPct: 0,
      defaultReturnPct: 0,
      benchmarkPremiumMonthly: 0,
      ...household,
    },
    people,
    accounts,
    cashFlows,
    scenario: { annualSpending: 0, ...scenario },
  };
}

export function projectYears(options) {
  return calculateProjection(createPlan(options)).years;
}

/** Returns an asymmetric matcher for `amount`, within 50 cents. */
export function closeToDollars(amount) {
  return expect.closeTo(amount, 0);
}

export function listDrawnTypes({ withdrawals }) {
  return Object.keys(withdrawals).filter((type) => withdrawals[type] > 0.01);
}
