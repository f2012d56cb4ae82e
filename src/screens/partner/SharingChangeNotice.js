import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/common';
import { dismissSharingChange, selectPartnerPerson, selectSharingChange } from '../../store';
import { createReviewParams, useReviewGroups } from './useReviewGroups';

const NOTICE_PROPS = {
  started: { tone: 'success' },
  ended: { tone: 'info', icon: 'link-variant-off' },
};

function ChangeNotice({ change }) {
  const { t } = useTranslation('partner');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const name = useSelector(selectPartnerPerson)?.displayLabel;
  const [reviewGroup] = useReviewGroups();
  const dismissChange = () => dispatch(dismissSharingChange());

  function openReview() {
    dismissChange();
    navigation.navigate('Tabs', createReviewParams(), { pop: true });
  }

  return (
    <Notice
      isPinned
      {...NOTICE_PROPS[change]}
      title={t(`change.${change}.title`, { name })}
      message={t(`change.${change}.message`)}
      action={reviewGroup && { label: t('review.title'), onPress: openReview }}
      onDismiss={dismissChange}
    />
  );
}

/** Tells the user, in every header until dismissed, that sharing has started or ended. */
export function SharingChangeNotice() {
  const change = useSelector(selectSharingChange);
  return change && <ChangeNotice change={change} />;
}
