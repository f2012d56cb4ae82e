// 401(k) catch-up contributions: 26 USC 414(v). Ages are those reached by December 31.
import { resolvePerson } from '../projection/timeline';
import { sumBy } from '../sumBy';
import { getContributionLimits } from './contributionLimits';

const CATCH_UP_AGE = 50;
const HIGHER_CATCH_UP_AGES = { min: 60, max: 63 };

function isOtherAssets({ isRedacted, type, holderId }) {
  return isRedacted && type === 'other' && !holderId;
}

/** Returns whether the partner has money whose account type the viewer cannot see. */
function hasUntypedPartnerAssets({ accounts, hasHiddenAssets }) {
  return hasHiddenAssets || accounts.some(isOtherAssets);
}

function createAlert(person, k401Accounts, limits) {
  const age = person.currentAge;
  const hasHigherLimit = age >= HIGHER_CATCH_UP_AGES.min && age <= HIGHER_CATCH_UP_AGES.max;
  const catchUp = hasHigherLimit ? limits.higherCatchUp : limits.catchUp;
  const limit = Math.round(limits.deferral + catchUp);
  const contribution = sumBy(k401Accounts, ({ annualContribution = 0 }) => annualContribution);
  return {
    personId: person.id,
    age,
    accountIds: k401Accounts.map(({ id }) => id),
    contribution,
    deferral: limits.deferral,
    catchUp,
    limit,
    room: limit - contribution,
    fractionUsed: contribution / limit,
    hasHigherLimit,
    requiresRothCatchUp: person.salary > limits.rothCatchUpWageThreshold,
    rothWageThreshold: limits.rothCatchUpWageThreshold,
  };
}

/**
 * Returns an alert for each working person of 50 or more whose 401(k) contributions are below the
 * limit. `isPartial` marks a partner who also has private accounts, which may include a 401(k).
 * People whose contributions are not visible to the user `viewerId` are in `unknownPersonIds`.
 */
export function getCatchUpAlerts(plan, viewerId) {
  const limits = getContributionLimits(plan).k401;
  const alerts = [];
  const unknownPersonIds = [];
  for (const record of plan.people) {
    const person = resolvePerson(record, plan);
    if (person.currentAge < CATCH_UP_AGE || person.retirementYear <= plan.startYear) continue;
    const k401Accounts = plan.accounts.filter(
      ({ type, holderId }) => type === 'k401' && holderId === person.id,
    );
    const isPartial = record.ownerId !== viewerId && hasUntypedPartnerAssets(plan);
    if (k401Accounts.some(({ isRedacted }) => isRedacted)) unknownPersonIds.push(person.id);
    else if (k401Accounts.length > 0) {
      alerts.push({ ...createAlert(person, k401Accounts, limits), isPartial });
    } else if (isPartial) unknownPersonIds.push(person.id);
  }
  return { alerts: alerts.filter(({ room }) => room > 0), unknownPersonIds };
}
