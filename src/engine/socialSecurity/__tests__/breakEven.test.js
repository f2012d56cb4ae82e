import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { calculateBreakEven, listBreakEvenOptions } from '../breakEven';

const dana = createPerson('dana');

function compareClaims(people, ages) {
  return calculateBreakEven(createPlan(people), { personId: 'dana', ...ages });
}

test.each([
  [62, 67, 78, 8],
  [62, 70, 80, 5],
  [67, 70, 82, 6],
])(
  'claims at %i and %i break even at %i years and %i months',
  (earlyAge, lateAge, years, months) => {
    expect(compareClaims([dana], { earlyAge, lateAge }).breakEven).toMatchObject({ years, months });
  },
);

test('the series holds the totals paid before each age', () => {
  const point = compareClaims([dana]).series.find(({ age }) => age === 71);
  expect(point).toEqual({ age: 71, earlyTotal: 108 * 2100, lateTotal: 12 * 3720 });
});

test('the early age defaults to the earliest that has not passed', () => {
  expect(compareClaims([{ ...dana, birthDate: '1962-06-15' }]).earlyAge).toBe(65);
});

test('a PIA of 0 has no break-even', () => {
  expect(compareClaims([{ ...dana, ssPiaMonthly: 0 }]).breakEven).toBeNull();
});

test('a delay that only displaces the spousal benefit never breaks even', () => {
  const people = [{ ...dana, ssPiaMonthly: 1000 }, createPerson('luis')];
  expect(compareClaims(people, { earlyAge: 67 }).breakEven).toBeNull();
});

test('a person who has claimed has no comparison', () => {
  expect(compareClaims([{ ...dana, hasClaimedSocialSecurity: true }])).toBeNull();
});

describe('listBreakEvenOptions', () => {
  test('the pairs start at the earliest open age, the widest first', () => {
    const plan = createPlan([createPerson('dana', { birthDate: '1963-06-15' })]);
    expect(listBreakEvenOptions(plan)[0].agePairs).toEqual([
      { earlyAge: 64, lateAge: 70 },
      { earlyAge: 64, lateAge: 67 },
      { earlyAge: 67, lateAge: 70 },
    ]);
  });

  test.each([
    ['has claimed', { hasClaimedSocialSecurity: true }],
    ['turns 70 this year', { birthDate: '1957-06-15' }],
    ['has no own benefit', { ssPiaMonthly: 0 }],
  ])('a partner who %s is omitted', (_, fields) => {
    const plan = createPlan([dana, createPerson('luis', fields)]);
    expect(listBreakEvenOptions(plan)).toMatchObject([{ personId: 'dana' }]);
  });
});
