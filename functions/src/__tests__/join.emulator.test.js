import { getDoc } from 'firebase/firestore';
import { listStoredPaths, readStored } from './support/server';
import {
  addAccount,
  addCashFlow,
  addScenario,
  buildPersonFields,
  createCouple,
  createOwner,
  getRecordRef,
  joinPlan,
  logDecision,
  PRIVATE_SNAPSHOT,
  readView,
} from './support/users';

const placeholder = buildPersonFields({ displayLabel: 'Placeholder', salary: 1 });

describe('joining without a plan', () => {
  it('adds the caller as the spouse and files jointly', async () => {
    const { owner, spouse, inviteId, result } = await createCouple();

    const { household, people } = await readView(spouse);

    expect(result).toEqual({ householdId: owner.householdId, personIdMap: {} });
    expect(household).toMatchObject({ memberIds: [owner.uid, spouse.uid], filingStatus: 'mfj' });
    expect(people).toContainEqual(expect.objectContaining({ role: 'spouse', ownerId: spouse.uid }));
    expect(await readStored(`invites/${inviteId}`)).toMatchObject({
      status: 'accepted',
      acceptedBy: spouse.uid,
    });
  });

  it('takes over the id of the placeholder, with the values of the caller', async () => {
    const host = await createOwner({ partner: placeholder });

    const { spouse } = await joinPlan(host);

    const { people } = await readView(spouse);
    expect(people).toHaveLength(2);
    expect(people.find(({ id }) => id === host.partnerPersonId)).toMatchObject({
      ownerId: spouse.uid,
      displayLabel: 'Sam',
      salary: 0,
    });
  });

  it('keeps the visibility that the plan owner chose before the join', async () => {
    const host = await createOwner();
    const fullAccount = await addAccount(host, { visibility: 'full' });
    await addAccount(host, { visibility: 'private' });

    const { spouse } = await joinPlan(host);

    expect((await readView(spouse)).fullAccounts).toEqual([fullAccount]);
  });

  it('adds the caller to the readers of decisions that had no other reader', async () => {
    const host = await createOwner({ partner: placeholder });
    const decision = await logDecision(host);

    const { spouse } = await joinPlan(host);

    expect((await readView(spouse)).decisions).toEqual([
      { ...decision, readerIds: [host.uid, spouse.uid] },
    ]);
  });
});

