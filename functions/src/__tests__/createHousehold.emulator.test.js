import { HOUSEHOLD_DEFAULTS, PERSON_DEFAULTS, SCENARIO_DEFAULTS } from '../../shared/limits';
import {
  buildHouseholdInput,
  buildPersonFields,
  createCouple,
  createOwner,
  createUser,
  expectRefusal,
  readHouseholds,
  readView,
} from './support/users';

describe('createHousehold', () => {
  it('creates the household, the owner and a baseline, with defaults for omitted fields', async () => {
    const person = { displayLabel: 'Alex', birthDate: '1975-03-14', retireAge: 62 };
    const owner = await createOwner({ person });
    const { uid, householdId } = owner;
    const updatedAt = expect.any(Number);
    const timestamps = { createdAt: expect.any(Number), updatedAt };

    const { household, people, scenarios } = await readView(owner);

    expect(household).toEqual({
      ...HOUSEHOLD_DEFAULTS,
      ...timestamps,
      id: householdId,
      ownerId: uid,
      memberIds: [uid],
      baselineScenarioId: scenarios[0].id,
      schemaVersion: 1,
      stateCode: 'CA',
      filingStatus: 'single',
    });
    expect(people).toEqual([
      {
        ...PERSON_DEFAULTS,
        ...person,
        id: owner.personId,
        householdId,
        ownerId: uid,
        role: 'owner',
        updatedAt,
      },
    ]);
    expect(scenarios).toEqual([
      {
        ...SCENARIO_DEFAULTS,
        ...timestamps,
        id: owner.baselineId,
        householdId,
        createdBy: uid,
        name: 'Our plan',
        annualSpending: 90000,
      },
    ]);
  });

  it('adds a placeholder partner and files jointly', async () => {
    const owner = await createOwner({ partner: buildPersonFields({ displayLabel: 'Sam' }) });

    const { household, people } = await readView(owner);

    expect(household).toMatchObject({ filingStatus: 'mfj', memberIds: [owner.uid] });
    expect(people).toContainEqual(
      expect.objectContaining({ displayLabel: 'Sam', role: 'spouse', ownerId: owner.uid }),
    );
  });

  it('lets a household of one choose its filing status', async () => {
    const owner = await createOwner({ household: { stateCode: 'TX', filingStatus: 'mfj' } });

    expect(await readHouseholds(owner)).toMatchObject([{ filingStatus: 'mfj' }]);
  });

  it('returns the existing household, unchanged, when repeated', async () => {
    const owner = await createOwner();
    const viewBefore = await readView(owner);

    const input = buildHouseholdInput({ household: { stateCode: 'NY' } });
    const result = await owner.call('createHousehold', input);

    expect(result).toEqual({ householdId: owner.householdId });
    expect(await readView(owner)).toEqual(viewBefore);
  });

  it('returns the shared household to a spouse', async () => {
    const { owner, spouse } = await createCouple();

    expect(await spouse.call('createHousehold', buildHouseholdInput())).toEqual({
      householdId: owner.householdId,
    });
  });

  it('creates one household for concurrent calls', async () => {
    const user = await createUser();

    const results = await Promise.all(
      [1, 2].map(() => user.call('createHousehold', buildHouseholdInput())),
    );

    expect(results[1]).toEqual(results[0]);
    expect(await readHouseholds(user)).toHaveLength(1);
  });

  it.each([
    ['an unknown state', { household: { stateCode: 'XX' } }],
    ['a server-only household field', { household: { stateCode: 'CA', memberIds: ['other'] } }],
    ['a server-only person field', { person: buildPersonFields({ role: 'spouse' }) }],
    ['an impossible birth date', { partner: buildPersonFields({ birthDate: '1975-02-30' }) }],
    ['negative spending', { scenario: { name: 'Plan', annualSpending: -1 } }],
  ])('refuses %s and creates nothing', async (_description, overrides) => {
    const user = await createUser();

    await expectRefusal(
      user.call('createHousehold', buildHouseholdInput(overrides)),
      'invalidInput',
    );

    expect(await readHouseholds(user)).toEqual([]);
  });
});
