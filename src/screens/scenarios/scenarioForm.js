// The form keys ages by role, and a stored scenario keys them by person id.
import { z } from 'zod';

import { MAX_LENGTHS, RANGES, STRATEGIES } from '../../../functions/shared/limits';
import { getBeneficiaries } from '../../engine';
import { i18n } from '../../i18n';
import { getShortName } from '../../utils/describeScenario';
import {
  createAmountSchema,
  createChoiceSchema,
  createIntegerSchema,
  createPercentSchema,
  createTextSchema,
} from '../../utils/fieldSchemas';
import { getCurrentAge } from '../../utils/personForm';

/** Returns each person as in `getBeneficiaries`, with `role`, `name`, `age` and `claimOptions`. */
export function listFormPeople(plan, today) {
  const { min, max } = RANGES.claimAge;
  const claimAges = Array.from({ length: max - min + 1 }, (_, index) => min + index);

  return getBeneficiaries(plan).map((person, index) => ({
    ...person,
    role: plan.people[index].role,
    name: getShortName(plan.people[index]),
    age: getCurrentAge(person.birthDate, today),
    claimOptions: claimAges.filter(
      (age) => age >= person.earliestClaimAge || age === person.claimAge,
    ),
  }));
}

function mapByRole(people, getValue) {
  return Object.fromEntries(people.map((person) => [person.role, getValue(person)]));
}

export function getScenarioValues(scenario, people) {
  const { name, strategy, annualSpending, returnOverridePct, keepsSubsidy } = scenario;
  return {
    name,
    retireAges: mapByRole(people, ({ retireAge }) => retireAge),
    claimAges: mapByRole(people, ({ claimAge }) => claimAge),
    strategy,
    annualSpending,
    returnOverridePct,
    keepsSubsidy,
  };
}

function createAgeMapSchema(people, createAgeSchema) {
  return z
    .object(mapByRole(people, createAgeSchema))
    .transform((ages) => Object.fromEntries(people.map(({ id, role }) => [id, ages[role]])));
}

// A saved age that has since passed stays valid, so that it does not block other edits.
function createRetireAgeSchema({ age, retireAge: savedAge }) {
  return createIntegerSchema(RANGES.retireAge).refine(
    (retireAge) => retireAge >= age || retireAge === savedAge,
    i18n.t('onboarding:person.errors.retireAgeBelowAge', { age }),
  );
}

export function createNameSchema() {
  return createTextSchema(MAX_LENGTHS.scenarioName, {
    requiredMessage: i18n.t('scenarios:editor.nameRequired'),
  });
}

/** Outputs a scenario's fields except its name, without the ages that have already happened. */
export function createAssumptionsSchema(people) {
  return z.object({
    retireAges: createAgeMapSchema(
      people.filter(({ hasRetired }) => !hasRetired),
      createRetireAgeSchema,
    ),
    claimAges: createAgeMapSchema(
      people.filter(({ isClaimFixed }) => !isClaimFixed),
      ({ claimOptions }) => createChoiceSchema(claimOptions),
    ),
    strategy: createChoiceSchema(STRATEGIES),
    annualSpending: createAmountSchema(),
    returnOverridePct: createPercentSchema(RANGES.returnPct, { emptyValue: null }),
    keepsSubsidy: z.boolean(),
  });
}

export const createScenarioSchema = (people) =>
  createAssumptionsSchema(people).extend({ name: createNameSchema() });
