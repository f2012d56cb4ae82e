import { useTranslation } from 'react-i18next';

import { useHolders } from '../../hooks/useHolders';
import { describePeriod, getDuration } from '../../utils/cashFlowPeriod';
import { CASH_FLOW_TYPE_ICONS, hasSurvivorShare } from '../../utils/cashFlowTypes';
import { formatCurrency, formatPercent } from '../../utils/format';
import { formatYesNo } from '../../utils/formatText';
import { ReadOnlyRecord } from '../shared/ReadOnlyRecord';

export function PartnerCashFlow({ cashFlow, partner, onBack }) {
  const { t } = useTranslation('cashFlows');
  const { people, describeHolder } = useHolders();
  const createRow = (field, value) => ({ label: t(`fields.${field}`), value });

  return (
    <ReadOnlyRecord
      record={cashFlow}
      owner={partner}
      icon={CASH_FLOW_TYPE_ICONS[cashFlow.type]}
      metric={{
        label: t(getDuration(cashFlow) === 'once' ? 'fields.onceAmount' : 'fields.annualAmount'),
        value: formatCurrency(cashFlow.annualAmount),
      }}
      rows={[
        createRow('type', t(`type.${cashFlow.type}`)),
        { label: t('accounts:holder.heldAs'), value: describeHolder(cashFlow.holderId) },
        createRow('when', describePeriod(cashFlow)),
        createRow('isInflationAdjusted', formatYesNo(cashFlow.isInflationAdjusted)),
        hasSurvivorShare(cashFlow, people) &&
          createRow('survivorPct', formatPercent(cashFlow.survivorPct)),
      ]}
      onBack={onBack}
    />
  );
}
