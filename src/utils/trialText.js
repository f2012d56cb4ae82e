import { i18n } from '../i18n';
import { getShortName } from './describeScenario';
import { formatCompactCurrency } from './format';

export function getPersonName({ people }, personId) {
  return getShortName(people.find(({ id }) => id === personId));
}

/** Returns `Dana 61, Luis 59` for the people `personIds`. `ages` maps a person id to an age. */
export function describeAges(plan, personIds, ages) {
  return personIds
    .map((id) => i18n.t('dashboard:personAge', { name: getPersonName(plan, id), age: ages[id] }))
    .join(i18n.t('answers:separator'));
}

/** Returns what is left at the end of `trial`, or the year in which its money runs out. */
export function describeTrialOutcome({ signal, signalReason, endingBalance }, dollarMode) {
  if (signal === 'red') {
    return i18n.t('answers:outcome.depleted', { year: signalReason.depletionYear });
  }
  const amount = formatCompactCurrency(endingBalance[dollarMode]);
  return i18n.t('answers:outcome.left', { amount, year: signalReason.endYear });
}
