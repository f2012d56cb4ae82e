// The range of every field is tested together with the rules, in __tests__/rules.
import { HOUSEHOLD_DEFAULTS, PERSON_DEFAULTS, STATE_CODES } from '../limits';
import { assumptionsSchema, personSchema } from '../schemas';

const person = { displayLabel: 'Alex', birthDate: '1975-03-14', retireAge: 62 };

it('fills in the default assumptions', () => {
  expect(assumptionsSchema.parse({ stateCode: 'CA' })).toEqual({
    ...HOUSEHOLD_DEFAULTS,
    stateCode: 'CA',
    filingStatus: 'single',
  });
});

it('fills in the default person fields', () => {
  expect(personSchema.parse(person)).toEqual({ ...PERSON_DEFAULTS, ...person });
});

it('trims a name', () => {
  expect(personSchema.parse({ ...person, displayLabel: ' Alex ' }).displayLabel).toBe('Alex');
});

it.each([
  ['born over 100 years ago', { birthDate: '1922-06-01', lifeExpectancy: 108 }],
  ['who retired at 35', { retireAge: 35, isRetired: true }],
])('accepts a person %s', (_description, fields) => {
  expect(personSchema.safeParse({ ...person, ...fields }).success).toBe(true);
});

it('lists the 50 states and the District of Columbia', () => {
  expect(new Set(STATE_CODES).size).toBe(51);
});
