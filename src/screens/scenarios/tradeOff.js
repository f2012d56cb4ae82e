// A phrase is `{ text, emphasis }`, where `emphasis` is an optional substring to print in bold.
import { i18n } from '../../i18n';
import { resolvePeople } from '../../utils/describeScenario';
import {
  formatCompactDistance,
  formatCurrency,
  formatPercent,
  getCompactDifference,
} from '../../utils/format';

const getText = (key, values) => i18n.t(`scenarios:tradeOff.${key}`, values);

function createPhrase(key, emphasis, values) {
  return { text: getText(key, { emphasis, ...values }), emphasis };
}

function describeShift(yearCount) {
  return getText(yearCount < 0 ? 'sooner' : 'later', { count: Math.abs(yearCount) });
}

function describeGap(difference, amount) {
  if (difference === 0) return getText('same');
  return getText(difference < 0 ? 'less' : 'more', { amount });
}

function listAgeChanges(field, plan, basePlan) {
  const basePeople = resolvePeople(basePlan);
  return resolvePeople(plan).flatMap((person, index) => {
    const yearCount = person[field] - basePeople[index][field];
    if (yearCount === 0) return [];
    return [createPhrase(`change.${field}`, describeShift(yearCount), { name: person.name })];
  });
}

/** Returns a phrase for each assumption that differs, the usually most influential first. */
function listChanges(plan, basePlan) {
  const { annualSpending, returnOverridePct, strategy, keepsSubsidy } = plan.scenario;
  const base = basePlan.scenario;
  const spendingGap = annualSpending - base.annualSpending;

  return [
    ...listAgeChanges('retireAge', plan, basePlan),
    spendingGap !== 0 &&
      createPhrase(
        'change.spending',
        describeGap(spendingGap, formatCurrency(Math.abs(spendingGap))),
      ),
    returnOverridePct !== base.returnOverridePct &&
      (returnOverridePct === null
        ? createPhrase('change.ownReturns')
        : createPhrase('change.return', formatPercent(returnOverridePct))),
    ...listAgeChanges('claimAge', plan, basePlan),
    strategy !== base.strategy &&
      createPhrase('change.strategy', i18n.t(`withdrawals:strategies.names.${strategy}`)),
    keepsSubsidy !== base.keepsSubsidy &&
      createPhrase(keepsSubsidy ? 'change.keepsSubsidy' : 'change.ignoresSubsidy'),
  ].filter(Boolean);
}

function describeDepletion(figures, base) {
  const { endYear, depletionYear } = figures;
  if (base.signal !== 'red') {
    return createPhrase('outcome.runsOut', String(depletionYear), { endYear });
  }
  if (figures.signal !== 'red') {
    return createPhrase('outcome.lasts', String(endYear), { year: base.depletionYear });
  }
  const yearCount = depletionYear - base.depletionYear;
  if (yearCount === 0) return createPhrase('outcome.sameYear', String(depletionYear));
  return createPhrase('outcome.bothRunOut', describeShift(yearCount), { year: depletionYear });
}

function describeResult(figures, base, dollarMode) {
  if (figures.signal === 'red' || base.signal === 'red') return describeDepletion(figures, base);
  const balances = [figures, base].map(({ netWorthAtEnd }) => netWorthAtEnd[dollarMode]);
  return createPhrase(
    `outcome.${figures.signal}.${base.signal}`,
    describeGap(getCompactDifference(...balances), formatCompactDistance(...balances)),
  );
}

/**
 * Returns one sentence on choosing `first` over `second`, each `{ plan, figures }`, as `text` and
 * its `emphases` in order of appearance. Of three or more changes, only the first is named.
 */
export function describeTradeOff(first, second, dollarMode) {
  const changes = listChanges(first.plan, second.plan);
  if (changes.length === 0) return { text: getText('identical'), emphases: [] };

  const [mainChange, nextChange] =
    changes.length > 2
      ? [changes[0], { text: getText('otherChanges', { count: changes.length - 1 }) }]
      : changes;
  const outcome = describeResult(first.figures, second.figures, dollarMode);

  return {
    text: getText('sentence', {
      name: first.plan.scenario.name,
      changes: nextChange
        ? getText('twoChanges', { first: mainChange.text, second: nextChange.text })
        : mainChange.text,
      outcome: outcome.text,
    }),
    emphases: [mainChange.emphasis, nextChange?.emphasis, outcome.emphasis].filter(Boolean),
  };
}
