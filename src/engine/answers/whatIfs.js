import { RANGES } from '../../../functions/shared/limits.js';
import { resolveAssumptions } from '../projection/assumptions';
import { resolvePerson } from '../projection/timeline';
import { runTrial } from './trials';

const RETURN_DECREASE_PCT = 1;
const INFLATION_INCREASE_PCT = 1;
// The 2026 Trustees Report projects that 78% of benefits are payable after the end of 2032.
const SOCIAL_SECURITY_CUT = { startYear: 2033, pct: 22 };
const EARLY_DEATH_AGE = 75;

/** A scenario holds one return for all accounts, so only a uniform return can become a patch. */
function createReturnPatch(returnPcts) {
  const [returnOverridePct] = returnPcts;
  const isUniform = returnPcts.every((returnPct) => returnPct === returnOverridePct);
  return isUniform && returnOverridePct >= RANGES.returnPct.min ? { returnOverridePct } : null;
}

function createLowerReturnsCase(plan) {
  const { returnOverridePct, defaultReturnPct } = resolveAssumptions(plan);
  const getLowerPct = (returnPct) =>
    (returnOverridePct ?? returnPct ?? defaultReturnPct) - RETURN_DECREASE_PCT;
  const accounts = plan.accounts.map((account) => ({
    ...account,
    returnPct: getLowerPct(account.returnPct),
  }));
  const household = { ...plan.household, defaultReturnPct: getLowerPct(null) };
  const returnPcts = accounts.map(({ returnPct }) => returnPct);
  // Without a taxable account, a surplus earns the default return.
  if (!accounts.some(({ type }) => type === 'taxable')) returnPcts.push(household.defaultReturnPct);
  return {
    type: 'lowerReturns',
    params: { changePct: RETURN_DECREASE_PCT },
    patch: createReturnPatch(returnPcts),
    plan: { ...plan, household, accounts, scenario: { ...plan.scenario, returnOverridePct: null } },
  };
}

function createHigherInflationCase(plan) {
  const inflationPct = resolveAssumptions(plan).inflationPct + INFLATION_INCREASE_PCT;
  return {
    type: 'higherInflation',
    params: { changePct: INFLATION_INCREASE_PCT, inflationPct },
    patch: null,
    plan: { ...plan, household: { ...plan.household, inflationPct } },
  };
}

function createBenefitCutCase(plan) {
  return {
    type: 'socialSecurityCut',
    params: SOCIAL_SECURITY_CUT,
    patch: null,
    plan: { ...plan, socialSecurityCut: SOCIAL_SECURITY_CUT },
  };
}

function listEarlyDeathCases(plan) {
  if (plan.people.length < 2) return [];
  return plan.people
    .map((person) => resolvePerson(person, plan))
    .filter(({ currentAge }) => currentAge <= EARLY_DEATH_AGE)
    .map(({ id, birthYear }) => ({
      type: 'earlyDeath',
      params: { personId: id, age: EARLY_DEATH_AGE, year: birthYear + EARLY_DEATH_AGE },
      patch: null,
      plan: {
        ...plan,
        // The partner must be the survivor, whatever their own life expectancy.
        people: plan.people.map((person) => ({
          ...person,
          lifeExpectancy: person.id === id ? EARLY_DEATH_AGE : Infinity,
        })),
      },
    }));
}

/**
 * Returns the adverse cases, each with its `type` (`lowerReturns`, `higherInflation`,
 * `socialSecurityCut` or `earlyDeath`), its `params`, the changed `plan`, and a `patch` that is null
 * where a scenario cannot express the change.
 */
export function listWhatIfs(plan) {
  return [
    createLowerReturnsCase(plan),
    createHigherInflationCase(plan),
    createBenefitCutCase(plan),
    ...listEarlyDeathCases(plan),
  ];
}

/** Returns a trial, with its `type`, `params` and `patch`, for each case of `listWhatIfs`. */
export function* runWhatIfs(plan) {
  const results = [];
  for (const { plan: changedPlan, ...description } of listWhatIfs(plan)) {
    results.push({ ...description, ...(yield* runTrial(changedPlan)) });
  }
  return results;
}
