import { useTranslation } from 'react-i18next';

import { Card, DividedList, KeyValueRow, ListRow, Notice } from '../../components/common';
import { formatCurrency, formatPercent } from '../../utils/format';
import { formatYesNo } from '../../utils/formatText';
import { TaxNotes } from './TaxNotes';

/** The assumptions as the invited spouse sees them. */
export function AssumptionsSummary({ household, ownerName }) {
  const { t } = useTranslation('settings');
  const { stateCode, benchmarkPremiumMonthly: premium } = household;

  const formattedValues = {
    inflationPct: formatPercent(household.inflationPct),
    defaultReturnPct: formatPercent(household.defaultReturnPct),
    planEndAge: household.planEndAge,
    survivorSpendingPct: formatPercent(household.survivorSpendingPct),
    benchmarkPremiumMonthly: premium === null ? t('assumptions.average') : formatCurrency(premium),
    hasPartnerHealthCoverage: formatYesNo(household.hasPartnerHealthCoverage),
  };

  return (
    <>
      <Card>
        <Notice
          icon="lock-outline"
          title={t('assumptions.readOnlyTitle', { name: ownerName })}
          message={t('assumptions.readOnlyMessage')}
        />
        <DividedList inset={0}>
          {Object.entries(formattedValues).map(([name, value]) => (
            <ListRow
              key={name}
              title={t(`assumptions.${name}`)}
              subtitle={t(`assumptions.summaries.${name}`)}
              amount={value}
            />
          ))}
        </DividedList>
      </Card>
      <Card title={t('assumptions.groups.tax')}>
        <KeyValueRow label={t('forms:state.label')} value={t(`forms:states.${stateCode}`)} />
        <TaxNotes stateCode={stateCode} isCouple />
      </Card>
    </>
  );
}
