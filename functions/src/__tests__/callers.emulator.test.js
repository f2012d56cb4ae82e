import {
  buildPersonFields,
  createCouple,
  createSignedOutUser,
  createUser,
  expectRefusal,
} from './support/users';

const PLAN_OWNER_CALLS = [
  ['addPartner', { person: buildPersonFields() }],
  ['removePartner', { personId: 'person' }],
  ['createInvite', {}],
];
const MEMBER_CALLS = [
  ...PLAN_OWNER_CALLS,
  ['setBaselineScenario', { scenarioId: 'scenario' }],
  ['deleteScenario', { scenarioId: 'scenario' }],
];
const CALLABLE_NAMES = [
  ...MEMBER_CALLS.map(([name]) => name),
  'createHousehold',
  'getInvite',
  'acceptInvite',
  'revokeInvite',
  'deleteUserData',
];

it.each(CALLABLE_NAMES)('%s rejects a signed-out caller', async (name) => {
  await expect(createSignedOutUser().call(name)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

it.each(CALLABLE_NAMES)('%s refuses an unknown input key', async (name) => {
  const user = await createUser();

  await expectRefusal(user.call(name, { uid: 'other' }), 'invalidInput');
});

it.each(MEMBER_CALLS)('%s refuses a caller without a household', async (name, input) => {
  const user = await createUser();

  await expectRefusal(user.call(name, input), 'noHousehold');
});

it.each(PLAN_OWNER_CALLS)('%s refuses the spouse', async (name, input) => {
  const { spouse } = await createCouple();

  await expectRefusal(spouse.call(name, input), 'notPlanOwner');
});

it('refuses an id that is a document path', async () => {
  const user = await createUser();

  await expectRefusal(user.call('deleteScenario', { scenarioId: 'a/private/b' }), 'invalidInput');
});
