import { createBenefitSchedule } from '../schedule';

// Both turn 62 in June 2032 and reach full retirement age (FRA) in June 2037.
const worker = { birthDate: '1970-06-15', piaMonthly: 3000, claimAge: 62 };
const spouse = { birthDate: '1970-06-15', piaMonthly: 1000, claimAge: 62 };

function getBenefits(year, people, firstDeath = null) {
  const schedule = createBenefitSchedule({ people, firstDeath, startYear: 2027, endYear: 2070 });
  return schedule[year - 2027];
}

describe('claiming', () => {
  test('pays nothing before the claim year', () => {
    expect(getBenefits(2031, [worker])[0].total).toBe(0);
  });

  test('counts the months of the claim year', () => {
    expect(getBenefits(2032, [worker])[0]).toMatchObject({ monthCount: 7, total: 7 * 2100 });
  });

  test('starts the spousal benefit at the later claim', () => {
    const people = [{ ...worker, claimAge: 70 }, spouse];
    expect(getBenefits(2039, people)[1].spousal).toBe(0);
    expect(getBenefits(2040, people)[1].spousal).toBe(7 * 500);
  });
});

describe('the first death', () => {
  const firstDeath = { personIndex: 0, year: 2050 };

  test('leaves the year of death unchanged', () => {
    const people = [worker, spouse];
    expect(getBenefits(2050, people, firstDeath)).toEqual(getBenefits(2050, people));
  });

  test('replaces the spousal benefit with the survivor benefit from the next year', () => {
    const [deceased, survivor] = getBenefits(2051, [worker, spouse], firstDeath);
    expect(deceased.total).toBe(0);
    expect(survivor).toMatchObject({ own: 12 * 700, spousal: 0, total: 12 * 2475 });
  });

  test('before the claim leaves the delayed credits earned until then', () => {
    const people = [{ ...worker, claimAge: 70 }, spouse];
    expect(getBenefits(2045, people, { personIndex: 0, year: 2039 })[1].total).toBe(12 * 3480);
  });
});

describe('the earnings test', () => {
  const createWorker = (salary, retirementYear) => ({ ...worker, salary, retirementYear });

  test('withholds nothing at the limit', () => {
    expect(getBenefits(2033, [createWorker(25560, 2040)])[0].withheld).toBe(0);
  });

  test('withholds $1 for each $2 over the limit', () => {
    const [benefits] = getBenefits(2033, [createWorker(45560, 2040)]);
    expect(benefits).toMatchObject({ withheld: 10000, total: 12 * 2100 - 10000 });
  });

  test('withholds $1 for each $3 earned over the higher limit before the FRA month', () => {
    const [benefits] = getBenefits(2037, [createWorker(180000, 2040)]);
    expect(benefits.withheld).toBeCloseTo((75000 - 67920) / 3);
  });

  test('ends at retirement', () => {
    expect(getBenefits(2035, [createWorker(200000, 2035)])[0].total).toBe(12 * 2100);
  });

  test('ends at FRA', () => {
    expect(getBenefits(2038, [createWorker(500000, 2045)])[0].withheld).toBe(0);
  });

  test('restores the full PIA at FRA when every month was withheld', () => {
    expect(getBenefits(2038, [createWorker(500000, 2045)])[0].total).toBe(12 * 3000);
  });

  test('credits a partly withheld month in full', () => {
    // $1,000 of June 2032 is withheld, so the reduction is for 59 months.
    expect(getBenefits(2038, [createWorker(27560, 2033)])[0].total).toBe(12 * 2112);
  });

  test('also withholds the spousal benefit on the record of the worker', () => {
    const [, benefits] = getBenefits(2033, [createWorker(200000, 2040), spouse]);
    expect(benefits).toMatchObject({ withheld: 12 * 325, total: 12 * 700 });
  });

  test('withholds a spousal benefit only once when both work', () => {
    const workingSpouse = { ...spouse, salary: 200000, retirementYear: 2040 };
    const benefits = getBenefits(2033, [workingSpouse, createWorker(200000, 2040)]);
    expect(benefits.map(({ total }) => total)).toEqual([0, 0]);
  });
});
