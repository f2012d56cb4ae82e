import { MAX_COUNTS } from '../../../functions/shared/limits';
import * as api from '..';
import { openOfflineStore } from './support/offlineStore';

const ACCOUNT = { name: 'Savings', type: 'other', balance: 500, holderId: 'danaPerson' };

const getLastEntry = (store) => store.getState().queue.entries.at(-1);

test.each([
  ['visibilityLowered', api.raiseVisibility({ id: 'dana401k', visibility: 'private' })],
  ['notOwner', api.saveAccount({ id: 'samIra', balance: 1 })],
  ['notOwner', api.savePerson({ id: 'samPerson', salary: 1 })],
  ['notOwner', api.updateScenario({ id: 'early', name: 'Mine' })],
  ['recordGone', api.saveAccount({ id: 'deleted', balance: 1 })],
  ['invalidInput', api.saveAccount({ ...ACCOUNT, balance: -1 })],
  ['scenarioIsBaseline', api.deleteScenario('baseline')],
  ['notScenarioCreator', api.deleteScenario('early')],
  ['scenarioUnknown', api.setBaselineScenario('deleted')],
])('a thunk refused with %s queues nothing (%#)', async (reason, thunk) => {
  const { store, dispatch } = await openOfflineStore();
  const lastEntry = getLastEntry(store);

  expect(dispatch(thunk).refusal.reason).toBe(reason);
  expect(getLastEntry(store)).toBe(lastEntry);
});

test('an account beyond the limit is refused', async () => {
  const { select, dispatch } = await openOfflineStore();
  const freeCount = MAX_COUNTS.accounts - select(api.selectOwnAccounts).length;
  for (let count = 0; count < freeCount; count += 1) dispatch(api.saveAccount(ACCOUNT));

  const { refusal } = dispatch(api.saveAccount(ACCOUNT));

  expect(refusal).toEqual({ reason: 'limitReached', details: { limit: 100 } });
  expect(select(api.selectOwnAccounts)).toHaveLength(100);
});

test('a blocked scenario delete names the decision', async () => {
  const { dispatch } = await openOfflineStore();
  dispatch(api.setBaselineScenario('early'));

  expect(dispatch(api.deleteScenario('baseline')).refusal).toEqual({
    reason: 'scenarioHasDecision',
    details: { decisionTitle: 'Stay the course' },
  });
});

test('an edit carries no visibility', async () => {
  const { store, dispatch } = await openOfflineStore();

  dispatch(api.saveAccount({ id: 'dana401k', balance: 1, visibility: 'total' }));

  expect(getLastEntry(store).fields).not.toHaveProperty('visibility');
});

test('a raise leaves updatedAt as it is', async () => {
  const { select, dispatch } = await openOfflineStore();
  const account = select(api.selectAccountById, 'dana401k');

  dispatch(api.raiseVisibility({ id: 'dana401k', visibility: 'full' }));

  expect(select(api.selectAccountById, 'dana401k')).toEqual({ ...account, visibility: 'full' });
});

test('an assumptions edit carries filingStatus only when it changes it', async () => {
  const { store, dispatch } = await openOfflineStore();

  dispatch(api.saveAssumptions({ inflationPct: 3, filingStatus: 'mfj' }));

  expect(getLastEntry(store).fields).not.toHaveProperty('filingStatus');
});

test('a record put in the partner’s name while sharing needs no review', async () => {
  const { select, dispatch } = await openOfflineStore();

  dispatch(api.saveAccount({ ...ACCOUNT, holderId: 'samPerson' }));

  expect(select(api.selectRecordsToReview).count).toBe(0);
});

test('saving the sliders on a partner’s scenario makes an own copy active', async () => {
  const { select, dispatch } = await openOfflineStore();

  const { id, isCopy } = dispatch(api.saveDraftRetireAges({ copyName: 'My early' }));

  expect(isCopy).toBe(true);
  expect(select(api.selectActiveScenario)).toMatchObject({
    id,
    name: 'My early',
    isOwn: true,
    retireAges: { danaPerson: 60, samPerson: 58 },
  });
  expect(select(api.selectScenarioById, 'early').retireAges).toEqual({ samPerson: 58 });
  expect(select(api.selectHasDraftRetireAges)).toBe(false);
});

test('writing claiming ages keeps the unsaved slider positions', async () => {
  const { select, dispatch } = await openOfflineStore();

  dispatch(api.updateActiveScenario({ claimAges: { danaPerson: 70 } }));

  expect(select(api.selectActivePlan).scenario).toMatchObject({
    claimAges: { danaPerson: 70 },
    retireAges: { danaPerson: 60 },
  });
  expect(select(api.selectHasDraftRetireAges)).toBe(true);
});

test('repeating a queued call adds no second entry', async () => {
  const { dispatch } = await openOfflineStore();

  expect(dispatch(api.createInvite())).toEqual(dispatch(api.createInvite()));
});

describe('logDecision', () => {
  async function logDecision(editItems) {
    const app = await openOfflineStore({ editItems });
    const { id } = app.dispatch(
      api.logDecision({ scenarioId: 'baseline', title: 'Go', reason: '' }),
    );
    return { ...app, id, decision: app.select(api.selectDecisionById, id) };
  }

  function hideAccounts(balance) {
    return ({ plan }) => {
      plan.accounts.dana401k.visibility = 'private';
      plan.accounts.danaSecret.balance = balance;
    };
  }

  test('the shared snapshot, figures included, does not depend on hidden accounts', async () => {
    const { decision: first } = await logDecision(hideAccounts(1));
    const { decision: second } = await logDecision(hideAccounts(5_000_000));

    expect(first.sharedSnapshot).toEqual(second.sharedSnapshot);
    expect(first.scenarioSnapshot.figures).not.toEqual(second.scenarioSnapshot.figures);
  });

  test('a later edit of the scenario leaves the decision unchanged', async () => {
    const { select, dispatch, id, decision } = await logDecision();

    dispatch(api.updateScenario({ id: 'baseline', annualSpending: 1 }));

    expect(select(api.selectDecisionById, id)).toBe(decision);
    expect(decision.scenarioSnapshot.scenario.annualSpending).toBe(80_000);
  });
});
