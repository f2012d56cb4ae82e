import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Metric, Notice, ProgressBar } from '../../components/common';
import { formatCurrency, formatLongDate, formatPercent } from '../../utils/format';
import { InfoSheet } from '../shared/InfoSheet';

function SavingsCard({ estimate, marginalRatePct }) {
  const { t } = useTranslation('tools');
  const [isExplained, setIsExplained] = useState(false);
  const { isEligible, startYear, qualifiedAmount, limit, limitedBy } = estimate;
  const label = t('qcd.savings', { context: isEligible ? undefined : 'future', year: startYear });
  const savings = formatCurrency(estimate.savings);
  const amount = formatCurrency(qualifiedAmount);
  const rows = [
    { label: t('qcd.qualifiedAmount'), value: amount },
    { operator: 'times', label: t('qcd.rate'), value: formatPercent(marginalRatePct) },
  ];

  return (
    <Card>
      <Metric
        size="large"
        label={label}
        value={savings}
        suffix={t('common:period.year')}
        onPress={() => setIsExplained(true)}
      />
      <ProgressBar value={qualifiedAmount} max={limit} label={t('qcd.limitLabel')} />
      <AppText variant="caption" color="textSecondary" isNumeric>
        {t('qcd.limitUsage', { amount, limit: formatCurrency(limit) })}
      </AppText>
      {limitedBy && (
        <Notice
          tone="warning"
          title={t(`qcd.limitedBy.${limitedBy}.title`)}
          message={t(`qcd.limitedBy.${limitedBy}.message`, { amount })}
        />
      )}
      {isExplained && (
        <InfoSheet
          articleId="qcd"
          title={label}
          figure={savings}
          sentence={t('qcd.sheet.sentence')}
          groups={[{ rows, total: { label: t('qcd.savings'), value: savings } }]}
          tip={t('qcd.sheet.tip')}
          onClose={() => setIsExplained(false)}
        />
      )}
    </Card>
  );
}

/** Shows `estimate`, the result of `estimateQcd` for the form's `values` and the person `name`. */
export function QcdResult({ estimate, values, name }) {
  const { t } = useTranslation('tools');

  return (
    <>
      {values.iraBalance > 0 ? (
        <SavingsCard estimate={estimate} marginalRatePct={values.marginalRatePct} />
      ) : (
        <Notice
          tone="warning"
          title={t('qcd.noIra.title')}
          message={t('qcd.noIra.message', { name })}
        />
      )}
      {!estimate.isEligible && (
        <Notice
          icon="calendar-clock"
          title={t('qcd.tooYoung.title')}
          message={t('qcd.tooYoung.message', { name, date: formatLongDate(estimate.startDate) })}
        />
      )}
    </>
  );
}
