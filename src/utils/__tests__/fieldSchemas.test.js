import * as fc from 'fast-check';
import { z } from 'zod';

import { RANGES } from '../../../functions/shared/limits';
import {
  createAmountSchema,
  createChoiceSchema,
  createDateSchema,
  createIntegerSchema,
  createPercentSchema,
  createTextSchema,
  createYearSchema,
} from '../fieldSchemas';
import { VALUE_TYPES } from '../valueTypes';

const getErrorMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('field schemas', () => {
  it('output parsed values for typed text', () => {
    const schema = z.object({
      name: createTextSchema(40),
      balance: createAmountSchema(),
      returnPct: createPercentSchema(RANGES.returnPct),
      startYear: createYearSchema(),
      birthDate: createDateSchema(),
    });
    expect(
      schema.parse({
        name: ' Roth ',
        balance: '150k',
        returnPct: '−5%',
        startYear: '2030',
        birthDate: '1/4/1973',
      }),
    ).toEqual({
      name: 'Roth',
      balance: 150000,
      returnPct: -5,
      startYear: 2030,
      birthDate: '1973-01-04',
    });
  });

  it.each([
    [createAmountSchema(), '100,000,001', 'Must be between $0 and $100,000,000.'],
    [createAmountSchema(), -1, 'Must be between $0 and $100,000,000.'],
    [createPercentSchema(RANGES.returnPct), '15.1', 'Must be between −5% and 15%.'],
    [createIntegerSchema(RANGES.claimAge), '61', 'Must be between 62 and 70.'],
    [createTextSchema(40), 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('name the limit that a value exceeds (case %#)', (schema, input, message) => {
    expect(getErrorMessage(schema, input)).toBe(message);
  });

  it.each([' ', null, undefined])('reject the blank value %j', (input) => {
    expect(getErrorMessage(createAmountSchema(), input)).toBe('Enter an amount.');
  });

  it('output emptyValue for a blank or absent field', () => {
    const schema = z.object({
      salary: createAmountSchema({ emptyValue: 0 }),
      endYear: createYearSchema({ emptyValue: null }),
    });
    expect(schema.parse({ salary: '' })).toEqual({ salary: 0, endYear: null });
  });

  it('reject an absent required field', () => {
    expect(getErrorMessage(z.object({ balance: createAmountSchema() }), {})).toBe(
      'Enter an amount.',
    );
  });

  it('reject a value that is not one of the choices', () => {
    expect(getErrorMessage(createChoiceSchema(['CA', 'NY']), null)).toBe('Choose one to continue.');
  });
});

describe('VALUE_TYPES', () => {
  it.each([
    ['amount', fc.integer({ min: -1e9, max: 1e9 }).map((cents) => cents / 100)],
    ['percent', fc.integer({ min: -5000, max: 15000 }).map((count) => count / 1000)],
    ['date', fc.nat(40000).map((day) => new Date(Date.UTC(1910, 0, day)).toJSON().slice(0, 10))],
  ])('%s parses its own formatted text to the same value', (typeName, valueArbitrary) => {
    const { parse, format } = VALUE_TYPES[typeName];
    fc.assert(
      fc.property(valueArbitrary, (value) => {
        expect(parse(format(value))).toEqual({ value });
      }),
      { seed: 1973 },
    );
  });
});
