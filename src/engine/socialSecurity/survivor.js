import { getBeneficiaries } from './beneficiaries';
import {
  calculateOwnBenefit,
  calculateSpousalBenefit,
  calculateSurvivorBenefit,
  createClaimant,
  getAgeInMonth,
} from './formulas';
import { createDeath } from './lifetime';
import { createTestedPeriods } from './schedule';

/** Returns why `monthly` differs from the larger of the two own benefits, or null. */
function getDifferenceReason({ monthly, largerOwnMonthly, benefit }) {
  if (monthly === largerOwnMonthly) return null;
  if (monthly < largerOwnMonthly && benefit.ageFactor < 1) return 'survivorStartsEarly';
  return benefit.hasClaimed ? 'earlyClaimFloor' : 'deathBeforeClaim';
}

/**
 * Returns the survivor's monthly benefit, in today's dollars, when `deceasedId` dies at `deathAge`
 * (default: the life expectancy). `isDelayed` means that it waits for the survivor's claim age.
 * Returns null for a household of one.
 */
export function calculateSurvivorOutcome(plan, { deceasedId, deathAge }) {
  const beneficiaries = getBeneficiaries(plan);
  if (beneficiaries.length < 2) return null;
  const people = [
    beneficiaries.find(({ id }) => id === deceasedId),
    beneficiaries.find(({ id }) => id !== deceasedId),
  ];
  const ageAtDeath = Math.max(deathAge ?? people[0].deathAge, people[0].currentAge);
  const claimants = people.map(createClaimant);
  const death = createDeath(claimants[0], ageAtDeath);
  const [deceased, survivor] = createTestedPeriods({
    people,
    claimants,
    deaths: [death, null],
    startYear: plan.startYear,
  }).claimants;

  const benefit = calculateSurvivorBenefit(survivor, deceased, death);
  const survivorOwnMonthly = calculateOwnBenefit(survivor, benefit.startMonth);
  const deceasedOwnMonthly = calculateOwnBenefit(deceased, death.deathMonth);
  const spousalMonthly =
    calculateSpousalBenefit(survivor, deceased, death.deathMonth) +
    calculateSpousalBenefit(deceased, survivor, death.deathMonth);
  const monthly = Math.max(survivorOwnMonthly, benefit.monthly);
  const largerOwnMonthly = Math.max(survivorOwnMonthly, deceasedOwnMonthly);

  return {
    deceasedId,
    survivorId: people[1].id,
    deathAge: ageAtDeath,
    minimumDeathAge: people[0].currentAge,
    deathYear: people[0].birthYear + ageAtDeath,
    startAge: getAgeInMonth(survivor, benefit.startMonth).years,
    isDelayed: benefit.startMonth > death.firstPayableMonth,
    monthly,
    monthlyOnDeceasedRecord: benefit.monthly,
    keepsOwnBenefit: monthly === survivorOwnMonthly,
    survivorOwnMonthly,
    deceasedOwnMonthly,
    largerOwnMonthly,
    bothAliveMonthly: survivorOwnMonthly + deceasedOwnMonthly + spousalMonthly,
    reason: getDifferenceReason({ monthly, largerOwnMonthly, benefit }),
  };
}
