import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice, PendingBadge, VisibilityBadge } from '../../components/common';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { useIsPending } from '../../hooks/useIsPending';
import {
  selectCurrentPerson,
  selectOwnAccounts,
  selectPartnerPerson,
  selectPeople,
  selectRecordsToReview,
} from '../../store';
import { formatCurrency } from '../../utils/format';
import { RecordList, RecordRow, RowTags } from '../shared/RowParts';
import { AccountCard } from './AccountCard';
import { groupOwnAccounts, sumBalances } from './accountGroups';

const OwnAccountRow = memo(function OwnAccountRow({ account, tone }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const isPending = useIsPending(account.id);

  return (
    <RecordRow
      icon={ACCOUNT_TYPE_ICONS[account.type]}
      tone={tone}
      title={account.name}
      amount={formatCurrency(account.balance)}
      onPress={() => navigation.navigate('AccountEditor', { accountId: account.id })}
    >
      <RowTags captions={[account.holderId === null && t('holder.joint')]}>
        <VisibilityBadge visibility={account.visibility} />
        {isPending && <PendingBadge />}
      </RowTags>
    </RecordRow>
  );
});

function GroupCard({ accounts, person, ...cardProps }) {
  if (accounts.length === 0) return null;

  return (
    <AccountCard person={person} total={person && sumBalances(accounts)} {...cardProps}>
      <RecordList>
        {accounts.map((account) => (
          <OwnAccountRow key={account.id} account={account} tone={person?.role ?? 'neutral'} />
        ))}
      </RecordList>
    </AccountCard>
  );
}

/** The accounts that the user entered, in one card for each holder. */
export function OwnAccountCards() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const people = useSelector(selectPeople);
  const currentPerson = useSelector(selectCurrentPerson);
  const partner = useSelector(selectPartnerPerson);
  const reviewCount = useSelector(selectRecordsToReview).accounts.length;
  const groups = groupOwnAccounts(useSelector(selectOwnAccounts), { people, partner });
  const name = partner?.displayLabel;

  return (
    <>
      <GroupCard accounts={groups.own} person={currentPerson} title={t('list.own')} />
      <GroupCard
        accounts={groups.inPartnerName}
        person={partner}
        title={t('list.inPartnerName', { name })}
        hint={t('list.inPartnerNameHint')}
      />
      {reviewCount > 0 && (
        <Notice
          tone="warning"
          icon="content-duplicate"
          title={t('list.review', { count: reviewCount })}
          message={t('list.reviewMessage', { name })}
          action={{
            label: t('list.reviewAction'),
            onPress: () => navigation.navigate('ReviewRecords'),
          }}
        />
      )}
      <GroupCard
        accounts={groups.withoutHolder}
        title={t('list.withoutHolder')}
        hint={t('list.withoutHolderHint')}
      />
    </>
  );
}
