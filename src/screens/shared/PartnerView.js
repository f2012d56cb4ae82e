import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { VisibilityBadge } from '../../components/common';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { useHolders } from '../../hooks/useHolders';
import { selectOwnAccountsAsShared } from '../../store';
import { formatCompactCurrency, formatCurrency, formatPercent } from '../../utils/format';
import { AlignedAmount, RecordList, RecordRow, RowTags } from './RowParts';

function FullAccountRow({ account, role, holderCaption, onOpen }) {
  const { t } = useTranslation('accounts');
  const { name, type, balance, annualContribution, returnPct } = account;
  const describeContribution = (formatAmount) =>
    annualContribution > 0 &&
    t('common:period.perYear', { amount: `+${formatAmount(annualContribution)}` });

  return (
    <RecordRow
      icon={ACCOUNT_TYPE_ICONS[type]}
      tone={role}
      title={name}
      amount={formatCurrency(balance)}
      onPress={onOpen && (() => onOpen(account.id))}
    >
      {onOpen ? (
        <RowTags captions={[describeContribution(formatCompactCurrency), holderCaption]}>
          <VisibilityBadge visibility="full" />
        </RowTags>
      ) : (
        <RowTags
          captions={[
            t(`common:accountType.${type}`),
            describeContribution(formatCurrency),
            t('shared.returnRate', { rate: formatPercent(returnPct) }),
            holderCaption,
          ]}
        />
      )}
    </RecordRow>
  );
}

function getAmountProps(balance, { isAligned, icon }) {
  const amount = formatCurrency(balance);
  return isAligned ? { trailing: <AlignedAmount amount={amount} icon={icon} /> } : { amount };
}

/** The sum of one person's private accounts. With `onExplain` it is a button with an info icon. */
export function OtherAssetsRow({ balance, onExplain }) {
  const { t } = useTranslation('accounts');

  return (
    <RecordRow
      icon="dots-horizontal"
      tone="neutral"
      title={t('shared.otherAssets')}
      hasChevron={false}
      onPress={onExplain}
      {...getAmountProps(balance, { isAligned: Boolean(onExplain), icon: 'information-outline' })}
    >
      <RowTags captions={[t('shared.otherAssetsHint')]} />
    </RecordRow>
  );
}

/**
 * The rows of the redacted `accounts` of the person `owner`, in the shape of selectPartnerAccounts.
 * `onOpenAccount(id)` and `onExplainOtherAssets` make the rows interactive.
 */
export function SharedAccountRows({
  accounts,
  owner,
  emptyMessage,
  onOpenAccount,
  onExplainOtherAssets,
}) {
  const { t } = useTranslation('accounts');
  const { describeHolder } = useHolders();
  const { fullAccounts, totalOnlyAccounts, otherAssetsBalance, hasHiddenAssets } = accounts;
  const getHolderCaption = ({ holderId }) => holderId !== owner.id && describeHolder(holderId);

  if (hasHiddenAssets) {
    return (
      <RecordRow icon="eye-off-outline" tone="neutral" title={t('shared.hiddenAssets')}>
        <RowTags captions={[t('shared.hiddenAssetsHint')]} />
      </RecordRow>
    );
  }
  if (fullAccounts.length + totalOnlyAccounts.length === 0 && otherAssetsBalance === null) {
    return <RecordRow icon="wallet-outline" tone="neutral" title={emptyMessage} />;
  }

  return (
    <RecordList>
      {fullAccounts.map((account) => (
        <FullAccountRow
          key={account.id}
          account={account}
          role={owner.role}
          holderCaption={getHolderCaption(account)}
          onOpen={onOpenAccount}
        />
      ))}
      {totalOnlyAccounts.map((account) => (
        <RecordRow
          key={account.id}
          icon={ACCOUNT_TYPE_ICONS[account.type]}
          tone={owner.role}
          title={t(`common:accountType.${account.type}`)}
          {...getAmountProps(account.balance, { isAligned: Boolean(onOpenAccount) })}
        >
          <RowTags captions={[getHolderCaption(account)]}>
            <VisibilityBadge visibility="total" />
          </RowTags>
        </RecordRow>
      ))}
      {otherAssetsBalance !== null && (
        <OtherAssetsRow balance={otherAssetsBalance} onExplain={onExplainOtherAssets} />
      )}
    </RecordList>
  );
}

/** The user's accounts as the partner sees them, as rows for a `Card` or an `InsetPanel`. */
export function PartnerView() {
  const { t } = useTranslation('accounts');
  const { currentPerson } = useHolders();
  const accounts = useSelector(selectOwnAccountsAsShared);
  if (!currentPerson) return null;

  return (
    <SharedAccountRows accounts={accounts} owner={currentPerson} emptyMessage={t('shared.none')} />
  );
}
