// Schemas of the client-writable fields of each record, on parsed values (numbers, not text).
import { z } from 'zod';
import {
  ACCOUNT_TYPES,
  CASH_FLOW_TYPES,
  FILING_STATUSES,
  HOUSEHOLD_DEFAULTS,
  MAX_COUNTS,
  MAX_LENGTHS,
  PERSON_DEFAULTS,
  RANGES,
  STATE_CODES,
  STRATEGIES,
} from './limits.js';
import { VISIBILITY_LEVELS } from './visibility.js';

const createNumberSchema = ({ min, max }) => z.number().min(min).max(max);
const createIntegerSchema = (range) => createNumberSchema(range).int();
const createNameSchema = (maxLength) => z.string().trim().min(1).max(maxLength);

export const idSchema = z
  .string()
  .regex(new RegExp(`^[A-Za-z0-9][\\w-]{0,${MAX_LENGTHS.id - 1}}$`));

const amountSchema = createNumberSchema(RANGES.amount);
const returnPctSchema = createNumberSchema(RANGES.returnPct);
const sharePctSchema = createNumberSchema(RANGES.sharePct);
const yearSchema = createIntegerSchema(RANGES.year);
const birthDateSchema = z.iso
  .date()
  .refine((date) => yearSchema.safeParse(Number(date.slice(0, 4))).success);

const createAgeMapSchema = (range) =>
  z
    .record(idSchema, createIntegerSchema(range))
    .refine((ages) => Object.keys(ages).length <= MAX_COUNTS.people);

export const assumptionsSchema = z.strictObject({
  stateCode: z.enum(STATE_CODES),
  filingStatus: z.enum(FILING_STATUSES).default('single'),
  planEndAge: createIntegerSchema(RANGES.planEndAge).default(HOUSEHOLD_DEFAULTS.planEndAge),
  inflationPct: createNumberSchema(RANGES.inflationPct).default(HOUSEHOLD_DEFAULTS.inflationPct),
  defaultReturnPct: returnPctSchema.default(HOUSEHOLD_DEFAULTS.defaultReturnPct),
  survivorSpendingPct: sharePctSchema.default(HOUSEHOLD_DEFAULTS.survivorSpendingPct),
  benchmarkPremiumMonthly: amountSchema
    .nullable()
    .default(HOUSEHOLD_DEFAULTS.benchmarkPremiumMonthly),
  hasPartnerHealthCoverage: z.boolean().default(HOUSEHOLD_DEFAULTS.hasPartnerHealthCoverage),
});

export const personSchema = z.strictObject({
  displayLabel: createNameSchema(MAX_LENGTHS.displayLabel),
  birthDate: birthDateSchema,
  retireAge: createIntegerSchema(RANGES.retireAge),
  isRetired: z.boolean().default(PERSON_DEFAULTS.isRetired),
  ssPiaMonthly: amountSchema.default(PERSON_DEFAULTS.ssPiaMonthly),
  ssClaimAge: createIntegerSchema(RANGES.claimAge).default(PERSON_DEFAULTS.ssClaimAge),
  hasClaimedSocialSecurity: z.boolean().default(PERSON_DEFAULTS.hasClaimedSocialSecurity),
  salary: amountSchema.default(PERSON_DEFAULTS.salary),
  lifeExpectancy: createIntegerSchema(RANGES.lifeExpectancy).default(
    PERSON_DEFAULTS.lifeExpectancy,
  ),
});

export const accountSchema = z.strictObject({
  holderId: idSchema.nullable(),
  name: createNameSchema(MAX_LENGTHS.accountName),
  type: z.enum(ACCOUNT_TYPES),
  balance: amountSchema,
  annualContribution: amountSchema,
  matchPct: sharePctSchema,
  returnPct: returnPctSchema,
  costBasis: amountSchema.nullable(),
  contributionBasis: amountSchema,
  visibility: z.enum(VISIBILITY_LEVELS),
});

export const scenarioSchema = z.strictObject({
  name: createNameSchema(MAX_LENGTHS.scenarioName),
  retireAges: createAgeMapSchema(RANGES.retireAge),
  claimAges: createAgeMapSchema(RANGES.claimAge),
  strategy: z.enum(STRATEGIES),
  annualSpending: amountSchema,
  returnOverridePct: returnPctSchema.nullable(),
  keepsSubsidy: z.boolean(),
});

export const cashFlowSchema = z.strictObject({
  holderId: idSchema.nullable(),
  name: createNameSchema(MAX_LENGTHS.cashFlowName),
  type: z.enum(CASH_FLOW_TYPES),
  annualAmount: amountSchema,
  startYear: yearSchema,
  endYear: yearSchema.nullable(),
  isInflationAdjusted: z.boolean(),
  survivorPct: sharePctSchema,
});

export const decisionSchema = z.strictObject({
  title: createNameSchema(MAX_LENGTHS.decisionTitle),
  reason: z.string().trim().max(MAX_LENGTHS.decisionReason),
});
