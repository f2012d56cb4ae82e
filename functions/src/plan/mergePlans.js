import { randomUUID } from 'node:crypto';
import { buildSummary, resetVisibility } from './accounts.js';
import { findPersonByRole, mapAgeEntries, setPeople } from './people.js';

/**
 * Adds the guest to `hostPlan` as its spouse. `guestPlan` holds the guest's people (the guest with
 * role `owner`, and possibly a placeholder), accounts, scenarios, cash flows and decisions.
 * Returns the merged plan and `personIdMap`, from the guest's person ids to the merged ones.
 */
export function mergePlans(hostPlan, guestPlan) {
  const hostPerson = findPersonByRole(hostPlan.people, 'owner');
  const hostPlaceholder = findPersonByRole(hostPlan.people, 'spouse');
  const guestPerson = findPersonByRole(guestPlan.people, 'owner');
  const guestPlaceholder = findPersonByRole(guestPlan.people, 'spouse');
  const spouse = { ...guestPerson, id: (hostPlaceholder ?? guestPerson).id, role: 'spouse' };

  const personIds = new Map([[guestPerson.id, spouse.id]]);
  if (guestPlaceholder) personIds.set(guestPlaceholder.id, hostPerson.id);

  const guestRecords = importRecords(hostPlan, guestPlan, personIds);
  const people = [hostPerson, spouse];
  const memberIds = [hostPerson.ownerId, spouse.ownerId];
  const accounts = [...hostPlan.accounts, ...guestRecords.accounts];
  const hostDecisions = hostPlan.decisions.map((decision) =>
    isShareable(decision, hostPlan.people) ? { ...decision, readerIds: memberIds } : decision,
  );
  const plan = {
    household: { ...hostPlan.household, memberIds },
    accounts,
    scenarios: [...hostPlan.scenarios, ...guestRecords.scenarios],
    cashFlows: [...hostPlan.cashFlows, ...guestRecords.cashFlows],
    decisions: [...hostDecisions, ...guestRecords.decisions],
    shared: memberIds.map((uid) => buildSummary(hostPlan.household.id, uid, { accounts, people })),
  };
  return {
    plan: setPeople(plan, people),
    personIdMap: Object.fromEntries(personIds),
  };
}

function importRecords(hostPlan, guestPlan, personIds) {
  const mapPersonId = (personId) => personIds.get(personId) ?? personId;
  const mapHolder = (record) => ({ ...record, holderId: mapPersonId(record.holderId) });
  const mapEntries = (entries) => entries.map(([personId, age]) => [mapPersonId(personId), age]);
  const importCollection = (name) => resolveIdCollisions(guestPlan[name], hostPlan[name]);

  const scenarios = importCollection('scenarios');
  const scenarioIds = new Map(
    guestPlan.scenarios.map(({ id }, index) => [id, scenarios[index].id]),
  );
  return {
    accounts: importCollection('accounts').map(mapHolder).map(resetVisibility),
    cashFlows: importCollection('cashFlows').map(mapHolder),
    scenarios: scenarios.map((scenario) => mapAgeEntries(scenario, mapEntries)),
    // A snapshot may show accounts that have just become private, so it never gains a reader.
    decisions: importCollection('decisions').map((decision) => ({
      ...decision,
      scenarioId: scenarioIds.get(decision.scenarioId) ?? decision.scenarioId,
      hasFinalReaders: true,
    })),
  };
}

// Clients choose record ids, so two households can contain the same one.
function resolveIdCollisions(records, existingRecords) {
  const usedIds = new Set(existingRecords.map((record) => record.id));
  return records.map((record) =>
    usedIds.has(record.id) ? { ...record, id: randomUUID() } : record,
  );
}

// A decision with one reader can still describe an earlier partner: one who was a placeholder, or
// one who left while the decision was queued on a device.
function isShareable(decision, currentPeople) {
  const snapshotPeople = decision.scenarioSnapshot.people;
  const isCurrentPerson = ({ id }) => currentPeople.some((person) => person.id === id);
  const describesEarlierPartner =
    snapshotPeople.length > 1 && !snapshotPeople.every(isCurrentPerson);
  return decision.readerIds.length === 1 && !decision.hasFinalReaders && !describesEarlierPartner;
}
