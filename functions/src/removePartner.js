import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { idSchema } from '../shared/schemas.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { requireOwnedHousehold } from './lib/households.js';
import { createRefusal } from './lib/refusal.js';
import { setPeople } from './plan/people.js';
import { readPlan, replacePlans } from './plan/planStore.js';

export const removePartner = defineCallable({ personId: idSchema }, ({ personId }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const plan = await readPlan(transaction, await requireOwnedHousehold(transaction, uid));

    const person = plan.people.find(({ id }) => id === personId);
    if (!person) return;
    if (person.role !== 'spouse' || person.ownerId !== uid) {
      throw createRefusal(REFUSAL_REASONS.notPlaceholder);
    }

    const remainingPeople = plan.people.filter(({ id }) => id !== personId);
    replacePlans(transaction, [plan], [setPeople(plan, remainingPeople)]);
  }),
);