describe('joining with a solo plan', () => {
  async function createTwoPlans() {
    const host = await createOwner({ partner: placeholder });
    const guest = await createOwner({
      household: { stateCode: 'NY' },
      person: buildPersonFields({ displayLabel: 'Sam', salary: 70000 }),
      partner: placeholder,
    });
    return { host, guest };
  }

  it('maps both person ids, and keeps the person of each member', async () => {
    const { host, guest } = await createTwoPlans();

    const { spouse, result } = await joinPlan(host, guest);

    expect(result.personIdMap).toEqual({
      [guest.personId]: host.partnerPersonId,
      [guest.partnerPersonId]: host.personId,
    });
    const { people, household } = await readView(spouse);
    expect(people.map(({ displayLabel, salary }) => [displayLabel, salary]).sort()).toEqual([
      ['Alex', 0],
      ['Sam', 70000],
    ]);
    expect(household).toMatchObject({ stateCode: 'CA', baselineScenarioId: host.baselineId });
  });

  it('moves accounts in as private, with rewritten holders', async () => {
    const { host, guest } = await createTwoPlans();
    const accounts = [
      await addAccount(guest, { id: 'a', visibility: 'full' }),
      await addAccount(guest, { id: 'b', holderId: guest.partnerPersonId, visibility: 'total' }),
      await addAccount(guest, { id: 'c', holderId: null, type: 'taxable' }),
    ];

    const { spouse } = await joinPlan(host, guest);

    const movedFields = { householdId: host.householdId, visibility: 'private' };
    expect((await readView(spouse)).accounts).toEqual([
      { ...accounts[0], ...movedFields, holderId: host.partnerPersonId },
      { ...accounts[1], ...movedFields, holderId: host.personId },
      { ...accounts[2], ...movedFields },
    ]);
  });

  it('moves scenarios and cash flows in, with rewritten person ids', async () => {
    const { host, guest } = await createTwoPlans();
    const { householdId } = host;
    const cashFlow = await addCashFlow(guest);
    const scenario = await addScenario(guest, {
      retireAges: { [guest.personId]: 55, [guest.partnerPersonId]: 66 },
      claimAges: { [guest.personId]: 70 },
    });

    const { spouse } = await joinPlan(host, guest);

    const { cashFlows, scenarios } = await readView(spouse);
    expect(cashFlows).toEqual([{ ...cashFlow, householdId, holderId: spouse.personId }]);
    expect(scenarios).toHaveLength(3);
    expect(scenarios).toContainEqual({
      ...scenario,
      householdId,
      retireAges: { [spouse.personId]: 55, [host.personId]: 66 },
      claimAges: { [spouse.personId]: 70 },
    });
  });

  it('moves decisions in, readable by the caller alone', async () => {
    const { host, guest } = await createTwoPlans();
    const decision = await logDecision(guest);

    const { owner, spouse } = await joinPlan(host, guest);

    const privateRef = getRecordRef(spouse, 'decisions', decision.id, 'private', spouse.uid);
    expect((await readView(spouse)).decisions).toMatchObject([
      { ...decision, householdId: host.householdId },
    ]);
    expect((await getDoc(privateRef)).get('scenarioSnapshot')).toEqual(PRIVATE_SNAPSHOT);
    expect((await readView(owner)).decisions).toEqual([]);
  });

  it('deletes every document of the solo household', async () => {
    const { host, guest } = await createTwoPlans();
    await Promise.all([addAccount(guest), addCashFlow(guest), logDecision(guest)]);

    await joinPlan(host, guest);

    expect(await listStoredPaths(guest.householdId)).toEqual([]);
  });

  it('rebuilds both summaries', async () => {
    const { host, guest } = await createTwoPlans();
    const hostAccount = await addAccount(host, { visibility: 'full' });
    await addAccount(guest, { visibility: 'full' });

    await joinPlan(host, guest);

    const readSummary = ({ uid }) => readStored(`households/${host.householdId}/shared/${uid}`);
    expect(await readSummary(host)).toMatchObject({ fullAccountIds: [hostAccount.id] });
    expect(await readSummary(guest)).toMatchObject({ fullAccountIds: [], hasHiddenAssets: true });
  });

  it('keeps both records where the two plans use the same id', async () => {
    const { host, guest } = await createTwoPlans();
    for (const member of [host, guest]) {
      const fields = { id: 'same', name: member.uid };
      await Promise.all([addAccount, addCashFlow, addScenario].map((add) => add(member, fields)));
      await logDecision(member, { id: 'same', scenarioId: 'same' });
    }

    const { owner, spouse } = await joinPlan(host, guest);

    for (const member of [owner, spouse]) {
      const { accounts, cashFlows, scenarios, decisions } = await readView(member);
      const scenario = scenarios.find(({ name }) => name === member.uid);
      const decision = decisions.find(({ loggedBy }) => loggedBy === member.uid);
      expect(accounts).toMatchObject([{ name: member.uid }]);
      expect(cashFlows).toHaveLength(2);
      expect(decision.scenarioId).toBe(scenario.id);
      const privateRef = getRecordRef(member, 'decisions', decision.id, 'private', member.uid);
      expect((await getDoc(privateRef)).exists()).toBe(true);
    }
  });

  it('returns the same result and changes nothing when repeated', async () => {
    const { host, guest } = await createTwoPlans();
    const { spouse, inviteId, result } = await joinPlan(host, guest);
    await addAccount(spouse, { visibility: 'full' });
    const viewBefore = await readView(spouse);

    expect(await spouse.call('acceptInvite', { inviteId })).toEqual(result);
    expect(await readView(spouse)).toEqual(viewBefore);
  });
});
