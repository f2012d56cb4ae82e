import { calculateTaxes, createPersonIncome, createTaxRules } from '..';

/** Returns `[rules, income]`. The filing status follows the number of `people`. */
export function createTaxArguments({
  stateCode = 'TX',
  year = 2027,
  inflationPct = 0,
  people,
  filingStatus = people.length === 2 ? 'mfj' : 'single',
  longTermGains = 0,
  interest = 0,
}) {
  return [
    createTaxRules({ year, stateCode, filingStatus, inflationPct }),
    { people: people.map(createPersonIncome), longTermGains, interest },
  ];
}

export function calculateHouseholdTaxes(household) {
  return calculateTaxes(...createTaxArguments(household));
}
