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
  function getAlertedIds({ accounts = [], hasHiddenAssets = false }) {
    const plan = createPlan([dana, luis], {
      accounts: [create401k('dana', 20000), create401k('luis', 10000), ...accounts],
      hasHiddenAssets,
    });
    const { alerts, unknownPersonIds } = getCatchUpAlerts(plan, 'user-dana');
    return { alertedIds: alerts.map(({ personId }) => personId), unknownPersonIds };
  }

  test('a redacted account of another type leaves the alert', () => {
    const accounts = [{ type: 'rothIra', holderId: 'luis', isRedacted: true }];
    expect(getAlertedIds({ accounts }).alertedIds).toEqual(['dana', 'luis']);
  });

  test.each([
    ['a redacted 401(k)', { accounts: [{ ...create401k('luis', 0), isRedacted: true }] }],
    ['Other assets', { accounts: [{ type: 'other', holderId: null, isRedacted: true }] }],
    ['hidden assets', { hasHiddenAssets: true }],
  ])('with %s the total is unknown and there is no alert', (_, options) => {
    expect(getAlertedIds(options)).toEqual({ alertedIds: ['dana'], unknownPersonIds: ['luis'] });
  });
});
