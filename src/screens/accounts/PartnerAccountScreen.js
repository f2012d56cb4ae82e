import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { useHolders } from '../../hooks/useHolders';
import { selectPartnerAccounts, selectPartnerPerson } from '../../store';
import { formatCurrency, formatPercent } from '../../utils/format';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { ReadOnlyRecord } from '../shared/ReadOnlyRecord';

export function PartnerAccountScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { describeHolder } = useHolders();
  const partner = useSelector(selectPartnerPerson);
  const { fullAccounts } = useSelector(selectPartnerAccounts);
  const account = fullAccounts.find(({ id }) => id === route.params.accountId);
  const goBack = () => navigation.goBack();
  if (!account || !partner) return <MissingRecordScreen namespace="accounts" onClose={goBack} />;

  const { type, costBasis } = account;
  const createRow = (field, value) => ({ label: t(`fields.${field}`), value });

  return (
    <ReadOnlyRecord
      record={account}
      owner={partner}
      icon={ACCOUNT_TYPE_ICONS[type]}
      metric={{ label: t('fields.balance'), value: formatCurrency(account.balance) }}
      rows={[
        createRow('type', t(`common:accountType.${type}`)),
        { label: t('holder.heldAs'), value: describeHolder(account.holderId) },
        createRow('annualContribution', formatCurrency(account.annualContribution)),
        type === 'k401' && createRow('matchPct', formatPercent(account.matchPct)),
        createRow('returnPct', formatPercent(account.returnPct)),
        type === 'taxable' &&
          createRow(
            'costBasis',
            costBasis === null ? t('detail.sameAsBalance') : formatCurrency(costBasis),
          ),
        type === 'rothIra' &&
          createRow('contributionBasis', formatCurrency(account.contributionBasis)),
      ]}
      onBack={goBack}
    />
  );
}
