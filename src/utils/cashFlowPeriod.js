import { getBirthYear } from '../engine/dates';
import { i18n } from '../i18n';
import { formatCurrency } from './format';
import { formatYearlyAmount } from './formatText';

export const DURATIONS = ['once', 'range', 'life'];

export function getDuration({ startYear, endYear }) {
  if (endYear === null) return 'life';
  return endYear === startYear ? 'once' : 'range';
}

export function describePeriod({ startYear, endYear }) {
  return i18n.t(`cashFlows:period.${getDuration({ startYear, endYear })}`, { startYear, endYear });
}

/** `$24,000/yr`, or `$24,000` for a cash flow of one year. */
export function formatCashFlowAmount(cashFlow) {
  const formatAmount = getDuration(cashFlow) === 'once' ? formatCurrency : formatYearlyAmount;
  return formatAmount(cashFlow.annualAmount);
}

/** Returns a sentence with the ages of `people` in `year`, or a note that `year` has passed. */
export function describeAgesInYear(year, { people, currentPerson, currentYear }) {
  if (year < currentYear) return i18n.t('cashFlows:ages.past', { year: currentYear });
  const [first, second] = people.map((person) =>
    i18n.t(person.id === currentPerson.id ? 'cashFlows:ages.own' : 'cashFlows:ages.named', {
      name: person.displayLabel,
      age: year - getBirthYear(person.birthDate),
    }),
  );
  return i18n.t(second ? 'cashFlows:ages.two' : 'cashFlows:ages.one', { first, second });
}

/**
 * Returns the `offset` and `length` of a cash flow's years as fractions of `planYears`, which is
 * `{ startYear, endYear }`. `length` is 0 if they do not overlap.
 */
export function getSpanFractions({ startYear, endYear }, planYears) {
  const yearCount = planYears.endYear - planYears.startYear + 1;
  const getFraction = (year) => Math.min(1, Math.max(0, (year - planYears.startYear) / yearCount));
  const offset = getFraction(startYear);
  return { offset, length: getFraction((endYear ?? Infinity) + 1) - offset };
}
