import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  Button,
  Card,
  IconContainer,
  ListRow,
  Notice,
  Screen,
} from '../../components/common';
import { useAndroidBackButton } from '../../components/common/useAndroidBackButton';
import { useHaptics } from '../../components/theme/haptics';
import { spacing } from '../../constants/theme';
import { dismissSharingChange, selectCurrentPerson, selectOwnAccounts } from '../../store';
import { RowCard } from '../shared/RowCard';
import { CoupleAvatars } from './CoupleAvatars';
import { createReviewParams, useReviewGroups } from './useReviewGroups';

export function JoinSuccess({ partner }) {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const person = useSelector(selectCurrentPerson);
  const accountStep = useSelector(selectOwnAccounts).length > 0 ? 'shareAccounts' : 'addAccounts';
  const [reviewGroup] = useReviewGroups();
  const getText = (key) => t(`join.success.${key}`, { name: partner.displayLabel });
  const openPlan = useCallback(() => navigation.popTo('Tabs', { screen: 'Plan' }), [navigation]);
  useAndroidBackButton(useIsFocused() ? openPlan : null);

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  // This screen replaces the header's notice.
  useLayoutEffect(() => {
    dispatch(dismissSharingChange());
  }, [dispatch]);

  const footer = reviewGroup ? (
    <Button
      label={t('review.title')}
      onPress={() => navigation.popTo('Tabs', createReviewParams())}
    />
  ) : (
    <Button label={getText('done')} onPress={openPlan} />
  );

  return (
    <Screen
      title={getText('title')}
      onClose={openPlan}
      headerContent={<CoupleAvatars first={partner} second={person} />}
      footer={footer}
    >
      <Card style={styles.summary}>
        <IconContainer isRound name="check-bold" tone="green" size={56} />
        <AppText role="heading" variant="titleLarge" align="center">
          {getText('heading')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {getText('message')}
        </AppText>
      </Card>
      {reviewGroup && (
        <Notice tone="warning" title={reviewGroup.title} message={reviewGroup.message} />
      )}
      <RowCard title={getText('nextSteps')}>
        <ListRow
          icon="wallet-outline"
          title={getText(accountStep)}
          subtitle={getText(`${accountStep}Hint`)}
          onPress={() => navigation.popTo('Tabs', { screen: 'Accounts' })}
        />
        {person.ssPiaMonthly === 0 && (
          <ListRow
            icon="bank-outline"
            title={getText('benefits')}
            subtitle={getText('benefitsHint')}
            onPress={() => navigation.navigate('Benefits', { personId: person.id })}
          />
        )}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xxl },
});
