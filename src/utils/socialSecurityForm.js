// Form values and schema of a person's Social Security. Amounts are monthly, in today's dollars.
import { z } from 'zod';

import { PERSON_DEFAULTS, RANGES } from '../../functions/shared/limits';
import { calculateBenefitAtAge, calculatePiaFromBenefit } from '../engine';
import { MONTHS_PER_YEAR } from '../engine/dates';
import { i18n } from '../i18n';
import { createAmountSchema, createIntegerSchema } from './fieldSchemas';
import { getCurrentAge } from './personForm';

const MAX_PLAUSIBLE_BENEFIT = 6000;

const getMessage = (key, values) => i18n.t(`onboarding:socialSecurity.errors.${key}`, values);

/** Returns `claimAge`, or the earliest age that has not passed at `currentAge`. */
function getUpcomingClaimAge(currentAge, claimAge = PERSON_DEFAULTS.ssClaimAge) {
  return Math.min(RANGES.claimAge.max, Math.max(claimAge, currentAge ?? 0));
}

/** True when `benefit` may be a yearly figure and is not the `confirmedBenefit`. */
export function isBenefitUnconfirmed(benefit, confirmedBenefit) {
  return benefit > MAX_PLAUSIBLE_BENEFIT && benefit !== confirmedBenefit;
}

export function convertToMonthly(yearlyBenefit) {
  return Math.round(yearlyBenefit / MONTHS_PER_YEAR);
}

/** A stored claim age that has passed is shown as already receiving. */
export function getSocialSecurityValues(person, today) {
  const { birthDate, ssPiaMonthly, ssClaimAge } = { ...PERSON_DEFAULTS, ...person };
  const age = getCurrentAge(birthDate, today);
  const hasClaimed =
    Boolean(person.hasClaimedSocialSecurity) || (ssPiaMonthly > 0 && ssClaimAge < age);
  const benefit = hasClaimed
    ? calculateBenefitAtAge({ birthDate, piaMonthly: ssPiaMonthly, claimAge: ssClaimAge })
        .ownMonthly
    : ssPiaMonthly;

  return {
    hasClaimedSocialSecurity: hasClaimed,
    ssPiaMonthly: ssPiaMonthly || null,
    ssClaimAge: birthDate ? getUpcomingClaimAge(age, ssClaimAge) : null,
    ssCurrentBenefit: hasClaimed ? benefit : null,
    ssClaimedAtAge: hasClaimed ? ssClaimAge : null,
    ssConfirmedBenefit: benefit,
  };
}

function createBenefitSchema(confirmedBenefit, options) {
  return createAmountSchema(options).refine(
    (benefit) => !isBenefitUnconfirmed(benefit, confirmedBenefit),
    getMessage('yearlyUnanswered'),
  );
}

function createClaimedSchema(values, birthDate, age) {
  return z
    .object({
      ssCurrentBenefit: createBenefitSchema(values.ssConfirmedBenefit),
      ssClaimedAtAge: createIntegerSchema(RANGES.claimAge).refine(
        (claimAge) => age === null || claimAge <= age,
        getMessage('claimedAtAgeAboveAge', { age }),
      ),
    })
    .transform(({ ssCurrentBenefit: benefitMonthly, ssClaimedAtAge: claimAge }) => ({
      hasClaimedSocialSecurity: true,
      ssClaimAge: claimAge,
      // Without a valid birth date, the schema of that field rejects the form.
      ssPiaMonthly:
        age === null ? 0 : calculatePiaFromBenefit({ birthDate, benefitMonthly, claimAge }),
    }));
}

function createUnclaimedSchema(values, age) {
  const earliestAge = getUpcomingClaimAge(age, RANGES.claimAge.min);
  return z.object({
    hasClaimedSocialSecurity: z.literal(false),
    ssPiaMonthly: createBenefitSchema(values.ssConfirmedBenefit, { emptyValue: 0 }),
    ssClaimAge: createIntegerSchema(RANGES.claimAge, {
      emptyValue: getUpcomingClaimAge(age),
    }).refine(
      (claimAge) => claimAge >= earliestAge,
      getMessage('claimAgeBelowAge', { age: earliestAge }),
    ),
  });
}

/** Schema of the form `values`; outputs `{ hasClaimedSocialSecurity, ssPiaMonthly, ssClaimAge }`. */
export function createSocialSecuritySchema(values, { birthDate, today }) {
  const age = getCurrentAge(birthDate, today);
  return values.hasClaimedSocialSecurity
    ? createClaimedSchema(values, birthDate, age)
    : createUnclaimedSchema(values, age);
}

/** Returns a new `person` with the default claim age, or the next one that has not passed. */
export function addClaimAge(person, today) {
  return { ...person, ssClaimAge: getUpcomingClaimAge(getCurrentAge(person.birthDate, today)) };
}
