import { i18n } from '../i18n';
import { resolvePeople } from './describeScenario';
import { formatPercent } from './format';
import { formatYearlyAmount, formatYesNo } from './formatText';

const getText = (key, values) => i18n.t(`scenarios:assumptions.${key}`, values);

/** Returns `{ id, label, value }` for each assumption of the scenario of `plan`. */
export function listScenarioRows(plan) {
  const { annualSpending, strategy, returnOverridePct, keepsSubsidy } = plan.scenario;
  const people = resolvePeople(plan);
  const createRow = (key, value, person) => ({
    id: person ? `${key}:${person.id}` : key,
    label: getText(key, { name: person?.name }),
    value: String(value),
  });

  return [
    ...people.map((person) =>
      createRow('retireAge', person.hasRetired ? getText('retired') : person.retireAge, person),
    ),
    ...people.map((person) => createRow('claimAge', person.claimAge, person)),
    createRow('spending', formatYearlyAmount(annualSpending)),
    createRow('strategy', i18n.t(`withdrawals:strategies.names.${strategy}`)),
    createRow(
      'return',
      returnOverridePct === null ? getText('ownReturns') : formatPercent(returnOverridePct),
    ),
    createRow('keepsSubsidy', formatYesNo(keepsSubsidy)),
  ];
}

/** Returns `{ id, label, values }` for each row that both lists have, with different values. */
export function listDifferingRows(firstRows, secondRows) {
  return firstRows.flatMap(({ id, label, value }) => {
    const counterpart = secondRows.find((row) => row.id === id);
    if (!counterpart || counterpart.value === value) return [];
    return [{ id, label, values: [value, counterpart.value] }];
  });
}
