import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { idSchema } from '../shared/schemas.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { getHouseholdCollection, householdsRef, readRecord } from './lib/documents.js';
import { requireHousehold } from './lib/households.js';
import { createRefusal } from './lib/refusal.js';

const inputShape = { scenarioId: idSchema };

export const setBaselineScenario = defineCallable(inputShape, ({ scenarioId }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const household = await requireHousehold(transaction, uid);
    const scenarioRef = getHouseholdCollection(household.id, 'scenarios').doc(scenarioId);
    if (!(await readRecord(transaction, scenarioRef))) {
      throw createRefusal(REFUSAL_REASONS.scenarioUnknown);
    }
    // updatedAt orders edits of the assumptions. Changing it here would discard a queued edit.
    transaction.update(householdsRef.doc(household.id), { baselineScenarioId: scenarioId });
  }),
);
