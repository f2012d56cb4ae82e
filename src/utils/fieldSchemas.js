// Zod schemas of single form fields. Each accepts typed text or a parsed value, checks the limits
// of functions/shared/limits.js and outputs the value to store. A blank field is an error unless
// the option `emptyValue` gives its output.
import { z } from 'zod';

import { RANGES } from '../../functions/shared/limits';
import { i18n } from '../i18n';
import { parseFormValue, VALUE_TYPES } from './valueTypes';

const getMessage = (key, values) => i18n.t(`forms:errors.${key}`, values);

function createParsedSchema(typeName, { emptyValue, requiredMessage }, findValueError) {
  return z
    .unknown()
    .optional()
    .transform((formValue, context) => {
      const { value, error } = parseFormValue(VALUE_TYPES[typeName], formValue);
      const rejectValue = (message) => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      };

      if (error) return rejectValue(getMessage(error));
      if (value === null) {
        if (emptyValue !== undefined) return emptyValue;
        return rejectValue(requiredMessage ?? getMessage(`required.${typeName}`));
      }
      const valueError = findValueError?.(value);
      return valueError ? rejectValue(valueError) : value;
    });
}

function createRangeSchema(typeName, { min, max }, options = {}) {
  const { format } = VALUE_TYPES[typeName];
  return createParsedSchema(typeName, options, (value) =>
    value < min || value > max
      ? getMessage('outOfRange', { min: format(min), max: format(max) })
      : null,
  );
}

export const createAmountSchema = (options) => createRangeSchema('amount', RANGES.amount, options);

export const createPercentSchema = (range, options) => createRangeSchema('percent', range, options);

export const createIntegerSchema = (range, options) => createRangeSchema('integer', range, options);

export const createYearSchema = (options) => createRangeSchema('year', RANGES.year, options);

/** Outputs `YYYY-MM-DD`. */
export const createDateSchema = (options = {}) => createParsedSchema('date', options);

/** Outputs trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength, { isOptional = false, requiredMessage } = {}) {
  const blankMessage = requiredMessage ?? getMessage('required.text');
  return z
    .string(blankMessage)
    .trim()
    .min(isOptional ? 0 : 1, blankMessage)
    .max(maxLength, getMessage('textTooLong', { max: maxLength.toLocaleString('en-US') }));
}

export function createChoiceSchema(values, { requiredMessage } = {}) {
  return z.literal(values, requiredMessage ?? getMessage('required.choice'));
}
