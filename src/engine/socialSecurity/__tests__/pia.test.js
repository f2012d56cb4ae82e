import { calculateBenefitAtAge, calculatePiaFromBenefit, getFullRetirementAge } from '../pia';

test('a benefit of $2,100 claimed at 62 is a PIA of $3,000', () => {
  const claim = { birthDate: '1962-06-15', benefitMonthly: 2100, claimAge: 62 };
  expect(calculatePiaFromBenefit(claim)).toBe(3000);
});

test.each(['1950-03-01', '1955-06-15', '1958-11-30', '1963-02-02'])(
  'the benefit of a birth on %s round-trips through the PIA at every claim age',
  (birthDate) => {
    for (let claimAge = 62; claimAge <= 70; claimAge += 1) {
      for (let benefitMonthly = 0; benefitMonthly <= 5500; benefitMonthly += 37) {
        const piaMonthly = calculatePiaFromBenefit({ birthDate, benefitMonthly, claimAge });
        const { ownMonthly } = calculateBenefitAtAge({ birthDate, piaMonthly, claimAge });
        expect(ownMonthly).toBe(benefitMonthly);
      }
    }
  },
);

test.each([
  ['1954-12-31', 66, 0],
  ['1957-06-15', 66, 6],
  ['1960-01-01', 66, 10],
  ['1960-01-02', 67, 0],
])(
  'full retirement age for a birth on %s is %i years and %i months',
  (birthDate, years, months) => {
    expect(getFullRetirementAge(birthDate)).toEqual({ years, months });
  },
);
