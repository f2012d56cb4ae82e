const OWNER_FIELDS = { scenarios: 'createdBy', decisions: 'loggedBy' };

/** Returns the name of the field that holds the uid of a record's owner. */
export function getOwnerField(collectionName) {
  return OWNER_FIELDS[collectionName] ?? 'ownerId';
}

/** Returns the uid of the other member, or null. */
export function getPartnerId(household, uid) {
  return household.memberIds.find((memberId) => memberId !== uid) ?? null;
}

/** Returns a string that changes exactly when the household id or its members change. */
export function getMembershipKey(household) {
  return household ? [household.id, ...household.memberIds].join('/') : '';
}

/** Returns the user's own person. A plan owner may also own a placeholder with role `spouse`. */
export function findCurrentPerson(people, uid) {
  const ownPeople = Object.values(people).filter((person) => person.ownerId === uid);
  return ownPeople.find((person) => person.role === 'owner') ?? ownPeople[0] ?? null;
}

/** Returns the other person, whether a member or a placeholder, or null. */
export function findPartnerPerson(people, uid) {
  const currentPerson = findCurrentPerson(people, uid);
  return Object.values(people).find((person) => person !== currentPerson) ?? null;
}

/** Maps the ids of the people that `uid` owned to their new ids; null if the household is the same. */
export function derivePersonIdMap(previousPlan, plan, uid) {
  if (!previousPlan || !plan || previousPlan.household.id === plan.household.id) return null;
  const idPairs = [findCurrentPerson, findPartnerPerson]
    .map((findPerson) => [findPerson(previousPlan.people, uid), findPerson(plan.people, uid)])
    .filter(([previousPerson, person]) => previousPerson?.ownerId === uid && person)
    .map(([previousPerson, person]) => [previousPerson.id, person.id]);
  return Object.fromEntries(idPairs);
}

function filterEntries(object, isKept) {
  return Object.fromEntries(Object.entries(object).filter(([key, value]) => isKept(value, key)));
}

/** Reduces `plan` to a working household of one, shown until the server's version has loaded. */
export function removePartnerData(plan, uid) {
  const filterOwn = (collectionName) =>
    filterEntries(plan[collectionName], (record) => record[getOwnerField(collectionName)] === uid);
  const people = filterOwn('people');
  const filterAges = (ages) => filterEntries(ages, (age, personId) => personId in people);

  const ownScenarios = Object.values(filterOwn('scenarios'));
  const baseline =
    plan.scenarios[plan.household.baselineScenarioId] ?? Object.values(plan.scenarios)[0];
  const scenarios = (ownScenarios.length > 0 ? ownScenarios : [baseline]).map((scenario) => ({
    ...scenario,
    createdBy: uid,
    retireAges: filterAges(scenario.retireAges),
    claimAges: filterAges(scenario.claimAges),
  }));

  return {
    household: { ...plan.household, ownerId: uid, memberIds: [uid], filingStatus: 'single' },
    people,
    scenarios: Object.fromEntries(scenarios.map((scenario) => [scenario.id, scenario])),
    accounts: filterOwn('accounts'),
    cashFlows: filterOwn('cashFlows'),
    decisions: filterOwn('decisions'),
    invites: {},
    partnerSummary: null,
  };
}
