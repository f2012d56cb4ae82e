import * as api from '..';
import { partnerLeft, planReceived, userChanged } from '../slices/events';
import { getIds, openOfflineStore } from './support/offlineStore';

const DAY_MS = 86_400_000;

function receiveChangedPlan({ store, services }, changePlan) {
  const plan = JSON.parse(JSON.stringify(store.getState().server.plan));
  changePlan(plan);
  store.dispatch(planReceived({ plan, personIdMap: null, now: services.clock.getNow() }));
}

const findAccount = ({ accounts }, id) => accounts.find((account) => account.id === id);

describe('plan inputs', () => {
  test('a total-only account has no contribution, a full basis and the default return', async () => {
    const { select } = await openOfflineStore();

    expect(findAccount(select(api.selectPlanInputs), 'samRoth')).toMatchObject({
      balance: 60_000,
      annualContribution: 0,
      costBasis: 60_000,
      contributionBasis: 60_000,
      returnPct: 5,
      isRedacted: true,
    });
  });

  test('the partner’s private sum is one jointly held account of type other', async () => {
    const { select } = await openOfflineStore();

    expect(
      select(api.selectPlanInputs).accounts.filter((item) => item.isOtherAssets),
    ).toMatchObject([{ type: 'other', balance: 30_000, holderId: null, ownerId: 'sam' }]);
  });

  test('an account just raised to full counts once while the summary is behind', async () => {
    const { select } = await openOfflineStore({
      editItems({ plan }) {
        plan.accounts.samRoth = { ...plan.accounts.samIra, id: 'samRoth' };
      },
    });

    const accounts = select(api.selectPlanInputs).accounts.filter(({ id }) => id === 'samRoth');

    expect(accounts).toMatchObject([{ isRedacted: true }]);
  });

  test('the shared inputs omit a private account whose holder has left', async () => {
    const getOtherAssets = ({ select }) =>
      findAccount(select(api.selectSharedPlanInputs), 'otherAssets-dana').balance;
    const app = await openOfflineStore();
    const expectedBalance = getOtherAssets(app);

    app.dispatch(api.saveAccount({ name: 'IRA', type: 'tradIra', balance: 7, holderId: 'former' }));

    expect(getOtherAssets(app)).toBe(expectedBalance);
  });

  test('the shared inputs hold the user’s own accounts only as the partner sees them', async () => {
    const { select } = await openOfflineStore();

    const inputs = select(api.selectSharedPlanInputs);

    expect(findAccount(inputs, 'otherAssets-dana').balance).toBe(259_000);
    expect(findAccount(inputs, 'dana401k').annualContribution).toBe(0);
    expect(JSON.stringify(inputs)).not.toMatch(/Inheritance|250000|Work 401/);
  });

  test('a record whose holder has left is listed and not projected', async () => {
    const { select, dispatch } = await openOfflineStore();

    dispatch(partnerLeft('dana'));

    expect(getIds(select(api.selectRecordsWithoutHolder).cashFlows)).toEqual(['pension']);
    expect(select(api.selectPlanInputs).cashFlows).toEqual([]);
  });
});

describe('projections', () => {
  test('a slider step recomputes only the active projection', async () => {
    const { select, dispatch } = await openOfflineStore();
    const active = select(api.selectActiveProjection);
    const baseline = select(api.selectBaselineProjection);
    const saved = select(api.selectScenarioProjection, 'early');

    dispatch(api.setDraftRetireAges({ danaPerson: 65 }));

    expect(select(api.selectActiveProjection)).not.toEqual(active);
    expect(select(api.selectBaselineProjection)).toBe(baseline);
    expect(select(api.selectScenarioProjection, 'early')).toBe(saved);
  });

  test('with the sliders at the saved ages, the active and saved projections are one', async () => {
    const { select, dispatch } = await openOfflineStore();

    dispatch(api.setDraftRetireAges({ danaPerson: 62 }));

    expect(select(api.selectHasDraftRetireAges)).toBe(false);
    expect(select(api.selectActiveProjection)).toBe(select(api.selectScenarioProjection, 'early'));
  });

  test.each([
    ['an equal snapshot', (app) => receiveChangedPlan(app, () => {})],
    ['an invite change', (app) => receiveChangedPlan(app, (plan) => (plan.invites = {}))],
    ['a queued call', (app) => app.dispatch(api.createInvite())],
    ['a new baseline', (app) => app.dispatch(api.setBaselineScenario('early'))],
    [
      'an edit of another scenario',
      (app) => app.dispatch(api.updateScenario({ id: 'baseline', name: 'New' })),
    ],
    ['a resume', (app) => app.services.appState.resume()],
  ])('%s does not recompute the active projection', async (_, change) => {
    const app = await openOfflineStore();
    const projection = app.select(api.selectActiveProjection);

    change(app);

    expect(app.select(api.selectActiveProjection)).toBe(projection);
  });
});

test('an active scenario that no longer exists falls back to the baseline', async () => {
  const app = await openOfflineStore();

  receiveChangedPlan(app, (plan) => delete plan.scenarios.early);

  expect(app.select(api.selectActiveScenario)).toMatchObject({ id: 'baseline', isBaseline: true });
});

test('the date follows the clock when the app resumes', async () => {
  const { select, services } = await openOfflineStore();

  services.clock.advance(365 * DAY_MS);
  services.appState.resume();

  expect([select(api.selectToday), select(api.selectStartYear)]).toEqual(['2028-01-10', 2028]);
});

test('a pending invite past its expiry is expired', async () => {
  const { select } = await openOfflineStore({
    editItems({ plan }) {
      plan.household.memberIds = ['dana'];
      Object.assign(plan.invites.ABCD2345EFGH, { status: 'pending', expiresAt: 1 });
    },
  });

  expect(select(api.selectCurrentInvite).status).toBe('expired');
});

test('a record in the partner’s name awaits review until it is marked', async () => {
  const { select, dispatch } = await openOfflineStore({
    editItems: ({ preferences }) => preferences.reviewedRecordIds.pop(),
  });
  expect(getIds(select(api.selectRecordsToReview).cashFlows)).toEqual(['pension']);

  dispatch(api.markRecordsReviewed(['pension']));

  expect(select(api.selectRecordsToReview).count).toBe(0);
});

test('after signing out no selector throws or returns the user’s data', async () => {
  const { select, dispatch } = await openOfflineStore();
  const selectors = Object.entries(api).filter(([name]) => name.startsWith('select'));
  const selectAll = () =>
    JSON.stringify(selectors.map(([, selector]) => select(selector, 'early')));
  expect(selectAll()).toMatch(/dana/i);

  dispatch(userChanged({ user: null, isAuthenticated: false }));

  expect(selectAll()).not.toMatch(/dana/i);
});
