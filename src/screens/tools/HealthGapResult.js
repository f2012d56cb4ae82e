import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Metric, Notice, ProgressBar } from '../../components/common';
import { formatCurrency, formatPercent } from '../../utils/format';
import { formatGroup } from '../../utils/formatGroup';
import { InfoSheet } from '../shared/InfoSheet';

const STATUS_TONES = {
  eligible: 'success',
  aboveMaximumIncome: 'warning',
  medicaid: 'info',
  belowMinimumIncome: 'warning',
};

function CostSheet({ estimate, onClose }) {
  const { t } = useTranslation('tools');
  const lines = [
    { label: t('healthGap.premiums'), amount: estimate.totalPremium, isRequired: true },
    { label: t('healthGap.subsidy'), amount: -estimate.totalSubsidy },
  ];
  const total = { label: t('healthGap.total'), amount: estimate.totalNetCost };

  return (
    <InfoSheet
      articleId="health"
      title={total.label}
      figure={formatCurrency(total.amount)}
      sentence={t('healthGap.sheet.sentence', {
        povertyLinePct: formatPercent(estimate.povertyLinePct),
        povertyLine: formatCurrency(estimate.povertyLine),
      })}
      groups={[formatGroup({ lines, total }, t)]}
      tip={t('healthGap.sheet.tip')}
      onClose={onClose}
    />
  );
}

function CostSummary({ estimate, personCount }) {
  const { t } = useTranslation('tools');
  const [isExplained, setIsExplained] = useState(false);

  if (estimate.totalNetCost === null) {
    return <Metric label={t('healthGap.total')} value={t('common:notEstimated')} />;
  }
  return (
    <>
      <Metric
        size="large"
        label={t('healthGap.total')}
        value={formatCurrency(estimate.totalNetCost)}
        onPress={() => setIsExplained(true)}
      />
      <AppText color="textSecondary">
        {t('healthGap.average', {
          count: personCount,
          amount: formatCurrency(estimate.annualCostPerPerson),
        })}
      </AppText>
      {isExplained && <CostSheet estimate={estimate} onClose={() => setIsExplained(false)} />}
    </>
  );
}

/** The total, the subsidy status and the distance to the cliff of an `estimateHealthGap` result. */
export function HealthGapResult({ estimate, magi, personCount }) {
  const { t } = useTranslation('tools');
  const { status, subsidyCliff, distanceToCliff } = estimate;
  const isAboveCliff = status === 'aboveMaximumIncome';
  const values = {
    income: formatCurrency(magi),
    cliff: formatCurrency(subsidyCliff),
    floor: formatCurrency(Math.ceil(estimate.subsidyFloor)),
    distanceToFloor: formatCurrency(Math.ceil(estimate.distanceToFloor)),
    subsidyAtCliff: formatCurrency(estimate.totalSubsidyAtCliff),
    applicablePct: formatPercent(estimate.applicablePct ?? 0),
  };

  return (
    <>
      <Card>
        <CostSummary estimate={estimate} personCount={personCount} />
        <Notice
          tone={STATUS_TONES[status]}
          title={t(`healthGap.status.${status}.title`)}
          message={t(`healthGap.status.${status}.message`, values)}
        />
      </Card>
      <Card>
        <Metric
          label={t('healthGap.cliff.title')}
          value={formatCurrency(Math.abs(distanceToCliff))}
          suffix={t(isAboveCliff ? 'healthGap.cliff.above' : 'healthGap.cliff.below')}
        />
        <ProgressBar
          value={magi}
          max={subsidyCliff}
          label={t('healthGap.cliff.progressLabel')}
          color={isAboveCliff ? 'chartWarning' : 'primary'}
        />
        <AppText variant="caption" color="textSecondary" isNumeric>
          {t('healthGap.cliff.usage', values)}
        </AppText>
      </Card>
    </>
  );
}
