// Read-only rows of a decision's snapshot, each `{ id, label, value }`.
import { i18n } from '../i18n';
import { getShortName, resolvePeople } from './describeScenario';
import { formatCompactCurrency, formatDate, formatPercent } from './format';
import { formatMonthlyAmount, formatYearlyAmount, formatYesNo } from './formatText';

const getText = (key, values) => i18n.t(`decisions:${key}`, values);

const createRow = (key, value, values) => ({
  id: key,
  label: getText(key, values),
  value: String(value),
});

function joinValues([first, second]) {
  return second === undefined ? first : getText('entry.pair', { first, second });
}

function createOutcomeRow({ signal, depletionYear, netWorthAtEnd }, dollarMode) {
  if (signal === 'red') return createRow('entry.runsOut', depletionYear);
  return createRow('entry.leftIn', formatCompactCurrency(netWorthAtEnd[dollarMode]), {
    year: netWorthAtEnd.year,
  });
}

/** Returns the ages, the spending and, if `snapshot` has an account, the outcome. */
export function listSummaryRows(snapshot, dollarMode) {
  const people = resolvePeople(snapshot);
  return [
    createRow('entry.retireAt', joinValues(people.map(({ retireAge }) => retireAge))),
    createRow('entry.claimAt', joinValues(people.map(({ claimAge }) => claimAge))),
    {
      id: 'spending',
      label: i18n.t('scenarios:assumptions.spending'),
      value: formatYearlyAmount(snapshot.scenario.annualSpending),
    },
    snapshot.accounts.length > 0 && createOutcomeRow(snapshot.figures, dollarMode),
  ].filter(Boolean);
}

function listPersonRows(person) {
  return Object.entries({
    birthDate: formatDate(person.birthDate),
    salary: formatYearlyAmount(person.salary),
    benefit: formatMonthlyAmount(person.ssPiaMonthly),
    lifeExpectancy: person.lifeExpectancy,
  }).map(([key, value]) => ({
    ...createRow(`household.${key}`, value, { name: getShortName(person) }),
    id: `${key}:${person.id}`,
  }));
}

/** Returns the assumptions that belong to the household and its people, not to the scenario. */
export function listHouseholdRows({ household, people }) {
  const premium = household.benchmarkPremiumMonthly;
  const values = {
    state: i18n.t(`forms:states.${household.stateCode}`),
    filingStatus: getText(`household.${household.filingStatus}`),
    planEndAge: household.planEndAge,
    inflation: formatPercent(household.inflationPct),
    defaultReturn: formatPercent(household.defaultReturnPct),
    premium: premium === null ? getText('household.nationalPremium') : formatMonthlyAmount(premium),
    ...(people.length > 1 && {
      survivorSpending: formatPercent(household.survivorSpendingPct),
      partnerCoverage: formatYesNo(household.hasPartnerHealthCoverage),
    }),
  };

  return [
    ...Object.entries(values).map(([key, value]) => createRow(`household.${key}`, value)),
    ...people.flatMap(listPersonRows),
  ];
}

/** Names the dollars of the amounts of `snapshot`: its "today" is the year that it was logged. */
export function describeDollars(snapshot, { dollarMode, currentYear }) {
  return dollarMode === 'today' && snapshot.startYear !== currentYear
    ? getText('entry.yearDollars', { year: snapshot.startYear })
    : i18n.t(`common:dollars.caption.${dollarMode}`);
}
