import {
  addScenario,
  createCouple,
  createOwner,
  expectRefusal,
  logDecision,
  readHouseholds,
  readView,
} from './support/users';

describe('setBaselineScenario', () => {
  it.each(['owner', 'spouse'])('lets the %s change only the baseline, repeatedly', async (role) => {
    const couple = await createCouple();
    const scenario = await addScenario(couple.spouse);
    const [household] = await readHouseholds(couple.owner);

    await couple[role].call('setBaselineScenario', { scenarioId: scenario.id });
    await couple[role].call('setBaselineScenario', { scenarioId: scenario.id });

    expect(await readHouseholds(couple.owner)).toEqual([
      { ...household, baselineScenarioId: scenario.id },
    ]);
  });

  it('refuses a scenario of another household', async () => {
    const owner = await createOwner();
    const stranger = await createOwner();

    const input = { scenarioId: stranger.baselineId };
    await expectRefusal(owner.call('setBaselineScenario', input), 'scenarioUnknown');
  });
});

describe('deleteScenario', () => {
  it('deletes a scenario of the caller, and succeeds when repeated', async () => {
    const owner = await createOwner();
    const scenario = await addScenario(owner);

    await owner.call('deleteScenario', { scenarioId: scenario.id });
    await owner.call('deleteScenario', { scenarioId: scenario.id });

    expect((await readView(owner)).scenarios).toMatchObject([{ id: owner.baselineId }]);
  });

  it('refuses a scenario of the partner', async () => {
    const { owner, spouse } = await createCouple();
    const scenario = await addScenario(spouse);

    const input = { scenarioId: scenario.id };
    await expectRefusal(owner.call('deleteScenario', input), 'notScenarioCreator');
  });

  it('refuses the baseline', async () => {
    const owner = await createOwner();

    const input = { scenarioId: owner.baselineId };
    await expectRefusal(owner.call('deleteScenario', input), 'scenarioIsBaseline');
  });

  it.each([
    ['names a readable', ['owner', 'spouse'], { decisionTitle: 'Sell the house' }],
    ['does not name an unreadable', ['spouse'], {}],
  ])('%s decision that blocks the delete', async (_description, readerRoles, expectedDetails) => {
    const couple = await createCouple();
    const { id: scenarioId } = await addScenario(couple.owner);
    const readerIds = readerRoles.map((role) => couple[role].uid);
    await logDecision(couple.spouse, { scenarioId, readerIds, title: 'Sell the house' });

    await expect(couple.owner.call('deleteScenario', { scenarioId })).rejects.toHaveProperty(
      'details',
      { reason: 'scenarioHasDecision', ...expectedDetails },
    );
  });
});
