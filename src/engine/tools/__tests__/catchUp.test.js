import { createPerson, createPlan } from '../../__tests__/benefitFixtures';
import { getCatchUpAlerts } from '../catchUp';

const dana = createPerson('dana', { birthDate: '1975-06-15', retireAge: 67 });
const luis = createPerson('luis', { retireAge: 67 });

function create401k(holderId, annualContribution) {
  return { id: `${holderId}-${annualContribution}`, type: 'k401', holderId, annualContribution };
}

function getDanaAlerts(fields, accounts = [create401k('dana', 20000)]) {
  return getCatchUpAlerts(createPlan([{ ...dana, ...fields }], { accounts }), 'user-dana').alerts;
}

test('a 52-year-old below the limit has an alert with the room left', () => {
  expect(getDanaAlerts()).toMatchObject([{ personId: 'dana', limit: 34000, room: 14000 }]);
});

test.each([
  [50, 34000],
  [59, 34000],
  [60, 37250],
  [63, 37250],
  [64, 34000],
])('the limit at %i is %i', (age, limit) => {
  expect(getDanaAlerts({ birthDate: `${2027 - age}-12-31` })).toMatchObject([{ limit }]);
});

test.each([
  ['under 50', { birthDate: '1978-01-01' }],
  ['retired', { isRetired: true }],
])('a person who is %s has no alert', (_, fields) => {
  expect(getDanaAlerts(fields)).toEqual([]);
});

test('a person without a 401(k) has no alert', () => {
  expect(getDanaAlerts({}, [{ ...create401k('dana', 5000), type: 'tradIra' }])).toEqual([]);
});

test('401(k)s that reach the limit together give no alert', () => {
  expect(getDanaAlerts({}, [create401k('dana', 20000), create401k('dana', 14000)])).toEqual([]);
});

test.each([
  [155000, false],
  [155001, true],
])('requiresRothCatchUp at a salary of %i is %s', (salary, requiresRothCatchUp) => {
  expect(getDanaAlerts({ salary })).toMatchObject([{ requiresRothCatchUp }]);
});

describe('for a partner', () => {
  const otherAssets = { type: 'other', holderId: null, isRedacted: true };
  const shared401k = create401k('luis', 10000);

  function getAlerts(fields) {
    return getCatchUpAlerts(createPlan([dana, luis], fields), 'user-dana');
  }

  test('a redacted account of another type leaves the alert complete', () => {
    const accounts = [shared401k, { type: 'rothIra', holderId: 'luis', isRedacted: true }];
    expect(getAlerts({ accounts }).alerts).toMatchObject([{ personId: 'luis', isPartial: false }]);
  });

  test('Other assets mark only the partner’s alert as partial', () => {
    const accounts = [create401k('dana', 20000), shared401k, otherAssets];
    expect(getAlerts({ accounts }).alerts).toMatchObject([
      { personId: 'dana', isPartial: false },
      { personId: 'luis', contribution: 10000, isPartial: true },
    ]);
  });

  test.each([
    ['a redacted 401(k)', { accounts: [shared401k, { ...shared401k, isRedacted: true }] }],
    ['only Other assets', { accounts: [otherAssets] }],
    ['hidden assets', { hasHiddenAssets: true }],
  ])('with %s the total is unknown and there is no alert', (_, fields) => {
    expect(getAlerts(fields)).toEqual({ alerts: [], unknownPersonIds: ['luis'] });
  });
});
