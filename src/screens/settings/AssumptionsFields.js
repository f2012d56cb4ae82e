import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FILING_STATUSES } from '../../../functions/shared/limits';
import { Card } from '../../components/common';
import {
  CurrencyField,
  NumberField,
  PercentField,
  SelectField,
  StateField,
  SwitchField,
} from '../../components/forms';
import { TaxNotes } from './TaxNotes';

export function AssumptionsFields({ isCouple }) {
  const { t } = useTranslation('settings', { keyPrefix: 'assumptions' });
  const stateCode = useWatch({ name: 'stateCode' });
  const context = isCouple ? 'couple' : undefined;
  const getFieldProps = (name) => ({ name, label: t(name), hint: t(`${name}Hint`, { context }) });

  return (
    <>
      <Card title={t('groups.growth')}>
        <PercentField {...getFieldProps('inflationPct')} />
        <PercentField {...getFieldProps('defaultReturnPct')} isSigned />
      </Card>
      <Card title={t('groups.lifespan')}>
        <NumberField {...getFieldProps('planEndAge')} />
        {isCouple && <PercentField {...getFieldProps('survivorSpendingPct')} />}
      </Card>
      <Card title={t('groups.tax')}>
        <StateField name="stateCode" />
        {!isCouple && (
          <SelectField
            {...getFieldProps('filingStatus')}
            options={FILING_STATUSES.map((value) => ({
              value,
              label: t(`filingStatuses.${value}`),
            }))}
          />
        )}
        <TaxNotes stateCode={stateCode} isCouple={isCouple} />
      </Card>
      <Card title={t('groups.health')}>
        <CurrencyField
          {...getFieldProps('benchmarkPremiumMonthly')}
          placeholder={t('nationalAverage')}
        />
        {isCouple && <SwitchField {...getFieldProps('hasPartnerHealthCoverage')} />}
      </Card>
    </>
  );
}
