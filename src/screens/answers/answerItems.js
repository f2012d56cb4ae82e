// An item is the text of one row and its sheet. While `answers` is null it holds only what does not
// depend on the search: `id`, `icon`, `label` and `isPending`. A finished item adds `sentence`, and
// either `emptyText` or `trial`, `trialLabel`, `value` and `detail`. `neighbor` is `{ label, trial }`
// for one step beyond the answer.
import { listAdjustablePeople, resolvePerson, RETIRE_AGE_RANGE } from '../../engine';
import { i18n } from '../../i18n';
import { formatCurrency } from '../../utils/format';
import { describeAges, getPersonName } from '../../utils/trialText';

const AGE_LIMITS = { minimumAge: RETIRE_AGE_RANGE.min, maximumAge: RETIRE_AGE_RANGE.max };

const t = i18n.getFixedT(null, 'answers');

function createItem({ id, icon, label = t(`${id}.label`) }, trial, describeTrial) {
  const item = { id, icon, label };
  if (trial === undefined) return { ...item, isPending: true };
  if (trial === null) {
    return { ...item, emptyText: t(`${id}.none`), sentence: t(`${id}.noneSentence`, AGE_LIMITS) };
  }
  return { ...item, trial, tip: t('sheet.edgeTip'), ...describeTrial(trial) };
}

function getEarliestLabel(plan, personIds) {
  if (personIds.length === 2) return t('earliest.label', { context: 'both' });
  if (personIds.length === 0 || plan.people.length === 1) return t('earliest.label');
  return t('earliest.label', { context: 'named', name: getPersonName(plan, personIds[0]) });
}

function createEarliestItem(plan, answers) {
  const personIds = listAdjustablePeople(plan).map(({ id }) => id);
  const label = getEarliestLabel(plan, personIds);
  const item = { id: 'earliest', icon: 'calendar-check-outline', label };
  if (personIds.length === 0) {
    const isRetired = plan.people.every((person) => resolvePerson(person, plan).hasRetired);
    const emptyText = t('earliest.fixed', { context: isRetired ? 'retired' : undefined });
    return { ...item, emptyText, sentence: t('earliest.fixedSentence', AGE_LIMITS) };
  }

  return createItem(item, answers?.earliestRetirement, ({ year, patch, previousTrial }) => ({
    value: String(year),
    detail:
      personIds.length === 1
        ? t('earliest.age', { age: patch.retireAges[personIds[0]] })
        : describeAges(plan, personIds, patch.retireAges),
    sentence: t('earliest.sentence', {
      ...AGE_LIMITS,
      year,
      ages: describeAges(plan, personIds, patch.retireAges),
      context: previousTrial ? undefined : 'first',
    }),
    trialLabel: t('earliest.trial', { year }),
    neighbor: previousTrial && {
      label: t('earliest.trial', { year: year - 1 }),
      trial: previousTrial,
    },
  }));
}

function describeSpendingTrials({ patch, nextTrial }) {
  const getLabel = ({ annualSpending }) =>
    t('spending.trial', { amount: formatCurrency(annualSpending) });
  return {
    trialLabel: getLabel(patch),
    neighbor: nextTrial && { label: getLabel(nextTrial.patch), trial: nextTrial },
  };
}

function createSpendingItem(answers) {
  const item = { id: 'spending', icon: 'wallet-outline' };
  return createItem(item, answers?.maximumSpending, (trial) => ({
    value: formatCurrency(trial.annualSpending),
    detail: t('common:period.year'),
    sentence: t('spending.sentence'),
    ...describeSpendingTrials(trial),
  }));
}

function describeDelays(plan, { yearCount, delays }) {
  if (plan.people.length === 1) return undefined;
  if (delays.length === 1) {
    return t('workLonger.forPerson', { name: getPersonName(plan, delays[0].personId) });
  }
  const isEqual = delays.every((delay) => delay.yearCount === yearCount);
  return t(isEqual ? 'workLonger.each' : 'workLonger.upToEach');
}

function createWorkLongerItem(plan, answers) {
  const item = { id: 'workLonger', icon: 'briefcase-clock-outline' };
  return createItem(item, answers?.smallestChange.workLonger, (trial) => {
    const personIds = trial.delays.map(({ personId }) => personId);
    const ages = describeAges(plan, personIds, trial.patch.retireAges);
    return {
      value: t('workLonger.value', { count: trial.yearCount }),
      detail: describeDelays(plan, trial),
      sentence: t('workLonger.sentence', { ages }),
      trialLabel: t('workLonger.trial', { count: trial.yearCount }),
    };
  });
}

function createSpendLessItem(plan, answers) {
  const item = { id: 'spendLess', icon: 'content-cut' };
  return createItem(item, answers?.smallestChange.spendLess, (trial) => ({
    value: formatCurrency(trial.reduction),
    detail: t('spendLess.detail'),
    sentence: t('spendLess.sentence', {
      amount: formatCurrency(trial.annualSpending),
      current: formatCurrency(plan.scenario.annualSpending),
    }),
    ...describeSpendingTrials(trial),
  }));
}

/** Returns the items for the earliest year and the most spending. */
export function listLimitItems(plan, answers) {
  return [createEarliestItem(plan, answers), createSpendingItem(answers)];
}

/** Returns the items for the smallest changes to a `plan` whose signal is not green. */
export function listFixItems(plan, answers) {
  const canWorkLonger = listAdjustablePeople(plan).length > 0;
  return [
    ...(canWorkLonger ? [createWorkLongerItem(plan, answers)] : []),
    createSpendLessItem(plan, answers),
  ];
}
