import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { EmptyState, Screen } from '../../components/common';
import { CurrencyField } from '../../components/forms';
import { canRetireBeforeMedicare, estimateHealthGap, getHealthGapDefaults } from '../../engine';
import { selectActivePlan, selectActiveProjection } from '../../store';
import { createAmountSchema } from '../../utils/fieldSchemas';
import { formatCurrency } from '../../utils/format';
import { CalculatorScreen } from './CalculatorScreen';
import { HealthGapResult } from './HealthGapResult';
import { HealthGapYears } from './HealthGapYears';

const SCHEMA = z.object({
  magi: createAmountSchema(),
  premiumMonthly: createAmountSchema({ emptyValue: null }),
});

export function HealthGapScreen({ navigation }) {
  const { t } = useTranslation('tools');
  const plan = useSelector(selectActivePlan);
  const projection = useSelector(selectActiveProjection);
  if (!plan) return null;
  const { magiYear, ...defaults } = getHealthGapDefaults(plan, projection);
  const heading = { title: t('healthGap.title'), subtitle: t('healthGap.subtitle') };

  if (estimateHealthGap(plan, defaults).years.length === 0) {
    return (
      <Screen {...heading} onBack={navigation.goBack}>
        <EmptyState
          icon="heart-pulse"
          title={t('healthGap.noGap.title')}
          message={t('healthGap.noGap.message', { scenarioName: plan.scenario.name })}
          action={
            canRetireBeforeMedicare(plan) && {
              label: t('healthGap.noGap.action'),
              variant: 'tonal',
              onPress: () => navigation.navigate('Plan', { screen: 'Dashboard', pop: true }),
            }
          }
        />
      </Screen>
    );
  }

  function renderResult(values) {
    const estimate = estimateHealthGap(plan, values);
    return (
      <>
        <HealthGapResult estimate={estimate} magi={values.magi} personCount={plan.people.length} />
        <HealthGapYears years={estimate.years} people={plan.people} />
      </>
    );
  }

  return (
    <CalculatorScreen
      // The prefilled income can include a partner's, so it is discarded when the people change.
      key={plan.people.map(({ id }) => id).join()}
      {...heading}
      schema={SCHEMA}
      defaultValues={defaults}
      fields={
        <>
          <CurrencyField
            name="magi"
            label={t('healthGap.income')}
            hint={t('healthGap.incomeHint', {
              amount: formatCurrency(defaults.magi),
              year: magiYear,
            })}
          />
          <CurrencyField
            name="premiumMonthly"
            label={t('healthGap.premium')}
            placeholder={t('healthGap.premiumPlaceholder')}
            hint={t('healthGap.premiumHint')}
          />
        </>
      }
      renderResult={renderResult}
    />
  );
}
