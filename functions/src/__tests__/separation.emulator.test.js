import { getDoc, updateDoc } from 'firebase/firestore';
import { readStored, waitForSummary } from './support/server';
import {
  addAccount,
  addCashFlow,
  addScenario,
  buildPersonFields,
  createCouple,
  createOwner,
  expectRefusal,
  getRecordRef,
  joinPlan,
  logDecision,
  PRIVATE_SNAPSHOT,
  readHouseholds,
  readView,
  refreshMember,
} from './support/users';

const ROLES = ['owner', 'spouse'];

async function endSharing({ owner, spouse, inviteId }) {
  await owner.call('revokeInvite', { inviteId });
  return { owner: await refreshMember(owner), spouse: await refreshMember(spouse) };
}

describe('revokeInvite on an accepted invite', () => {
  it.each(ROLES)('called by the %s leaves each in a household of one', async (callerRole) => {
    const couple = await joinPlan(await createOwner({ household: { stateCode: 'PA' } }));

    await couple[callerRole].call('revokeInvite', { inviteId: couple.inviteId });

    for (const { uid, personId, ...user } of [couple.owner, couple.spouse]) {
      const { household, people } = await readView({ ...user, uid });
      expect(household).toMatchObject({
        ownerId: uid,
        memberIds: [uid],
        filingStatus: 'single',
        stateCode: 'PA',
      });
      expect(household.id === couple.owner.householdId).toBe(uid === couple.owner.uid);
      expect(people).toMatchObject([{ id: personId, ownerId: uid, role: 'owner' }]);
    }
  });

  it.each(ROLES)('leaves the %s exactly their own records, accounts private', async (role) => {
    const couple = await createCouple();
    const records = {};
    for (const recordRole of ROLES) {
      records[recordRole] = await Promise.all([
        addAccount(couple[recordRole], { visibility: 'full' }),
        addCashFlow(couple[recordRole], { holderId: couple[recordRole].partnerPersonId }),
        logDecision(couple[recordRole]),
      ]);
    }

    const member = (await endSharing(couple))[role];

    const { householdId } = member;
    const [account, cashFlow, decision] = records[role];
    const view = await readView(member);
    expect(view.accounts).toEqual([{ ...account, householdId, visibility: 'private' }]);
    expect(view.fullAccounts).toEqual([]);
    expect(view.cashFlows).toEqual([{ ...cashFlow, householdId }]);
    expect(view.decisions).toEqual([{ ...decision, householdId }]);
    const privateRef = getRecordRef(member, 'decisions', decision.id, 'private', member.uid);
    expect((await getDoc(privateRef)).get('scenarioSnapshot')).toEqual(PRIVATE_SNAPSHOT);
  });

  it.each([
    ['owner', 'spouse'],
    ['spouse', 'owner'],
  ])('keeps a baseline of the %s and gives the %s a copy', async (creatorRole, otherRole) => {
    const couple = await createCouple();
    const baseline = await addScenario(couple[creatorRole], {
      annualSpending: 64000,
      retireAges: { [couple.owner.personId]: 60, [couple.spouse.personId]: 60 },
    });
    await couple.owner.call('setBaselineScenario', { scenarioId: baseline.id });

    const members = await endSharing(couple);

    const expectedNames = { [creatorRole]: baseline.name, [otherRole]: 'My plan' };
    for (const [role, member] of Object.entries(members)) {
      const { scenarios } = await readView(member);
      const ownBaseline = scenarios.find(({ id }) => id === member.baselineId);
      expect(ownBaseline).toMatchObject({ name: expectedNames[role], annualSpending: 64000 });
      expect(ownBaseline.retireAges).toEqual({ [member.personId]: 60 });
      expect(scenarios.filter(({ createdBy }) => createdBy !== member.uid)).toEqual([]);
    }
  });

  it('removes both summaries', async () => {
    const couple = await createCouple();

    await endSharing(couple);

    for (const { householdId, uid } of [couple.owner, couple.spouse]) {
      expect(await readStored(`households/${householdId}/shared/${uid}`)).toBeUndefined();
    }
  });

  it('ends the access of the former spouse', async () => {
    const couple = await createCouple();

    await endSharing(couple);

    await expect(getDoc(getRecordRef(couple.spouse))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('gives the former spouse records that pass the rules when edited', async () => {
    const { spouse } = await endSharing(await createCouple());
    const updatedAt = Date.now() + 1;

    await updateDoc(getRecordRef(spouse), { stateCode: 'WA', updatedAt });
    await updateDoc(getRecordRef(spouse, 'people', spouse.personId), { salary: 5, updatedAt });
    await updateDoc(getRecordRef(spouse, 'scenarios', spouse.baselineId), {
      name: 'New',
      updatedAt,
    });

    expect(await readView(spouse)).toMatchObject({
      household: { stateCode: 'WA' },
      people: [{ salary: 5 }],
      scenarios: [{ name: 'New' }],
    });
  });

  it('refuses a stale acceptInvite', async () => {
    const couple = await createCouple();
    await endSharing(couple);

    const input = { inviteId: couple.inviteId };
    await expectRefusal(couple.spouse.call('acceptInvite', input), 'inviteRevoked');
  });

  it.each(ROLES)('repeated by the %s does not end a later sharing', async (role) => {
    const couple = await createCouple();
    const { owner, spouse } = await endSharing(couple);
    await joinPlan(owner, spouse);

    await couple[role].call('revokeInvite', { inviteId: couple.inviteId });

    expect(await readHouseholds(owner)).toMatchObject([{ memberIds: [owner.uid, spouse.uid] }]);
  });
});

describe('a later partner', () => {
  it.each([
    ['owner', 'spouse'],
    ['spouse', 'owner'],
  ])('of the %s reads nothing of the earlier %s', async (stayingRole, earlierRole) => {
    const couple = await createCouple();
    const earlierPartner = couple[earlierRole];
    const agesOfEarlierPartner = { retireAges: { [earlierPartner.personId]: 57 } };
    for (const member of [couple.owner, couple.spouse]) {
      await addAccount(member, { visibility: 'full' });
      await addCashFlow(member);
      await addScenario(member, agesOfEarlierPartner);
      await logDecision(member);
    }
    const host = (await endSharing(couple))[stayingRole];
    // A scenario that was queued on a device before the separation arrives after it.
    await addScenario(host, agesOfEarlierPartner);

    const { spouse: laterPartner } = await joinPlan(host);

    const view = await readView(laterPartner);
    expect(JSON.stringify(view)).not.toContain(earlierPartner.uid);
    expect(JSON.stringify(view)).not.toContain(earlierPartner.personId);
    expect(view).toMatchObject({ fullAccounts: [], decisions: [] });
  });

  it('receives no sum of a private account in the earlier partner’s name', async () => {
    const couple = await createCouple();
    await addAccount(couple.owner, { holderId: couple.spouse.personId, balance: 900 });
    await addAccount(couple.owner, { balance: 40 });
    const { owner } = await joinPlan((await endSharing(couple)).owner);

    const { id } = await addAccount(owner, { visibility: 'full' });

    expect(await waitForSummary(owner, { fullAccountIds: [id] })).toMatchObject({
      otherAssetsBalance: 40,
    });
  });

  it('does not read a decision about the earlier partner that arrived after the separation', async () => {
    const couple = await createCouple();
    const { scenarioSnapshot } = await logDecision(couple.owner);
    const { owner } = await endSharing(couple);
    await logDecision(owner, { scenarioSnapshot });

    const { spouse: laterPartner } = await joinPlan(owner);

    expect((await readView(laterPartner)).decisions).toEqual([]);
  });

  it('does not read a decision about a placeholder that was removed', async () => {
    const host = await createOwner({ partner: buildPersonFields({ displayLabel: 'Kim' }) });
    await logDecision(host);
    await host.call('removePartner', { personId: host.partnerPersonId });

    const { spouse } = await joinPlan(host);

    expect((await readView(spouse)).decisions).toEqual([]);
  });

  it('does not read a solo decision that moved into an earlier shared plan', async () => {
    const guest = await createOwner();
    await logDecision(guest);
    const { spouse: host } = await endSharing(await joinPlan(await createOwner(), guest));

    const { spouse: laterPartner } = await joinPlan(host);

    expect((await readView(laterPartner)).decisions).toEqual([]);
  });

  it('reads a decision that was logged after the separation', async () => {
    const { owner } = await endSharing(await createCouple());
    const decision = await logDecision(owner);

    const { spouse: laterPartner } = await joinPlan(owner);

    expect((await readView(laterPartner)).decisions).toMatchObject([{ id: decision.id }]);
  });
});
