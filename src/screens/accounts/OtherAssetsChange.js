import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, InsetPanel, Notice } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { formatCurrency } from '../../utils/format';
import { OtherAssetsRow } from '../shared/PartnerView';

/** Warns that the "Other assets" sum equals the balance of `account`. */
export function RevealedBalanceNotice({ account }) {
  const { t } = useTranslation('accounts');

  return (
    <Notice
      tone="warning"
      icon="eye-outline"
      title={t('otherAssets.revealsTitle')}
      message={t('otherAssets.revealsMessage', { accountName: account.name })}
    />
  );
}

/** Shows in a confirmation the "Other assets" `change` from previewSave or previewDelete. */
export function OtherAssetsChange({ change }) {
  const { t } = useTranslation('accounts');
  const { names } = useViewer();
  const { type, balance, previousBalance, revealedAccount } = change;
  if (type === null) return null;

  return (
    <>
      <AppText color="textSecondary">
        {t(`otherAssets.${type}`, {
          ...names,
          ...(type === 'changes' && { previousBalance: formatCurrency(previousBalance) }),
        })}
      </AppText>
      {balance !== null && (
        <InsetPanel style={styles.panel}>
          <OtherAssetsRow balance={balance} />
        </InsetPanel>
      )}
      {revealedAccount && <RevealedBalanceNotice account={revealedAccount} />}
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: 0 } });
