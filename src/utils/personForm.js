// Form values and schemas of a person's name, birth date, retirement and salary.
// `today` is a `YYYY-MM-DD` string throughout.
import { differenceInYears, formatISO, parseISO, subYears } from 'date-fns';
import { z } from 'zod';

import { MAX_LENGTHS, RANGES } from '../../functions/shared/limits';
import { i18n } from '../i18n';
import {
  createAmountSchema,
  createDateSchema,
  createIntegerSchema,
  createTextSchema,
} from './fieldSchemas';
import { parseFormValue, VALUE_TYPES } from './valueTypes';

const DEFAULT_RETIRE_AGE = 65;
const TYPICAL_AGE = 50;

const getMessage = (key, values) => i18n.t(`onboarding:person.errors.${key}`, values);

export const EMPTY_PERSON_VALUES = {
  displayLabel: '',
  birthDate: null,
  isRetired: false,
  retireAge: null,
  retiredAtAge: null,
  salary: null,
};

/** Returns the age in completed years, or null unless `birthDateValue` is a valid birth date. */
export function getCurrentAge(birthDateValue, today) {
  const { value: birthDate } = parseFormValue(VALUE_TYPES.date, birthDateValue);
  if (!birthDate) return null;
  const age = differenceInYears(parseISO(today), parseISO(birthDate));
  return age >= RANGES.currentAge.min && age <= RANGES.currentAge.max ? age : null;
}

export function getDefaultRetireAge(currentAge) {
  return Math.max(DEFAULT_RETIRE_AGE, currentAge ?? 0);
}

/** Returns the year in which a person reaches `age`, or the current year if that has passed. */
export function getYearAtAge(birthDate, age, today) {
  return Math.max(parseISO(today).getFullYear(), parseISO(birthDate).getFullYear() + age);
}

/** Returns the date props of a `DateField` for a birth date. */
export function getBirthDateLimits(today) {
  const subtractYears = (yearCount) =>
    formatISO(subYears(parseISO(today), yearCount), { representation: 'date' });
  return {
    minimumDate: subtractYears(RANGES.currentAge.max),
    maximumDate: subtractYears(RANGES.currentAge.min),
    initialPickerDate: subtractYears(TYPICAL_AGE),
  };
}

/** A stored `retireAge` that has passed counts as retired, as it does in the projection. */
export function getPersonValues(person, today) {
  const isRetired = person.isRetired || person.retireAge < getCurrentAge(person.birthDate, today);
  return {
    displayLabel: person.displayLabel,
    birthDate: person.birthDate,
    isRetired,
    retireAge: isRetired ? null : person.retireAge,
    retiredAtAge: isRetired ? person.retireAge : null,
    salary: person.salary || null,
  };
}

function createBirthDateSchema(today) {
  return createDateSchema()
    .refine((date) => date <= today, { error: getMessage('futureBirthDate'), abort: true })
    .refine(
      (date) => getCurrentAge(date, today) !== null,
      getMessage('ageOutOfRange', RANGES.currentAge),
    );
}

function createRetirementShape(isRetired, age) {
  if (isRetired) {
    return {
      retiredAtAge: createIntegerSchema(RANGES.retireAge, { emptyValue: age }).refine(
        (retiredAtAge) => age === null || retiredAtAge <= age,
        getMessage('retiredAtAgeAboveAge', { age }),
      ),
    };
  }
  return {
    retireAge: createIntegerSchema(RANGES.retireAge, {
      emptyValue: getDefaultRetireAge(age),
    }).refine(
      (retireAge) => age === null || retireAge >= age,
      getMessage('retireAgeBelowAge', { age }),
    ),
    salary: createAmountSchema({ emptyValue: 0 }),
  };
}

/** Schema of the form `values`; outputs `{ displayLabel, birthDate, isRetired, retireAge, salary }`. */
export function createPersonSchema(values, today) {
  return z
    .object({
      displayLabel: createTextSchema(MAX_LENGTHS.displayLabel, {
        requiredMessage: getMessage('name'),
      }),
      birthDate: createBirthDateSchema(today),
      isRetired: z.boolean(),
      ...createRetirementShape(values.isRetired, getCurrentAge(values.birthDate, today)),
    })
    .transform(({ retiredAtAge, ...fields }) => ({
      retireAge: retiredAtAge,
      salary: 0,
      ...fields,
    }));
}
