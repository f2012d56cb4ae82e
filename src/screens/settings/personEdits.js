// A scenario's `retireAges` and `claimAges` override a person's own ages. The editors show the
// overriding age, and write a change to both records so that it always takes effect.

const AGE_FIELDS = [
  { personField: 'retireAge', scenarioField: 'retireAges', pastEventField: 'isRetired' },
  {
    personField: 'ssClaimAge',
    scenarioField: 'claimAges',
    pastEventField: 'hasClaimedSocialSecurity',
  },
];

function findOverrides(person, scenario) {
  return AGE_FIELDS.filter(({ pastEventField }) => !person[pastEventField])
    .map((field) => ({ ...field, age: scenario[field.scenarioField][person.id] }))
    .filter(({ age }) => age !== undefined);
}

export function hasScenarioAges(person, scenario) {
  return findOverrides(person, scenario).length > 0;
}

export function applyScenarioAges(person, scenario) {
  const ages = findOverrides(person, scenario).map(({ personField, age }) => [personField, age]);
  return { ...person, ...Object.fromEntries(ages) };
}

/**
 * Splits the edited `fields` of `person` into `{ personFields, scenarioPatch }`. An overriding age
 * that was left unchanged is written to neither. `scenarioPatch` is null when it would be empty.
 */
export function splitPersonEdit(person, scenario, fields) {
  const personFields = { ...fields };
  let scenarioPatch = null;

  for (const override of findOverrides({ id: person.id, ...fields }, scenario)) {
    const { personField, scenarioField, pastEventField, age } = override;
    if (!(personField in fields)) continue;
    if (fields[personField] !== age) {
      scenarioPatch = { ...scenarioPatch, [scenarioField]: { [person.id]: fields[personField] } };
    } else if (!person[pastEventField]) {
      delete personFields[personField];
    }
  }
  return { personFields, scenarioPatch };
}
