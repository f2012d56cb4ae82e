import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { idSchema } from '../shared/schemas.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { getHouseholdCollection, readRecord, readRecords } from './lib/documents.js';
import { requireHousehold } from './lib/households.js';
import { createRefusal } from './lib/refusal.js';

async function assertNoDecision(transaction, householdId, scenarioId, uid) {
  const query = getHouseholdCollection(householdId, 'decisions')
    .where('scenarioId', '==', scenarioId)
    .select('title', 'readerIds');
  const decisions = await readRecords(transaction, query);
  if (decisions.length === 0) return;

  const readableDecision = decisions.find((decision) => decision.readerIds.includes(uid));
  const details = readableDecision ? { decisionTitle: readableDecision.title } : {};
  throw createRefusal(REFUSAL_REASONS.scenarioHasDecision, details);
}

export const deleteScenario = defineCallable({ scenarioId: idSchema }, ({ scenarioId }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const household = await requireHousehold(transaction, uid);
    const scenarioRef = getHouseholdCollection(household.id, 'scenarios').doc(scenarioId);
    const scenario = await readRecord(transaction, scenarioRef);
    if (!scenario) return;

    if (scenario.createdBy !== uid) throw createRefusal(REFUSAL_REASONS.notScenarioCreator);
    if (scenarioId === household.baselineScenarioId) {
      throw createRefusal(REFUSAL_REASONS.scenarioIsBaseline);
    }
    await assertNoDecision(transaction, household.id, scenarioId, uid);
    transaction.delete(scenarioRef);
  }),
);
