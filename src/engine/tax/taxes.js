import { findTier } from './brackets';
import { calculateFederalTax } from './federalTax';
import { createPersonIncome, summarizeIncome } from './income';
import { calculateStateTax } from './stateTax';
import { createStepRecorder } from './stepRecorder';
import { createTaxRules } from './taxRules';

/**
 * Calculates one year's income taxes. All amounts are dollars a year.
 *
 * @param rules The result of `createTaxRules`.
 * @param income `{ people, longTermGains, interest }`. `people` holds the living filers, each with
 *   every field of `createPersonIncome`.
 * @returns `{ baseIncome, adjustedGrossIncome, taxableSocialSecurity, taxableIncome,
 *   ordinaryTaxableIncome, federalTax, stateTax }`. `federalTax` excludes payroll tax and the 10%
 *   early-withdrawal penalty. `stateTax` is null where it is not estimated.
 */
export function calculateTaxes(rules, income, federalRecorder, stateRecorder) {
  const summary = summarizeIncome(rules, income);
  const taxes = calculateFederalTax(rules.federal, income, summary, federalRecorder);
  const { adjustedGrossIncome } = taxes;
  taxes.stateTax = calculateStateTax(rules, income, summary, adjustedGrossIncome, stateRecorder);
  return taxes;
}

/**
 * Returns the steps of `calculateTaxes` as `{ federal, state }`; see `createStepRecorder` for their
 * shape. `state` is null where state tax is not estimated.
 */
export function itemizeTaxes(rules, income) {
  const federalRecorder = createStepRecorder();
  const stateRecorder = createStepRecorder();
  const { stateTax } = calculateTaxes(rules, income, federalRecorder, stateRecorder);
  return { federal: federalRecorder.steps, state: stateTax === null ? null : stateRecorder.steps };
}

/** Returns the federal bracket rate, as a fraction, on the last dollar of ordinary income. */
export function calculateMarginalRate(rules, income) {
  const { ordinaryTaxableIncome } = calculateTaxes(rules, income);
  if (ordinaryTaxableIncome === 0) return 0;
  return findTier(rules.federal.brackets, ordinaryTaxableIncome).rate;
}

/**
 * Calculates the taxes of one return in dollars, without inflating the bundled figures. Absent
 * amounts are 0, and `stateTax` is null where it is not estimated.
 */
export function calculateIncomeTax({
  taxYear,
  stateCode,
  filingStatus,
  people,
  longTermGains = 0,
  interest = 0,
}) {
  const rules = createTaxRules({ year: taxYear, stateCode, filingStatus, inflationPct: 0 });
  const income = { people: people.map(createPersonIncome), longTermGains, interest };
  const taxes = calculateTaxes(rules, income);
  const { adjustedGrossIncome, taxableSocialSecurity, federalTax, stateTax } = taxes;
  return { adjustedGrossIncome, taxableSocialSecurity, federalTax, stateTax };
}
