import { z } from 'zod';

import { PERSON_DEFAULTS, RANGES } from '../../../functions/shared/limits';
import { i18n } from '../../i18n';
import { createIntegerSchema } from '../../utils/fieldSchemas';
import {
  createPersonSchema,
  EMPTY_PERSON_VALUES,
  getCurrentAge,
  getPersonValues,
} from '../../utils/personForm';
import {
  createSocialSecuritySchema,
  getSocialSecurityValues,
} from '../../utils/socialSecurityForm';

/** Returns the form values of `person`, or those of a new person when it is null. */
export function getProfileValues(person, today) {
  return {
    ...(person ? getPersonValues(person, today) : EMPTY_PERSON_VALUES),
    ...getSocialSecurityValues(person ?? {}, today),
    lifeExpectancy: (person ?? PERSON_DEFAULTS).lifeExpectancy,
  };
}

/** Schema of the form `values`; outputs every client-writable field of a person. */
export function createProfileSchema(values, today) {
  const age = getCurrentAge(values.birthDate, today);
  const lifeExpectancy = createIntegerSchema(RANGES.lifeExpectancy).refine(
    (value) => age === null || value >= age,
    i18n.t('settings:profile.lifeExpectancyBelowAge', { age }),
  );

  return createPersonSchema(values, today)
    .and(createSocialSecuritySchema(values, { birthDate: values.birthDate, today }))
    .and(z.object({ lifeExpectancy }));
}
