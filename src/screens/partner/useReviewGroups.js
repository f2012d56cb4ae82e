import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectPartnerPerson,
  selectRecordsToReview,
  selectRecordsWithoutHolder,
} from '../../store';

/**
 * Returns the params of the route `Tabs` that open ReviewRecords above the Dashboard. A navigator
 * ignores a params object that it has already handled, so each call needs a new one.
 */
export function createReviewParams() {
  return { screen: 'Plan', params: { screen: 'ReviewRecords', initial: false } };
}

/**
 * Returns the non-empty groups of records that need a decision, each `{ cause, title, message,
 * accounts, cashFlows }`. `cause` is `joined` or `separated`.
 */
export function useReviewGroups() {
  const { t } = useTranslation('partner', { keyPrefix: 'review' });
  const name = useSelector(selectPartnerPerson)?.displayLabel;
  const recordsByCause = {
    joined: useSelector(selectRecordsToReview),
    separated: useSelector(selectRecordsWithoutHolder),
  };

  return Object.entries(recordsByCause)
    .filter(([, { count }]) => count > 0)
    .map(([cause, { accounts, cashFlows, count }]) => ({
      cause,
      title: t(`${cause}.title`, { count, name }),
      message: t(`${cause}.message`, { name }),
      accounts,
      cashFlows,
    }));
}
