import { calculateBracketRoom, calculateMarginalRate, calculatePayrollTax } from '..';
import { calculateHouseholdTaxes, createTaxArguments } from './taxFixtures';

describe('federal income tax', () => {
  test('counts a Roth conversion as ordinary income', () => {
    const taxes = calculateHouseholdTaxes({ people: [{ age: 50, rothConversion: 29400 }] });

    expect(taxes.federalTax).toBeCloseTo(0.1 * (29400 - 16600));
  });

  test('subtracts 401(k), IRA and HSA contributions from AGI', () => {
    const people = [
      {
        age: 50,
        wages: 90000,
        pretaxContribution: 10000,
        iraContribution: 5000,
        hsaContribution: 3000,
      },
    ];

    expect(calculateHouseholdTaxes({ people }).adjustedGrossIncome).toBe(72000);
  });

  test.each([
    [2028, 60000 - 16600 - 2100 - 6000],
    [2029, 60000 - 16600 - 2100],
  ])('ends the senior deduction after 2028: taxable income in %i is %i', (year, expected) => {
    const people = [{ age: 70, pension: 60000 }];

    expect(calculateHouseholdTaxes({ year, people }).taxableIncome).toBe(expected);
  });

  test('indexes the brackets and the standard deduction', () => {
    const baseTaxes = calculateHouseholdTaxes({ people: [{ age: 50, wages: 150000 }] });
    const people = [{ age: 50, wages: 150000 * 1.03 ** 10 }];

    const laterTaxes = calculateHouseholdTaxes({ year: 2037, inflationPct: 3, people });

    expect(laterTaxes.federalTax).toBeCloseTo(baseTaxes.federalTax * 1.03 ** 10);
  });

  test('does not index the Social Security thresholds', () => {
    const people = [{ age: 70, pension: 20000, socialSecurity: 20000 }];

    const taxes = calculateHouseholdTaxes({ year: 2047, inflationPct: 3, people });

    expect(taxes.taxableSocialSecurity).toBe(0.5 * (30000 - 25000));
  });

  test('caps the tax on gains at the ordinary tax', () => {
    // The gains lie above the 15% gains threshold but inside the 12% bracket.
    const people = [{ age: 50, wages: 16600 + 51050 }];

    const taxes = calculateHouseholdTaxes({ people, longTermGains: 900 });

    expect(taxes.federalTax).toBeCloseTo(1280 + 0.12 * (51950 - 12800));
  });
});

describe('calculatePayrollTax', () => {
  test.each([
    ['is 7.65% below the wage base', [100000], 7650],
    ['applies the wage base per person', [200000, 40000], 0.062 * 232300 + 0.0145 * 240000],
    ['adds 0.9% on combined wages above $250,000', [150000, 150000], 0.0765 * 300000 + 450],
  ])('%s', (_, wagesByPerson, expected) => {
    const people = wagesByPerson.map((wages) => ({ age: 50, wages, pretaxContribution: 20000 }));
    const [rules, income] = createTaxArguments({ people });

    expect(calculatePayrollTax(rules, income.people)).toBeCloseTo(expected);
  });
});

describe('calculateBracketRoom', () => {
  const calculateRoom = (household) => calculateBracketRoom(...createTaxArguments(household));

  test('includes the unused standard deduction', () => {
    expect(calculateRoom({ people: [{ age: 55 }, { age: 55 }] })).toBeCloseTo(104050 + 33200);
  });

  test('counts the Social Security that the extra income makes taxable', () => {
    const people = [{ age: 63, socialSecurity: 20000 }];

    expect(calculateRoom({ people })).toBeCloseTo(52025 + 16600 - 0.85 * 20000);
  });

  test('is not reduced by long-term gains', () => {
    expect(calculateRoom({ people: [{ age: 55 }], longTermGains: 40000 })).toBeCloseTo(
      52025 + 16600,
    );
  });

  test('is 0 above the 12% bracket', () => {
    expect(calculateRoom({ people: [{ age: 55, wages: 90000 }] })).toBe(0);
  });
});

describe('calculateMarginalRate', () => {
  test.each([
    [16600, 0],
    [16600 + 52025, 0.12],
    [16600 + 52026, 0.22],
  ])('with a pension of %i is %f', (pension, expected) => {
    const taxArguments = createTaxArguments({ people: [{ age: 60, pension }] });

    expect(calculateMarginalRate(...taxArguments)).toBe(expected);
  });
});
