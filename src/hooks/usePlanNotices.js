import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isStateTaxEstimated } from '../engine';
import {
  selectHousehold,
  selectPartnerAccounts,
  selectPartnerPerson,
  selectRecordsToReview,
  selectRecordsWithoutHolder,
} from '../store';
import { formatPercent } from '../utils/format';

/** Returns `{ id, tone, icon, title, message, action }` for each gap in the projected data. */
export function usePlanNotices() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const household = useSelector(selectHousehold);
  const name = useSelector(selectPartnerPerson)?.displayLabel;
  const partnerAccounts = useSelector(selectPartnerAccounts);
  const leftOutCount = useSelector(selectRecordsWithoutHolder).count;
  const reviewCount = useSelector(selectRecordsToReview).count;
  if (!household) return [];

  const createAction = (labelKey, ...route) => ({
    label: t(`notices.${labelKey}`),
    onPress: () => navigation.navigate(...route),
  });
  const createArticleAction = (articleId) => createAction('learnMore', 'FaqArticle', { articleId });
  const reviewAction = createAction('reviewAction', 'ReviewRecords');
  const values = { name, rate: formatPercent(household.defaultReturnPct) };
  const assumptions = [
    partnerAccounts.totalOnlyAccounts.length > 0 && t('notices.assumed.totalOnly', values),
    partnerAccounts.otherAssetsBalance !== null && t('notices.assumed.otherAssets', values),
  ].filter(Boolean);

  return [
    partnerAccounts.hasHiddenAssets && {
      id: 'hiddenAssets',
      icon: 'eye-off-outline',
      title: t('notices.hiddenAssets.title'),
      message: t('notices.hiddenAssets.message'),
      action: createArticleAction('partnerAssets'),
    },
    assumptions.length > 0 && {
      id: 'assumed',
      icon: 'sigma',
      title: t('notices.assumed.title'),
      message: [...assumptions, t('notices.assumed.result', values)].join(' '),
      action: createArticleAction('partnerAssets'),
    },
    !isStateTaxEstimated(household.stateCode) && {
      id: 'stateTax',
      icon: 'map-marker-outline',
      title: t('notices.stateTax.title'),
      message: t('notices.stateTax.message', { state: t(`forms:states.${household.stateCode}`) }),
      action: createArticleAction('stateTax'),
    },
    leftOutCount > 0 && {
      id: 'leftOut',
      tone: 'warning',
      icon: 'account-off-outline',
      title: t('notices.leftOut.title', { count: leftOutCount }),
      message: t('notices.leftOut.message', { count: leftOutCount }),
      action: reviewAction,
    },
    reviewCount > 0 && {
      id: 'review',
      tone: 'warning',
      icon: 'content-duplicate',
      title: t('notices.review.title', { count: reviewCount }),
      message: t('notices.review.message', { count: reviewCount, name }),
      action: reviewAction,
    },
  ].filter(Boolean);
}
