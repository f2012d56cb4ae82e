// Seeds the emulators through the same callables and rules that the app uses.
import { readHolderIds, seedRecords } from './seedRecords';
import { callAsUser, runAsUser, seedUser } from './seedUser';

export { callAsUser, runAsUser, seedUser };

async function seedMember(sample, role, enterHousehold) {
  const user = await seedUser(sample.email);
  return runAsUser(user, async ({ firestore, callFunction }) => {
    const { householdId } = await enterHousehold(callFunction);
    const holderIds = await readHolderIds(firestore, householdId, role);
    const member = { ...user, householdId, holderIds };
    return { ...member, ...(await seedRecords(firestore, member, sample)) };
  });
}

/**
 * Creates a user who owns a plan shaped like those in samples.js. Returns the login with
 * `householdId`, `holderIds`, `accounts`, `cashFlows` and `scenarios`.
 */
export function seedPlan(sample) {
  const { household, person, partner = null, scenario } = sample;
  return seedMember(sample, 'owner', (callFunction) =>
    callFunction('createHousehold', { household, person, partner, scenario }),
  );
}

/** Returns the code of a pending invitation from `owner`. */
export async function seedInvite(owner) {
  return (await callAsUser(owner, 'createInvite')).inviteId;
}

/** Creates two users who share one plan. Returns `{ owner, spouse, inviteId }`. */
export async function seedCouple(ownerSample, spouseSample) {
  const owner = await seedPlan({ partner: spouseSample.person, ...ownerSample });
  const inviteId = await seedInvite(owner);
  const spouse = await seedMember(spouseSample, 'spouse', (callFunction) =>
    callFunction('acceptInvite', { inviteId, person: spouseSample.person }),
  );
  return { owner, spouse, inviteId };
}
