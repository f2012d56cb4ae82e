// firestore.rules repeats these limits; the rules tests read them from here to detect drift.

export const SCHEMA_VERSION = 1;

export const ACCOUNT_TYPES = ['k401', 'tradIra', 'rothIra', 'taxable', 'hsa', 'other'];
/** Account types whose `holderId` may be null. */
export const JOINT_ACCOUNT_TYPES = ['taxable', 'other'];
export const STRATEGIES = ['conventional', 'bracketFill', 'rothLadder'];
export const CASH_FLOW_TYPES = ['pension', 'taxableIncome', 'taxFreeIncome', 'expense'];
export const FILING_STATUSES = ['single', 'mfj'];
// prettier-ignore
export const STATE_CODES = [
  'AK', 'AL', 'AR', 'AZ', 'CA', 'CO', 'CT', 'DC', 'DE', 'FL', 'GA', 'HI', 'IA', 'ID', 'IL', 'IN', 'KS',
  'KY', 'LA', 'MA', 'MD', 'ME', 'MI', 'MN', 'MO', 'MS', 'MT', 'NC', 'ND', 'NE', 'NH', 'NJ', 'NM', 'NV',
  'NY', 'OH', 'OK', 'OR', 'PA', 'RI', 'SC', 'SD', 'TN', 'TX', 'UT', 'VA', 'VT', 'WA', 'WI', 'WV', 'WY',
];

/** Inclusive ranges. Amounts are dollars; `Pct` values are percentages (5 means 5%). */
export const RANGES = {
  amount: { min: 0, max: 100_000_000 },
  returnPct: { min: -5, max: 15 },
  inflationPct: { min: 0, max: 15 },
  sharePct: { min: 0, max: 100 },
  currentAge: { min: 18, max: 109 },
  retireAge: { min: 18, max: 110 },
  claimAge: { min: 62, max: 70 },
  lifeExpectancy: { min: 18, max: 120 },
  planEndAge: { min: 50, max: 110 },
  year: { min: 1900, max: 2200 },
  // Epoch milliseconds. The maximum is the largest value that a Date can represent.
  timestamp: { min: 0, max: 8_640_000_000_000_000 },
};

export const MAX_LENGTHS = {
  id: 128,
  displayLabel: 40,
  accountName: 40,
  scenarioName: 60,
  cashFlowName: 60,
  decisionTitle: 80,
  decisionReason: 1000,
};

/** `people` is per household; the others are per user. */
export const MAX_COUNTS = { people: 2, accounts: 100, scenarios: 100, cashFlows: 100 };

export const INVITE_VALIDITY_DAYS = 7;
export const RECENT_SIGN_IN_MINUTES = 5;

export const HOUSEHOLD_DEFAULTS = {
  planEndAge: 95,
  inflationPct: 2.5,
  defaultReturnPct: 5,
  survivorSpendingPct: 100,
  benchmarkPremiumMonthly: null,
  hasPartnerHealthCoverage: false,
};

export const PERSON_DEFAULTS = {
  isRetired: false,
  ssPiaMonthly: 0,
  ssClaimAge: 67,
  hasClaimedSocialSecurity: false,
  salary: 0,
  lifeExpectancy: 90,
};

export const ACCOUNT_DEFAULTS = {
  annualContribution: 0,
  matchPct: 0,
  costBasis: null,
  contributionBasis: 0,
  visibility: 'private',
};

export const SCENARIO_DEFAULTS = {
  retireAges: {},
  claimAges: {},
  strategy: 'conventional',
  returnOverridePct: null,
  keepsSubsidy: false,
};
