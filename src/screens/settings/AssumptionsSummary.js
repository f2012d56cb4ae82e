import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, KeyValueRow, Notice } from '../../components/common';
import { formatCurrency, formatPercent } from '../../utils/format';
import { TaxNotes } from './TaxNotes';

/** The assumptions as the invited spouse sees them. */
export function AssumptionsSummary({ household, ownerName }) {
  const { t } = useTranslation('settings');
  const { stateCode, benchmarkPremiumMonthly: premium } = household;

  const renderRow = (name, value) => (
    <View>
      <KeyValueRow label={t(`assumptions.${name}`)} value={value} />
      <AppText variant="caption" color="textSecondary">
        {t(`assumptions.summaries.${name}`)}
      </AppText>
    </View>
  );

  return (
    <>
      <Card>
        <Notice
          icon="lock-outline"
          title={t('assumptions.readOnlyTitle', { name: ownerName })}
          message={t('assumptions.readOnlyMessage')}
        />
        {renderRow('inflationPct', formatPercent(household.inflationPct))}
        {renderRow('defaultReturnPct', formatPercent(household.defaultReturnPct))}
        {renderRow('planEndAge', household.planEndAge)}
        {renderRow('survivorSpendingPct', formatPercent(household.survivorSpendingPct))}
      </Card>
      <Card title={t('assumptions.groups.tax')}>
        <KeyValueRow label={t('forms:state.label')} value={t(`forms:states.${stateCode}`)} />
        <TaxNotes stateCode={stateCode} isCouple />
      </Card>
      <Card title={t('assumptions.groups.health')}>
        {renderRow(
          'benchmarkPremiumMonthly',
          premium === null ? t('assumptions.nationalAverage') : formatCurrency(premium),
        )}
        {renderRow(
          'hasPartnerHealthCoverage',
          t(household.hasPartnerHealthCoverage ? 'yes' : 'no'),
        )}
      </Card>
    </>
  );
}
