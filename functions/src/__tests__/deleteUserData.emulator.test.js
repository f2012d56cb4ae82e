import { RECENT_SIGN_IN_MINUTES } from '../../shared/limits';
import { adminAuth, listStoredPaths, readStored, setLastSignInTime } from './support/server';
import {
  addAccount,
  addCashFlow,
  addScenario,
  createCouple,
  createOwner,
  createUser,
  expectRefusal,
  logDecision,
  readHouseholds,
  readView,
} from './support/users';

function addRecords(member) {
  return Promise.all([addAccount, addCashFlow, addScenario, logDecision].map((add) => add(member)));
}

function expectDeletedSignIn({ uid }) {
  return expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

describe('deleteUserData', () => {
  it('deletes a solo plan with its subcollections, its invites and the sign-in', async () => {
    const owner = await createOwner();
    await addRecords(owner);
    const { inviteId } = await owner.call('createInvite');

    await owner.call('deleteUserData');

    expect(await listStoredPaths(owner.householdId)).toEqual([]);
    expect(await readStored(`invites/${inviteId}`)).toBeUndefined();
    await expectDeletedSignIn(owner);
  });

  it('called by the plan owner deletes the shared household and the invite', async () => {
    const { owner, inviteId } = await createCouple();
    await addRecords(owner);

    await owner.call('deleteUserData');

    expect(await listStoredPaths(owner.householdId)).toEqual([]);
    expect(await readStored(`invites/${inviteId}`)).toBeUndefined();
  });

  it('called by the spouse deletes their documents and their uid on the invite', async () => {
    const { owner, spouse, inviteId } = await createCouple();
    await addRecords(spouse);

    await spouse.call('deleteUserData');

    const householdPath = `households/${owner.householdId}`;
    expect(await listStoredPaths(owner.householdId)).toEqual([
      householdPath,
      `${householdPath}/people/${owner.personId}`,
      `${householdPath}/scenarios/${owner.baselineId}`,
    ]);
    expect(await readStored(`invites/${inviteId}`)).toMatchObject({
      status: 'revoked',
      acceptedBy: null,
    });
  });

  it.each([
    ['owner', 'spouse'],
    ['spouse', 'owner'],
  ])('called by the %s leaves the %s a working plan', async (callerRole, partnerRole) => {
    const couple = await createCouple();
    const partner = couple[partnerRole];
    const [account, cashFlow, , decision] = await addRecords(partner);
    await addRecords(couple[callerRole]);

    await couple[callerRole].call('deleteUserData');

    const view = await readView(partner);
    expect(view).toMatchObject({
      household: { ownerId: partner.uid, memberIds: [partner.uid], filingStatus: 'single' },
      people: [{ id: partner.personId, role: 'owner' }],
      accounts: [{ id: account.id }],
      cashFlows: [{ id: cashFlow.id }],
      decisions: [{ id: decision.id }],
    });
    expect(view.scenarios.map(({ id }) => id)).toContain(view.household.baselineScenarioId);
    await expectDeletedSignIn(couple[callerRole]);
  });

  it('deletes a user without a plan, and succeeds when repeated', async () => {
    const user = await createUser();

    await user.call('deleteUserData');

    expect(await user.call('deleteUserData')).toEqual({});
    await expectDeletedSignIn(user);
  });

  it('refuses a sign-in that is not recent, and deletes nothing', async () => {
    const owner = await createOwner();
    await setLastSignInTime(owner.uid, Date.now() - (RECENT_SIGN_IN_MINUTES + 1) * 60_000);
    await owner.auth.currentUser.getIdToken(true);

    await expectRefusal(owner.call('deleteUserData'), 'recentSignInRequired');

    expect(await readHouseholds(owner)).toHaveLength(1);
  });
});
