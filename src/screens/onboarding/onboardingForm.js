import { z } from 'zod';

import { STATE_CODES } from '../../../functions/shared/limits';
import { i18n } from '../../i18n';
import { createAmountSchema, createChoiceSchema } from '../../utils/fieldSchemas';
import { createPersonSchema, EMPTY_PERSON_VALUES } from '../../utils/personForm';
import { addClaimAge } from '../../utils/socialSecurityForm';

export const ONBOARDING_DEFAULT_VALUES = {
  ...EMPTY_PERSON_VALUES,
  hasAcceptedDisclaimer: false,
  stateCode: null,
  annualSpending: null,
  hasPartner: false,
  partner: EMPTY_PERSON_VALUES,
};

const stateSchema = z.object({ stateCode: createChoiceSchema(STATE_CODES) });

/** The salary belongs to the next step, so its errors must not block this one. */
export function createAboutYouSchema(values, today) {
  const omitSalary = (formValues) => ({ ...formValues, salary: null });
  return z.preprocess(omitSalary, createPersonSchema(values, today).and(stateSchema));
}

/** Validates all steps; outputs the values for `createHouseholdInput`. */
export function createHouseholdSchema(values, today) {
  return createPersonSchema(values, today).and(
    stateSchema.extend({
      annualSpending: createAmountSchema(),
      ...(values.hasPartner && { partner: createPersonSchema(values.partner, today) }),
    }),
  );
}

export function createHouseholdInput({ stateCode, annualSpending, partner, ...person }, today) {
  const nameKey = partner ? 'firstScenarioName' : 'firstSoloScenarioName';

  return {
    household: { stateCode },
    person: addClaimAge(person, today),
    partner: partner ? addClaimAge(partner, today) : null,
    scenario: { name: i18n.t(`onboarding:household.${nameKey}`), annualSpending },
  };
}
