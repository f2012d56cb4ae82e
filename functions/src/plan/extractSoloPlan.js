import { randomUUID } from 'node:crypto';
import { resetVisibility } from './accounts.js';
import { setPeople } from './people.js';

// The original name is the other member's text, which a later partner must not read.
const BASELINE_COPY_NAME = 'My plan';

/**
 * Returns the household of one that member `uid` has after sharing ends. The plan owner keeps the
 * household id. A member who did not create the baseline receives a copy of it.
 */
export function extractSoloPlan(plan, uid) {
  const now = Date.now();
  const filterOwned = (records, ownerKey) => records.filter((record) => record[ownerKey] === uid);

  const scenarios = filterOwned(plan.scenarios, 'createdBy');
  let baseline = plan.scenarios.find(({ id }) => id === plan.household.baselineScenarioId);
  if (baseline.createdBy !== uid) {
    baseline = {
      ...baseline,
      id: randomUUID(),
      createdBy: uid,
      name: BASELINE_COPY_NAME,
      createdAt: now,
      updatedAt: now,
    };
    scenarios.push(baseline);
  }

  const soloPlan = {
    household: {
      ...plan.household,
      ...(plan.household.ownerId !== uid && { id: randomUUID(), createdAt: now }),
      ownerId: uid,
      memberIds: [uid],
      baselineScenarioId: baseline.id,
    },
    accounts: filterOwned(plan.accounts, 'ownerId').map(resetVisibility),
    scenarios,
    cashFlows: filterOwned(plan.cashFlows, 'ownerId'),
    decisions: filterOwned(plan.decisions, 'loggedBy'),
    shared: [],
  };
  const [person] = filterOwned(plan.people, 'ownerId');
  return setPeople(soloPlan, [{ ...person, role: 'owner' }]);
}
