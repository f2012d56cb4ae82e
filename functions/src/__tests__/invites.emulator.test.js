import { formatInviteCode, parseInviteCode } from '../../shared/inviteCode';
import { readStored, setInviteExpiry } from './support/server';
import {
  buildPersonFields,
  createCouple,
  createOwner,
  createUser,
  expectRefusal,
  joinPlan,
  readHouseholds,
} from './support/users';

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;
const person = buildPersonFields({ displayLabel: 'Sam' });

async function createPendingInvite() {
  const owner = await createOwner();
  const { inviteId } = await owner.call('createInvite');
  return { owner, inviteId };
}

const INVITE_FACTORIES = {
  pending: createPendingInvite,
  accepted: createCouple,
  async expired() {
    const { inviteId } = await createPendingInvite();
    await setInviteExpiry(inviteId, Date.now());
    return { inviteId };
  },
  async revoked() {
    const { owner, inviteId } = await createPendingInvite();
    await owner.call('revokeInvite', { inviteId });
    return { inviteId };
  },
};

describe('createInvite', () => {
  it('stores a pending invite whose id is a code, valid for 7 days', async () => {
    const { owner, inviteId } = await createPendingInvite();

    const invite = await readStored(`invites/${inviteId}`);

    expect(parseInviteCode(inviteId)).toBe(inviteId);
    expect(invite).toEqual({
      id: inviteId,
      householdId: owner.householdId,
      status: 'pending',
      createdBy: owner.uid,
      acceptedBy: null,
      createdAt: expect.any(Number),
      expiresAt: invite.createdAt + SEVEN_DAYS_MS,
    });
  });

  it('returns the pending invite when repeated', async () => {
    const { owner, inviteId } = await createPendingInvite();

    expect(await owner.call('createInvite')).toEqual({ inviteId });
  });

  it('creates one invite for concurrent calls', async () => {
    const owner = await createOwner();

    const results = await Promise.all([1, 2].map(() => owner.call('createInvite')));

    expect(results[1]).toEqual(results[0]);
  });

  it('creates a new code after the previous one expired', async () => {
    const { owner, inviteId } = await createPendingInvite();
    await setInviteExpiry(inviteId, Date.now());

    expect((await owner.call('createInvite')).inviteId).not.toBe(inviteId);
  });

  it('refuses a household of two members', async () => {
    const { owner } = await createCouple();

    await expectRefusal(owner.call('createInvite'), 'householdFull');
  });
});

describe('getInvite', () => {
  it.each([
    ['pending', 'Alex'],
    ['expired', 'Alex'],
    ['revoked', null],
    ['accepted', null],
  ])('returns status %s with inviterName %s', async (status, inviterName) => {
    const { inviteId } = await INVITE_FACTORIES[status]();
    const guest = await createUser();

    expect(await guest.call('getInvite', { inviteId })).toEqual({ inviterName, status });
  });

  it('names the inviter to the user who accepted', async () => {
    const { spouse, inviteId } = await createCouple();

    expect(await spouse.call('getInvite', { inviteId })).toEqual({
      inviterName: 'Alex',
      status: 'accepted',
    });
  });
});

describe.each([
  ['getInvite', {}],
  ['acceptInvite', { person }],
])('%s', (name, extraInput) => {
  const callWithCode = (user, inviteId) => user.call(name, { inviteId, ...extraInput });

  it.each([
    ['lower case with dashes', (code) => ` ${formatInviteCode(code).toLowerCase()} `],
    ['a message with a link', (code) => `Join my plan: twoward://join/${code}`],
  ])('takes the code as %s', async (_description, formatText) => {
    const { inviteId } = await createPendingInvite();

    await expect(callWithCode(await createUser(), formatText(inviteId))).resolves.toBeDefined();
  });

  it.each(['222233334444', 'not/a/code', ''])('refuses the unknown code "%s"', async (inviteId) => {
    await expectRefusal(callWithCode(await createUser(), inviteId), 'inviteUnknown');
  });

  it('refuses the inviter', async () => {
    const { owner, inviteId } = await createPendingInvite();

    await expectRefusal(callWithCode(owner, inviteId), 'inviteOwn');
  });

  it.each(['owner', 'spouse'])('refuses the %s of another shared plan', async (role) => {
    const { inviteId } = await createPendingInvite();
    const couple = await createCouple();

    await expectRefusal(callWithCode(couple[role], inviteId), 'alreadySharing');
  });
});

