import {
  addAccount,
  addScenario,
  buildPersonFields,
  createCouple,
  createOwner,
  expectRefusal,
  readView,
} from './support/users';

const person = buildPersonFields({ displayLabel: 'Sam' });

describe('addPartner', () => {
  it('adds a spouse that the plan owner owns, and files jointly', async () => {
    const owner = await createOwner();

    const { personId } = await owner.call('addPartner', { person });

    const { household, people } = await readView(owner);
    expect(household.filingStatus).toBe('mfj');
    expect(people.find(({ id }) => id === personId)).toMatchObject({
      ...person,
      role: 'spouse',
      ownerId: owner.uid,
    });
  });

  it('returns the same person when repeated', async () => {
    const owner = await createOwner();
    const firstResult = await owner.call('addPartner', { person });

    expect(await owner.call('addPartner', { person })).toEqual(firstResult);
    expect((await readView(owner)).people).toHaveLength(2);
  });

  it('refuses a second, different placeholder', async () => {
    const owner = await createOwner({ partner: person });

    const input = { person: buildPersonFields({ displayLabel: 'Kim' }) };
    await expectRefusal(owner.call('addPartner', input), 'partnerExists');
  });

  it('refuses once a partner has joined', async () => {
    const { owner } = await createCouple();

    await expectRefusal(owner.call('addPartner', { person }), 'partnerExists');
  });
});

describe('removePartner', () => {
  it('removes the placeholder and its scenario ages, and files single', async () => {
    const owner = await createOwner({ partner: person });
    const { personId, partnerPersonId } = owner;
    const scenario = await addScenario(owner, {
      retireAges: { [personId]: 60, [partnerPersonId]: 58 },
      claimAges: { [partnerPersonId]: 70 },
    });

    await owner.call('removePartner', { personId: partnerPersonId });

    const { household, people, scenarios } = await readView(owner);
    expect(household.filingStatus).toBe('single');
    expect(people).toMatchObject([{ id: personId }]);
    expect(scenarios).toContainEqual({
      ...scenario,
      retireAges: { [personId]: 60 },
      claimAges: {},
    });
  });

  it('keeps the records in the name of the placeholder', async () => {
    const owner = await createOwner({ partner: person });
    const account = await addAccount(owner, { holderId: owner.partnerPersonId });

    await owner.call('removePartner', { personId: owner.partnerPersonId });

    expect((await readView(owner)).accounts).toEqual([account]);
  });

  it('leaves a newer placeholder in place when repeated', async () => {
    const owner = await createOwner({ partner: person });
    await owner.call('removePartner', { personId: owner.partnerPersonId });
    await owner.call('addPartner', { person });

    expect(await owner.call('removePartner', { personId: owner.partnerPersonId })).toEqual({});
    expect((await readView(owner)).people).toHaveLength(2);
  });

  it.each(['personId', 'partnerPersonId'])('refuses the %s of a member', async (idKey) => {
    const { owner } = await createCouple();

    await expectRefusal(owner.call('removePartner', { personId: owner[idKey] }), 'notPlaceholder');
  });
});
