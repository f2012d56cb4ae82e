import { resolvePerson } from '../projection/timeline';
import { EARLIEST_CLAIM_AGE, LATEST_CLAIM_AGE } from './formulas';

/** Returns the plan's people under its scenario, with the claim ages that are still open. */
export function getBeneficiaries(plan) {
  return plan.people.map((record) => {
    const person = resolvePerson(record, plan);
    return {
      ...person,
      deathAge: person.deathYear - person.birthYear,
      earliestClaimAge: Math.max(EARLIEST_CLAIM_AGE, person.currentAge),
      isClaimFixed: person.hasClaimed || person.currentAge > LATEST_CLAIM_AGE,
    };
  });
}
