import { REFUSAL_REASONS } from '../shared/refusalReasons.js';
import { personSchema } from '../shared/schemas.js';
import { firestore } from './lib/admin.js';
import { defineCallable } from './lib/defineCallable.js';
import { requireOwnedHousehold } from './lib/households.js';
import { createRefusal } from './lib/refusal.js';
import { createPerson, findPersonByRole, setPeople } from './plan/people.js';
import { readPlan, replacePlans } from './plan/planStore.js';

function hasFields(record, fields) {
  return Object.entries(fields).every(([key, value]) => record[key] === value);
}

export const addPartner = defineCallable({ person: personSchema }, ({ person }, { uid }) =>
  firestore.runTransaction(async (transaction) => {
    const plan = await readPlan(transaction, await requireOwnedHousehold(transaction, uid));

    const spouse = findPersonByRole(plan.people, 'spouse');
    if (spouse) {
      const isRepeatedCall = hasFields(spouse, { ...person, ownerId: uid });
      if (!isRepeatedCall) throw createRefusal(REFUSAL_REASONS.partnerExists);
      return { personId: spouse.id };
    }

    const placeholder = createPerson(person, uid, 'spouse');
    replacePlans(transaction, [plan], [setPeople(plan, [...plan.people, placeholder])]);
    return { personId: placeholder.id };
  }),
);
