import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExplanationSheet } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';
import { selectPartnerAccounts, selectPlanInputs } from '../../store';
import { formatCurrency, formatPercent } from '../../utils/format';
import { SharedAccountRows } from '../shared/PartnerView';
import { AccountCard } from './AccountCard';
import { sumBalances } from './accountGroups';

/** The accounts of `partner`, a member of the household, as their visibility allows. */
export function PartnerAccountsCard({ partner }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const article = useArticleLink('partnerAssets');
  const accounts = useSelector(selectPartnerAccounts);
  const plan = useSelector(selectPlanInputs);
  const [isExplaining, setIsExplaining] = useState(false);
  const name = partner.displayLabel;
  const countedAccounts = plan.accounts.filter((account) => account.ownerId === partner.ownerId);

  const explanation = accounts.otherAssetsBalance !== null && {
    title: t('shared.otherAssets'),
    figure: formatCurrency(accounts.otherAssetsBalance),
    sentence: t('shared.explanation', { name }),
    tip: t('shared.explanationTip', { name, rate: formatPercent(plan.household.defaultReturnPct) }),
    article,
  };

  return (
    <AccountCard
      person={partner}
      title={t('list.partner', { name })}
      total={countedAccounts.length > 0 ? sumBalances(countedAccounts) : null}
    >
      <SharedAccountRows
        accounts={accounts}
        owner={partner}
        emptyMessage={t('list.partnerEmpty', { name })}
        onOpenAccount={(accountId) => navigation.navigate('PartnerAccount', { accountId })}
        onExplainOtherAssets={() => setIsExplaining(true)}
      />
      <ExplanationSheet
        explanation={isExplaining ? explanation : null}
        onClose={() => setIsExplaining(false)}
      />
    </AccountCard>
  );
}
