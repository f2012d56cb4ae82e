import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { CurrencyField, PercentField } from '../../components/forms';
import { estimateQcd, getQcdDefaults } from '../../engine';
import { selectActivePlan, selectToday } from '../../store';
import { createAmountSchema, createPercentSchema } from '../../utils/fieldSchemas';
import { formatPercent } from '../../utils/format';
import { CalculatorScreen } from './CalculatorScreen';
import { QcdResult } from './QcdResult';
import { usePersonChoice } from './usePersonChoice';

const INITIAL_GIFT_AMOUNT = 5000;
// Covers the top federal and state rates together.
const MARGINAL_RATE_RANGE = { min: 0, max: 60 };

const SCHEMA = z.object({
  giftAmount: createAmountSchema(),
  iraBalance: createAmountSchema({ emptyValue: 0 }),
  marginalRatePct: createPercentSchema(MARGINAL_RATE_RANGE),
});

export function QcdScreen() {
  const { t } = useTranslation('tools');
  const plan = useSelector(selectActivePlan);
  const today = useSelector(selectToday);
  const { person, personSwitch, formKey } = usePersonChoice();
  const defaults = useMemo(() => plan && person && getQcdDefaults(plan, person), [plan, person]);
  if (!defaults) return null;
  const { iraBalance, marginalRatePct, rateYear } = defaults;

  return (
    <CalculatorScreen
      key={formKey}
      title={t('qcd.title')}
      subtitle={t('qcd.subtitle')}
      headerContent={personSwitch}
      schema={SCHEMA}
      defaultValues={{ giftAmount: INITIAL_GIFT_AMOUNT, iraBalance, marginalRatePct }}
      fields={
        <>
          <CurrencyField name="giftAmount" label={t('qcd.gift')} />
          <CurrencyField
            name="iraBalance"
            label={t('qcd.iraBalance')}
            hint={t('qcd.iraBalanceHint')}
          />
          <PercentField
            name="marginalRatePct"
            label={t('qcd.rate')}
            hint={t('qcd.rateHint', { rate: formatPercent(marginalRatePct), year: rateYear })}
          />
        </>
      }
      renderResult={(values) => (
        <QcdResult
          name={person.displayLabel}
          values={values}
          estimate={estimateQcd(plan, { ...values, birthDate: person.birthDate, today })}
        />
      )}
    />
  );
}
