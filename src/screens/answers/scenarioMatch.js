import { applyScenarioPatch, resolvePerson } from '../../engine';

function serializeSettings(plan) {
  const { annualSpending, strategy, returnOverridePct, keepsSubsidy } = plan.scenario;
  const people = plan.people.map((person) => resolvePerson(person, plan));
  return JSON.stringify([people, annualSpending, strategy, returnOverridePct, keepsSubsidy]);
}

/** Returns whether `scenario` projects exactly as `plan` does under `patch`. */
export function isSameScenario(scenario, plan, patch) {
  return (
    serializeSettings({ ...plan, scenario }) === serializeSettings(applyScenarioPatch(plan, patch))
  );
}

/** Returns whether `item` has a patch that would change the scenario of `plan`. */
export function canTryItem({ trial }, plan) {
  return Boolean(trial?.patch) && !isSameScenario(plan.scenario, plan, trial.patch);
}
