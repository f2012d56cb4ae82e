import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { calculateSurvivorOutcome } from '../survivor';

function calculateOutcome(claimAges, death) {
  const people = [createPerson('dana'), createPerson('luis', { ssPiaMonthly: 1000 })];
  const plan = createPlan(people, { scenario: { claimAges } });
  return calculateSurvivorOutcome(plan, { deceasedId: 'dana', ...death });
}

test('the survivor receives the larger benefit after a death at the life expectancy', () => {
  expect(calculateOutcome({ dana: 70 })).toMatchObject({
    survivorId: 'luis',
    deathAge: 90,
    deathYear: 2060,
    monthly: 3720,
    bothAliveMonthly: 3720 + 1500,
    keepsOwnBenefit: false,
    reason: null,
  });
});

test('the higher earner keeps their own benefit', () => {
  const outcome = calculateOutcome({}, { deceasedId: 'luis' });
  expect(outcome).toMatchObject({ monthly: 3000, keepsOwnBenefit: true, reason: null });
});

test('a claim at 62 leaves 82.5% of the PIA', () => {
  const outcome = calculateOutcome({ dana: 62 });
  expect(outcome).toMatchObject({
    monthly: 2475,
    largerOwnMonthly: 2100,
    reason: 'earlyClaimFloor',
  });
});

test('a death before a claim at 70 leaves only the credits earned', () => {
  const outcome = calculateOutcome({ dana: 70 }, { deathAge: 69 });
  expect(outcome).toMatchObject({ monthly: 3480, reason: 'deathBeforeClaim' });
});

test('a survivor benefit from 62 is reduced to 79.64%', () => {
  const outcome = calculateOutcome({ luis: 62 }, { deathAge: 60 });
  expect(outcome).toMatchObject({ monthly: 2389, startAge: 62, reason: 'survivorStartsEarly' });
});

test('a death age in the past is raised to the current age', () => {
  expect(calculateOutcome({}, { deathAge: 40 }).deathAge).toBe(57);
});

test('a household of one has no survivor', () => {
  const plan = createPlan([createPerson('dana')]);
  expect(calculateSurvivorOutcome(plan, { deceasedId: 'dana' })).toBeNull();
});

test.each([
  [60, true],
  [80, false],
])(
  'after a death at %i, isDelayed is %s for a survivor who claims at 67',
  (deathAge, isDelayed) => {
    expect(calculateOutcome({}, { deathAge })).toMatchObject({ isDelayed });
  },
);
