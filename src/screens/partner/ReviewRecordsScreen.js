import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Card, EmptyState, Screen } from '../../components/common';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import {
  deleteAccount,
  deleteCashFlow,
  saveAccount,
  saveCashFlow,
  selectPartnerPerson,
} from '../../store';
import { describePeriod, formatCashFlowAmount } from '../../utils/cashFlowPeriod';
import { CASH_FLOW_TYPE_ICONS } from '../../utils/cashFlowTypes';
import { formatCurrency } from '../../utils/format';
import { PartnerAccountsCard } from '../accounts/PartnerAccountsCard';
import { ReviewCard } from './ReviewCard';
import { useReviewGroups } from './useReviewGroups';

function AccountReview({ cause, account }) {
  const { t } = useTranslation('common');
  const row = {
    icon: ACCOUNT_TYPE_ICONS[account.type],
    subtitle: t(`accountType.${account.type}`),
    amount: formatCurrency(account.balance),
  };
  return (
    <ReviewCard
      cause={cause}
      record={account}
      row={row}
      saveRecord={saveAccount}
      deleteRecord={deleteAccount}
    />
  );
}

function CashFlowReview({ cause, cashFlow }) {
  const row = {
    icon: CASH_FLOW_TYPE_ICONS[cashFlow.type],
    subtitle: describePeriod(cashFlow),
    amount: formatCashFlowAmount(cashFlow),
  };
  return (
    <ReviewCard
      cause={cause}
      record={cashFlow}
      row={row}
      saveRecord={saveCashFlow}
      deleteRecord={deleteCashFlow}
    />
  );
}

export function ReviewRecordsScreen({ navigation }) {
  const { t } = useTranslation('partner');
  const partner = useSelector(selectPartnerPerson);
  const groups = useReviewGroups();

  return (
    <Screen title={t('review.title')} onBack={navigation.goBack}>
      {groups.map(({ cause, title, message, accounts, cashFlows }) => (
        <Fragment key={cause}>
          <Card title={title}>
            <AppText color="textSecondary">{message}</AppText>
          </Card>
          {accounts.map((account) => (
            <AccountReview key={account.id} cause={cause} account={account} />
          ))}
          {cashFlows.map((cashFlow) => (
            <CashFlowReview key={cashFlow.id} cause={cause} cashFlow={cashFlow} />
          ))}
          {cause === 'joined' && accounts.length > 0 && <PartnerAccountsCard partner={partner} />}
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="green"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
