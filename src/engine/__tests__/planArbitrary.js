import * as fc from 'fast-check';
import {
  ACCOUNT_TYPES,
  CASH_FLOW_TYPES,
  JOINT_ACCOUNT_TYPES,
  STRATEGIES,
} from '../../../functions/shared/limits.js';

const START_YEAR = 2027;
const PERSON_IDS = ['a', 'b'];
// Every state with an income tax, two without, and one that is not estimated.
const STATE_CODES = ['CA', 'NY', 'PA', 'IL', 'NJ', 'MA', 'GA', 'NC', 'VA', 'TX', 'AK', 'OR'];

// Without `noBias`, most draws would lie at the ends of their range.
const integerBetween = (min, max) => fc.noBias(fc.integer({ min, max }));
const zeroOrUpTo = (max) => fc.oneof(fc.constant(0), integerBetween(0, max));

function createPersonArbitrary(id) {
  return fc.record({
    id: fc.constant(id),
    birthDate: fc
      .tuple(integerBetween(1948, 1990), fc.constantFrom('01-01', '03-01', '06-30', '12-31'))
      .map((parts) => parts.join('-')),
    retireAge: integerBetween(45, 72),
    isRetired: fc.boolean(),
    ssPiaMonthly: integerBetween(0, 4000),
    ssClaimAge: integerBetween(62, 70),
    salary: integerBetween(0, 300e3),
    lifeExpectancy: integerBetween(55, 100),
  });
}

function createAccountArbitrary(personIds) {
  return fc
    .record({
      type: fc.constantFrom(...ACCOUNT_TYPES),
      holderId: fc.constantFrom(...personIds),
      isJoint: fc.boolean(),
      balance: integerBetween(0, 900e3),
      annualContribution: zeroOrUpTo(25e3),
      matchPct: integerBetween(0, 8),
      returnPct: integerBetween(-2, 10),
      costBasis: fc.option(integerBetween(0, 500e3)),
      contributionBasis: zeroOrUpTo(150e3),
    })
    .map(({ isJoint, ...account }) =>
      isJoint && JOINT_ACCOUNT_TYPES.includes(account.type)
        ? { ...account, holderId: null }
        : account,
    );
}

function createCashFlowArbitrary(personIds) {
  return fc.record({
    type: fc.constantFrom(...CASH_FLOW_TYPES),
    holderId: fc.constantFrom(null, ...personIds),
    annualAmount: integerBetween(0, 40e3),
    startYear: integerBetween(2020, 2045),
    endYear: fc.option(integerBetween(2045, 2070)),
    isInflationAdjusted: fc.boolean(),
    survivorPct: integerBetween(0, 100),
  });
}

const householdArbitrary = fc.record({
  stateCode: fc.constantFrom(...STATE_CODES),
  planEndAge: integerBetween(85, 100),
  inflationPct: fc.constantFrom(0, 2.5, 4),
  survivorSpendingPct: integerBetween(50, 100),
  benchmarkPremiumMonthly: fc.option(integerBetween(0, 2000), { freq: 2 }),
  hasPartnerHealthCoverage: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  strategy: fc.constantFrom(...STRATEGIES),
  annualSpending: integerBetween(10e3, 200e3),
  keepsSubsidy: fc.boolean(),
});

/** Returns a fast-check arbitrary of plans. Each count range is `{ minLength, maxLength }`. */
export function createPlanArbitrary({
  accountCounts = { maxLength: 8 },
  cashFlowCounts = { maxLength: 3 },
} = {}) {
  return fc.constantFrom(PERSON_IDS, PERSON_IDS, PERSON_IDS.slice(0, 1)).chain((personIds) =>
    fc.record({
      startYear: fc.constant(START_YEAR),
      household: householdArbitrary,
      people: fc.tuple(...personIds.map(createPersonArbitrary)),
      accounts: fc.array(createAccountArbitrary(personIds), accountCounts),
      scenario: scenarioArbitrary,
      cashFlows: fc.array(createCashFlowArbitrary(personIds), cashFlowCounts),
    }),
  );
}
