import { calculateOwnBenefit, createClaimant, getAgeInMonth, getOwnFactor } from './formulas';

/** Returns the own monthly benefit at `claimAge`, and its percentage of the PIA. */
export function calculateBenefitAtAge({ birthDate, piaMonthly, claimAge }) {
  const claimant = createClaimant({ birthDate, piaMonthly, claimAge });
  return { ownMonthly: calculateOwnBenefit(claimant), piaPct: 100 * getOwnFactor(claimant) };
}

/**
 * Returns the PIA that pays `benefitMonthly` when claimed at `claimAge`. It is rounded up to the
 * cent, so that `calculateBenefitAtAge` returns the same whole dollars.
 */
export function calculatePiaFromBenefit({ birthDate, benefitMonthly, claimAge }) {
  const factor = getOwnFactor(createClaimant({ birthDate, claimAge }));
  const unroundedCents = Number(((100 * benefitMonthly) / factor).toFixed(6));
  return Math.ceil(unroundedCents) / 100;
}

/** Returns the full retirement age as `{ years, months }`. */
export function getFullRetirementAge(birthDate) {
  const claimant = createClaimant({ birthDate });
  return getAgeInMonth(claimant, claimant.fullRetirementMonth);
}
