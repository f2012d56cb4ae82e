import { calculateIncomeTax, getTaxYears } from '../..';
import referenceCases from './cases/income-tax-cases.json';

const TOLERANCE_DOLLARS = 1;

function isComparable({ taxYear, stateCode, flags = [] }, field) {
  if (field === 'federalTax') return taxYear === getTaxYears(stateCode).federal;
  if (field === 'stateTax') return !flags.includes('differsFromSpec');
  return true;
}

test.each(referenceCases)('$id matches PolicyEngine US within one dollar', (referenceCase) => {
  const actual = calculateIncomeTax(referenceCase);

  const mismatches = Object.entries(referenceCase.expected)
    .filter(([field]) => isComparable(referenceCase, field))
    .filter(([field, expected]) => !(Math.abs(actual[field] - expected) <= TOLERANCE_DOLLARS))
    .map(([field, expected]) => ({ field, expected, actual: actual[field] }));
  expect(mismatches).toEqual([]);
});
