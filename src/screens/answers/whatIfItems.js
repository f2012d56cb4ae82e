import { listWhatIfs } from '../../engine';
import { i18n } from '../../i18n';
import { formatPercent } from '../../utils/format';
import { describeTrialOutcome, getPersonName } from '../../utils/trialText';

const t = i18n.getFixedT(null, 'answers');

/** `getRoute(params)` returns the arguments of `navigate` for the assumption that a case changes. */
const WHAT_IF_TYPES = {
  lowerReturns: {
    icon: 'trending-down',
    getRoute: () => ['Accounts', { screen: 'AccountList' }],
  },
  higherInflation: { icon: 'cart-arrow-up', getRoute: () => ['Assumptions'] },
  socialSecurityCut: {
    icon: 'bank-minus',
    getRoute: () => ['Income', { screen: 'IncomeHome', params: { segment: 'socialSecurity' } }],
  },
  earlyDeath: {
    icon: 'account-heart-outline',
    getRoute: ({ personId }) => ['Profile', { personId }],
  },
};

/** Returns the text that follows the signal badge, which already says that a red trial runs short. */
function describeDetail(trial, dollarMode) {
  if (trial.signal !== 'red') return describeTrialOutcome(trial, dollarMode);
  return t('scenarios:outcome.depleted', { year: trial.depletionYear });
}

/** Returns items as in answerItems.js. Each also has its `changedPlan` and an assumption `link`. */
export function listWhatIfItems(plan, answers, dollarMode) {
  return listWhatIfs(plan).map(({ type, params, patch, plan: changedPlan }, index) => {
    const { icon, getRoute } = WHAT_IF_TYPES[type];
    const values = {
      ...params,
      name: params.personId && getPersonName(plan, params.personId),
      inflation: formatPercent(changedPlan.household.inflationPct),
    };
    const label = t(`whatIf.${type}.label`, values);
    const trial = answers?.whatIfs[index];
    return {
      id: `${type}:${params.personId}`,
      icon,
      label,
      title: t('whatIf.sheetTitle', { label }),
      isPending: !trial,
      trial,
      trialLabel: patch ? t(`whatIf.${type}.scenarioName`) : t('whatIf.trial'),
      value: trial && t(`common:signal.${trial.signal}`),
      detail: trial && describeDetail(trial, dollarMode),
      sentence: t(`whatIf.${type}.sentence`, values),
      tip: t('whatIf.tip'),
      changedPlan,
      link: { label: t(`whatIf.${type}.action`), route: getRoute(params) },
    };
  });
}
