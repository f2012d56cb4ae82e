import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { RANGES } from '../../../functions/shared/limits';
import { CurrencyField, FieldRow, NumberField, PercentField } from '../../components/forms';
import { estimateSepp, getSeppDefaults } from '../../engine';
import { selectActivePlan, selectToday } from '../../store';
import {
  createAmountSchema,
  createIntegerSchema,
  createPercentSchema,
} from '../../utils/fieldSchemas';
import { CalculatorScreen } from './CalculatorScreen';
import { SeppResult } from './SeppResult';
import { usePersonChoice } from './usePersonChoice';

const SCHEMA = z.object({
  balance: createAmountSchema(),
  age: createIntegerSchema(RANGES.retireAge),
  interestRatePct: createPercentSchema({ min: 0, max: RANGES.returnPct.max }),
});

export function SeppScreen() {
  const { t } = useTranslation('tools');
  const plan = useSelector(selectActivePlan);
  const today = useSelector(selectToday);
  const { person, personSwitch, formKey } = usePersonChoice();
  if (!plan || !person) return null;
  const defaults = getSeppDefaults(plan, person);

  return (
    <CalculatorScreen
      key={formKey}
      title={t('sepp.title')}
      subtitle={t('sepp.subtitle')}
      headerContent={personSwitch}
      schema={SCHEMA}
      defaultValues={{ ...defaults, balance: defaults.balance || null }}
      fields={
        <>
          <CurrencyField name="balance" label={t('sepp.balance')} />
          <FieldRow>
            <NumberField name="age" label={t('sepp.age')} />
            <PercentField name="interestRatePct" label={t('sepp.rate')} />
          </FieldRow>
        </>
      }
      renderResult={(values) => (
        <SeppResult
          values={values}
          estimate={estimateSepp({ ...values, birthDate: person.birthDate, today })}
        />
      )}
    />
  );
}
