import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { describePeriod, formatCashFlowAmount } from '../../utils/cashFlowPeriod';
import { CASH_FLOW_TYPE_ICONS, hasSurvivorShare } from '../../utils/cashFlowTypes';
import { findAuthor, getShortName } from '../../utils/describeScenario';
import { formatCurrency, formatPercent } from '../../utils/format';
import { formatYearlyAmount } from '../../utils/formatText';
import { RecordList, RecordRow, RowTags } from '../shared/RowParts';

/** A row in the color of the holder of `record`, whom it names if there are two `people`. */
function HeldRow({ record, people, captions, ...rowProps }) {
  const { t } = useTranslation('decisions');
  const holder = people.find(({ id }) => id === record.holderId);
  const holderName = holder ? getShortName(holder) : t('detail.joint');

  return (
    <RecordRow tone={holder?.role} {...rowProps}>
      <RowTags captions={[people.length > 1 && holderName, ...captions]} />
    </RecordRow>
  );
}

function AccountRow({ account, people }) {
  const { t } = useTranslation('decisions');
  const { name, type, balance, annualContribution, matchPct, returnPct } = account;
  if (account.isOtherAssets) {
    const owner = findAuthor(people, account.ownerId);
    return (
      <RecordRow
        icon="dots-horizontal"
        tone="neutral"
        title={t('accounts:shared.otherAssets')}
        amount={formatCurrency(balance)}
      >
        <RowTags captions={[owner && getShortName(owner), t('accounts:shared.otherAssetsHint')]} />
      </RecordRow>
    );
  }

  const typeName = t(`common:accountType.${type}`);
  const captions = account.isRedacted
    ? [t('common:visibility.total')]
    : [
        typeName,
        annualContribution > 0 && `+${formatYearlyAmount(annualContribution)}`,
        matchPct > 0 && t('detail.match', { rate: formatPercent(matchPct) }),
        t('accounts:shared.returnRate', { rate: formatPercent(returnPct) }),
      ];

  return (
    <HeldRow
      record={account}
      people={people}
      icon={ACCOUNT_TYPE_ICONS[type]}
      title={name ?? typeName}
      amount={formatCurrency(balance)}
      captions={captions}
    />
  );
}

export function FrozenAccounts({ snapshot: { accounts, people, hasHiddenAssets } }) {
  const { t } = useTranslation('decisions');
  const sortedAccounts = [...accounts].sort((left, right) => right.balance - left.balance);

  return (
    <Card padding="rows" title={t('detail.accounts')}>
      <RecordList>
        {sortedAccounts.map((account) => (
          <AccountRow key={account.id} account={account} people={people} />
        ))}
        {hasHiddenAssets && (
          <RecordRow
            icon="eye-off-outline"
            tone="neutral"
            title={t('accounts:shared.hiddenAssets')}
          />
        )}
        {accounts.length === 0 && !hasHiddenAssets && (
          <RecordRow icon="wallet-outline" tone="neutral" title={t('detail.noAccounts')} />
        )}
      </RecordList>
    </Card>
  );
}

export function FrozenCashFlows({ snapshot: { cashFlows, people } }) {
  const { t } = useTranslation('decisions');

  function renderRow(cashFlow) {
    return (
      <HeldRow
        key={cashFlow.id}
        record={cashFlow}
        people={people}
        icon={CASH_FLOW_TYPE_ICONS[cashFlow.type]}
        title={cashFlow.name}
        amount={formatCashFlowAmount(cashFlow)}
        captions={[
          t(`cashFlows:type.${cashFlow.type}`),
          describePeriod(cashFlow),
          cashFlow.isInflationAdjusted && t('detail.risesWithInflation'),
          hasSurvivorShare(cashFlow, people) &&
            t('detail.survivorShare', { share: formatPercent(cashFlow.survivorPct) }),
        ]}
      />
    );
  }

  return (
    <Card padding="rows" title={t('detail.cashFlows')}>
      <RecordList>
        {cashFlows.map(renderRow)}
        {cashFlows.length === 0 && (
          <RecordRow icon="cash-clock" tone="neutral" title={t('detail.noCashFlows')} />
        )}
      </RecordList>
    </Card>
  );
}