describe('acceptInvite', () => {
  it.each([
    ['expired', 'inviteExpired'],
    ['revoked', 'inviteRevoked'],
    ['accepted', 'inviteUsed'],
  ])('refuses status %s with %s', async (status, reason) => {
    const { inviteId } = await INVITE_FACTORIES[status]();
    const guest = await createUser();

    await expectRefusal(guest.call('acceptInvite', { inviteId, person }), reason);

    expect(await readHouseholds(guest)).toEqual([]);
  });

  it('refuses a pending invite to a household of two members', async () => {
    const { owner, inviteId } = await createPendingInvite();
    await setInviteExpiry(inviteId, Date.now());
    await joinPlan(owner);
    await setInviteExpiry(inviteId, Date.now() + SEVEN_DAYS_MS);
    const guest = await createUser();

    await expectRefusal(guest.call('acceptInvite', { inviteId, person }), 'householdFull');
  });

  it('requires a person from a caller without a plan', async () => {
    const { inviteId } = await createPendingInvite();
    const guest = await createUser();

    await expectRefusal(guest.call('acceptInvite', { inviteId }), 'invalidInput');
  });

  it('admits exactly one of two users who accept at once', async () => {
    const { owner, inviteId } = await createPendingInvite();
    const guests = await Promise.all([createUser(), createUser()]);

    const outcomes = await Promise.allSettled(
      guests.map((guest) => guest.call('acceptInvite', { inviteId, person })),
    );

    const admittedIndex = outcomes.findIndex(({ status }) => status === 'fulfilled');
    expect(outcomes[1 - admittedIndex].reason.details.reason).toBe('inviteUsed');
    expect(await readHouseholds(owner)).toMatchObject([
      { memberIds: [owner.uid, guests[admittedIndex].uid] },
    ]);
  });

  it('admits a user who accepts two invites at once to one household', async () => {
    const invites = [await createPendingInvite(), await createPendingInvite()];
    const guest = await createUser();

    await Promise.allSettled(
      invites.map(({ inviteId }) => guest.call('acceptInvite', { inviteId, person })),
    );

    expect(await readHouseholds(guest)).toHaveLength(1);
  });

  it('revokes the pending invite of a caller who joins another plan', async () => {
    const { owner: guest, inviteId } = await createPendingInvite();

    await joinPlan(await createOwner(), guest);

    expect(await readStored(`invites/${inviteId}`)).toMatchObject({ status: 'revoked' });
  });
});

describe('revokeInvite', () => {
  it('changes only the invite while it is pending, and succeeds when repeated', async () => {
    const owner = await createOwner({ partner: person });
    const { inviteId } = await owner.call('createInvite');
    const householdsBefore = await readHouseholds(owner);

    await owner.call('revokeInvite', { inviteId });
    await owner.call('revokeInvite', { inviteId });

    expect(await readStored(`invites/${inviteId}`)).toMatchObject({ status: 'revoked' });
    expect(await readHouseholds(owner)).toEqual(householdsBefore);
  });

  it.each(['pending', 'accepted'])('treats a %s invite of others as unknown', async (status) => {
    const { inviteId } = await INVITE_FACTORIES[status]();
    const stranger = await createUser();

    await expectRefusal(stranger.call('revokeInvite', { inviteId }), 'inviteUnknown');

    expect(await readStored(`invites/${inviteId}`)).toMatchObject({ status });
  });
});
