// Valid and invalid values of each client-writable field, derived from limits.js.
import {
  ACCOUNT_TYPES,
  CASH_FLOW_TYPES,
  FILING_STATUSES,
  MAX_LENGTHS,
  RANGES,
  STATE_CODES,
  STRATEGIES,
} from '../../../functions/shared/limits';
import { VISIBILITY_LEVELS } from '../../../functions/shared/visibility';

const buildNumberCases = ({ min, max }) => ({
  valid: [min, min + 0.5, max],
  invalid: [min - 0.01, max + 0.01, NaN, Infinity, String(min), null],
});
const buildIntegerCases = ({ min, max }) => ({
  valid: [min, max],
  invalid: [min - 1, max + 1, min + 0.5, String(min), null],
});
const buildNameCases = (maxLength) => ({
  valid: ['x', 'x'.repeat(maxLength), 'é'.repeat(maxLength), '🏠'.repeat(maxLength / 2)],
  invalid: ['', '  ', 'x'.repeat(maxLength + 1), 7, null],
});
const buildEnumCases = (values) => ({ valid: values, invalid: ['unknown', 0, null] });
const buildAgeMapCases = ({ min, max }) => ({
  valid: [{}, { a: min, b: max }],
  invalid: [
    { a: min - 1 },
    { a: min, b: max + 1 },
    { a: min + 0.5 },
    { a: String(min) },
    { 'not an id': min },
    { a: min, b: min, c: min },
    [min],
    null,
  ],
});
const allowNull = ({ valid, invalid }) => ({
  valid: [...valid, null],
  invalid: invalid.filter((value) => value !== null),
});

const AMOUNT = buildNumberCases(RANGES.amount);
const RETURN_PCT = buildNumberCases(RANGES.returnPct);
const SHARE_PCT = buildNumberCases(RANGES.sharePct);
const BOOLEAN = { valid: [true, false], invalid: ['true', 1, null] };
export const ID_CASES = {
  valid: ['0b1f6c1e-7c1a-4b7e-9a55-0e6f4d2a9c11', 'x'.repeat(MAX_LENGTHS.id)],
  invalid: ['', 'a/b', 'x'.repeat(MAX_LENGTHS.id + 1), 7],
};
export const TIMESTAMP_CASES = buildIntegerCases(RANGES.timestamp);

export const FIELD_CASES = {
  household: {
    stateCode: buildEnumCases(STATE_CODES),
    filingStatus: buildEnumCases(FILING_STATUSES),
    planEndAge: buildIntegerCases(RANGES.planEndAge),
    inflationPct: buildNumberCases(RANGES.inflationPct),
    defaultReturnPct: RETURN_PCT,
    survivorSpendingPct: SHARE_PCT,
    benchmarkPremiumMonthly: allowNull(AMOUNT),
    hasPartnerHealthCoverage: BOOLEAN,
  },
  person: {
    displayLabel: buildNameCases(MAX_LENGTHS.displayLabel),
    birthDate: {
      valid: [`${RANGES.year.min}-01-01`, '1976-02-29', '1980-08-09', `${RANGES.year.max}-12-31`],
      invalid: [`${RANGES.year.min - 1}-12-31`, '1975-02-29', '1975-13-01', '3/14/1975', 0, null],
    },
    retireAge: buildIntegerCases(RANGES.retireAge),
    isRetired: BOOLEAN,
    ssPiaMonthly: AMOUNT,
    ssClaimAge: buildIntegerCases(RANGES.claimAge),
    hasClaimedSocialSecurity: BOOLEAN,
    salary: AMOUNT,
    lifeExpectancy: buildIntegerCases(RANGES.lifeExpectancy),
  },
  privateAccount: {
    holderId: ID_CASES,
    name: buildNameCases(MAX_LENGTHS.accountName),
    type: buildEnumCases(ACCOUNT_TYPES),
    balance: AMOUNT,
    annualContribution: AMOUNT,
    matchPct: SHARE_PCT,
    returnPct: RETURN_PCT,
    costBasis: allowNull(AMOUNT),
    contributionBasis: AMOUNT,
    visibility: buildEnumCases(VISIBILITY_LEVELS),
  },
  scenario: {
    name: buildNameCases(MAX_LENGTHS.scenarioName),
    retireAges: buildAgeMapCases(RANGES.retireAge),
    claimAges: buildAgeMapCases(RANGES.claimAge),
    strategy: buildEnumCases(STRATEGIES),
    annualSpending: AMOUNT,
    returnOverridePct: allowNull(RETURN_PCT),
    keepsSubsidy: BOOLEAN,
  },
  cashFlow: {
    holderId: allowNull(ID_CASES),
    name: buildNameCases(MAX_LENGTHS.cashFlowName),
    type: buildEnumCases(CASH_FLOW_TYPES),
    annualAmount: AMOUNT,
    startYear: buildIntegerCases(RANGES.year),
    // The stored cash flow starts in 2030.
    endYear: allowNull({ ...buildIntegerCases(RANGES.year), valid: [2030, RANGES.year.max] }),
    isInflationAdjusted: BOOLEAN,
    survivorPct: SHARE_PCT,
  },
  decision: {
    title: buildNameCases(MAX_LENGTHS.decisionTitle),
    reason: {
      valid: ['', 'Line one\nLine two', 'x'.repeat(MAX_LENGTHS.decisionReason)],
      invalid: ['x'.repeat(MAX_LENGTHS.decisionReason + 1), 7, null],
    },
  },
};
