import { personSchema } from '../../../functions/shared/schemas';
import { createPersonSchema, EMPTY_PERSON_VALUES, getPersonValues } from '../personForm';
import { createSocialSecuritySchema, getSocialSecurityValues } from '../socialSecurityForm';

const TODAY = '2027-01-10';
const BIRTH_DATE_AGE_54 = '1973-01-04';
const BIRTH_DATE_AGE_68 = '1958-06-15';

const getMessages = (result) => result.error.issues.map(({ message }) => message);

describe('createPersonSchema', () => {
  function parsePerson(overrides) {
    const values = {
      ...EMPTY_PERSON_VALUES,
      displayLabel: 'Dana',
      birthDate: BIRTH_DATE_AGE_54,
      ...overrides,
    };
    return createPersonSchema(values, TODAY).safeParse(values);
  }

  it('outputs fields that the server schema accepts', () => {
    const { data } = parsePerson({ retireAge: 62, salary: '150k' });
    expect(personSchema.parse(data)).toMatchObject({ retireAge: 62, salary: 150000 });
  });

  it('rejects a retirement age below the current age', () => {
    expect(getMessages(parsePerson({ retireAge: 53 }))).toEqual([
      'Retirement age can’t be below the current age, 54.',
    ]);
  });

  it('does not count a birthday later this year toward the current age', () => {
    expect(parsePerson({ birthDate: '1973-01-11', retireAge: 53 }).success).toBe(true);
  });

  it.each([
    [BIRTH_DATE_AGE_54, 65],
    [BIRTH_DATE_AGE_68, 68],
  ])('defaults the retirement age of a birth on %s to %d', (birthDate, retireAge) => {
    expect(parsePerson({ birthDate }).data.retireAge).toBe(retireAge);
  });

  it('ignores the hidden retirement age and salary of a retired person', () => {
    const { data } = parsePerson({ isRetired: true, retiredAtAge: 52, retireAge: 'x', salary: 9 });
    expect(data).toMatchObject({ isRetired: true, retireAge: 52, salary: 0 });
  });

  it('rejects a past retirement at an age not yet reached', () => {
    expect(parsePerson({ isRetired: true, retiredAtAge: 55 }).success).toBe(false);
  });

  it.each([
    ['2027-01-11', 'That date is in the future.'],
    ['2015-01-01', 'Check the year. Twoward plans for ages 18 to 109.'],
    ['1/4/73', 'Write the year with four digits.'],
  ])('rejects the birth date %s with one message', (birthDate, message) => {
    expect(getMessages(parsePerson({ birthDate }))).toEqual([message]);
  });
});

it('shows a stored retirement age that has passed as already retired', () => {
  const person = { birthDate: BIRTH_DATE_AGE_68, retireAge: 65, isRetired: false };
  expect(getPersonValues(person, TODAY)).toMatchObject({ isRetired: true, retiredAtAge: 65 });
});

describe('createSocialSecuritySchema', () => {
  function parseBenefit(birthDate, overrides) {
    const values = { ...getSocialSecurityValues({ birthDate }, TODAY), ...overrides };
    return createSocialSecuritySchema(values, { birthDate, today: TODAY }).safeParse(values);
  }
  const CLAIMED = { hasClaimedSocialSecurity: true, ssCurrentBenefit: 2000, ssClaimedAtAge: 62 };

  it('accepts the default values of a person past the default claim age', () => {
    expect(parseBenefit(BIRTH_DATE_AGE_68).data).toEqual({
      hasClaimedSocialSecurity: false,
      ssPiaMonthly: 0,
      ssClaimAge: 68,
    });
  });

  it('converts a current benefit to the PIA', () => {
    // A birth in 1962 claimed at 62 pays 70% of the PIA.
    const { data } = parseBenefit('1962-06-15', { ...CLAIMED, ssCurrentBenefit: 2100 });
    expect(data).toEqual({ hasClaimedSocialSecurity: true, ssPiaMonthly: 3000, ssClaimAge: 62 });
  });

  it('shows the typed current benefit again after a save', () => {
    const person = {
      birthDate: BIRTH_DATE_AGE_68,
      ...parseBenefit(BIRTH_DATE_AGE_68, CLAIMED).data,
    };
    expect(getSocialSecurityValues(person, TODAY)).toMatchObject(CLAIMED);
  });

  it('rejects a past claim at an age not yet reached', () => {
    expect(parseBenefit(BIRTH_DATE_AGE_54, CLAIMED).success).toBe(false);
  });

  it('rejects a future claim at an age that has passed', () => {
    expect(parseBenefit(BIRTH_DATE_AGE_68, { ssClaimAge: 67 }).success).toBe(false);
  });

  it.each([
    [6000, 0, true],
    [6001, 0, false],
    [6001, 6001, true],
  ])('validates a benefit of %d with %d confirmed as %s', (amount, confirmed, isValid) => {
    const overrides = { ssPiaMonthly: amount, ssConfirmedBenefit: confirmed };
    expect(parseBenefit(BIRTH_DATE_AGE_54, overrides).success).toBe(isValid);
  });
});
