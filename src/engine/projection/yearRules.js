import { createHealthRules } from '../health/rules';
import { createTaxRules } from '../tax';

// A slider step or an answer reruns the projection under the same law, so the rules are memoized.
const MAX_CACHED_HOUSEHOLD_COUNT = 16;
const readersByHousehold = new Map();

function createRulesReader({ stateCode, filingStatus, householdSize, inflationPct }) {
  const rulesByYear = new Map();
  return function getRules(year) {
    let rules = rulesByYear.get(year);
    if (rules === undefined) {
      const options = { year, stateCode, filingStatus, householdSize, inflationPct };
      rules = { tax: createTaxRules(options), health: createHealthRules(options) };
      rulesByYear.set(year, rules);
    }
    return rules;
  };
}

/** Returns a memoized function from a year to that year's `{ tax, health }` rules. */
export function getRulesReader({ stateCode, inflationPct }, filingStatus, householdSize) {
  const key = `${stateCode} ${filingStatus} ${householdSize} ${inflationPct}`;
  if (!readersByHousehold.has(key)) {
    if (readersByHousehold.size >= MAX_CACHED_HOUSEHOLD_COUNT) readersByHousehold.clear();
    readersByHousehold.set(
      key,
      createRulesReader({ stateCode, filingStatus, householdSize, inflationPct }),
    );
  }
  return readersByHousehold.get(key);
}
