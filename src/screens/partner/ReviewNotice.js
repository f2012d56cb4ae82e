import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common';
import { useReviewGroups } from './useReviewGroups';

/** Leads to ReviewRecords while a record needs a decision. */
export function ReviewNotice() {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  const action = { label: t('review.action'), onPress: () => navigation.navigate('ReviewRecords') };

  return useReviewGroups().map(({ cause, title, message }) => (
    <Notice key={cause} tone="warning" title={title} message={message} action={action} />
  ));
}
