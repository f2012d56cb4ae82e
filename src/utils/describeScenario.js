// Short descriptions of a scenario. `plan` is the engine's input, or a decision's snapshot.
import { resolvePerson } from '../engine';
import { i18n } from '../i18n';
import { formatCompactCurrency } from './format';
import { truncateText } from './truncateText';

const MAX_NAME_LENGTH = 12;

export const getShortName = (person) => truncateText(person.displayLabel, MAX_NAME_LENGTH);

/** Returns each person as in `resolvePerson`, with `role` and a short `name`. */
export function resolvePeople(plan) {
  return plan.people.map((person) => ({
    ...resolvePerson(person, plan),
    role: person.role,
    name: getShortName(person),
  }));
}

/** `Dana 60, Luis 62` */
export function describeRetireAges(plan) {
  return resolvePeople(plan)
    .map(({ name, hasRetired, retireAge }) =>
      i18n.t(hasRetired ? 'dashboard:picker.retired' : 'dashboard:personAge', {
        name,
        age: retireAge,
      }),
    )
    .join(', ');
}

/** `Dana 60, Luis 62 · $96K/yr` */
export function describeScenario(plan) {
  return i18n.t('dashboard:picker.description', {
    ages: describeRetireAges(plan),
    spending: formatCompactCurrency(plan.scenario.annualSpending),
  });
}

/** Returns an `OptionSheet` option for each of `scenarios`, described for the people of `plan`. */
export function listScenarioOptions(plan, scenarios) {
  return scenarios.map((scenario) => ({
    value: scenario.id,
    label: scenario.name,
    description: describeScenario({ ...plan, scenario }),
  }));
}

/** The text that follows the signal badge: `$836K in 2070`, or `in 2058` after "Runs short". */
export function describeOutcome({ signal, depletionYear, netWorthAtEnd }, dollarMode) {
  if (signal === 'red') return i18n.t('scenarios:outcome.depleted', { year: depletionYear });
  return i18n.t('scenarios:outcome.lasts', {
    amount: formatCompactCurrency(netWorthAtEnd[dollarMode]),
    year: netWorthAtEnd.year,
  });
}

/** Returns the member of `people` with `uid`. The owner precedes a placeholder with the same uid. */
export const findAuthor = (people, uid) => people.find(({ ownerId }) => ownerId === uid);
