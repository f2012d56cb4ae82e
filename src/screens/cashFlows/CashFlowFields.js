import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CASH_FLOW_TYPES } from '../../../functions/shared/limits';
import { Card, SegmentedControl } from '../../components/common';
import {
  CurrencyField,
  FieldRow,
  NumberField,
  PercentField,
  SelectField,
  SwitchField,
  TextField,
  useField,
} from '../../components/forms';
import { useHolderField, useHolders } from '../../hooks/useHolders';
import { selectStartYear } from '../../store';
import { describeAgesInYear, DURATIONS } from '../../utils/cashFlowPeriod';
import { CASH_FLOW_TYPE_ICONS, hasSurvivorShare } from '../../utils/cashFlowTypes';
import { createYearSchema } from '../../utils/fieldSchemas';
import { VALUE_TYPES } from '../../utils/valueTypes';
import { getAmountHint } from './cashFlowForm';

/** A year, with everyone's age in it as the hint. `value` is the field's form value. */
function YearField({ value, ...fieldProps }) {
  const { people, currentPerson } = useHolders();
  const currentYear = useSelector(selectStartYear);
  const year = createYearSchema().safeParse(value).data;

  return (
    <NumberField
      valueType={VALUE_TYPES.year}
      hint={year && describeAgesInYear(year, { people, currentPerson, currentYear })}
      {...fieldProps}
    />
  );
}

function SurvivorShareField({ holderId, people }) {
  const { t } = useTranslation('cashFlows');
  const holderName = people.find(({ id }) => id === holderId).displayLabel;
  const survivorName = people.find(({ id }) => id !== holderId).displayLabel;

  return (
    <PercentField
      name="survivorPct"
      label={t('fields.survivorPct')}
      hint={t('fields.survivorPctHint', { holderName, survivorName })}
    />
  );
}

/** What the cash flow is. `values` are the current form values. */
export function BasicsCard({ values }) {
  const { t } = useTranslation('cashFlows');
  const holderField = useHolderField({ isJointAllowed: values.type !== 'pension' });
  const typeOptions = CASH_FLOW_TYPES.map((value) => ({
    value,
    label: t(`type.${value}`),
    description: t(`typeHint.${value}`),
    icon: CASH_FLOW_TYPE_ICONS[value],
  }));

  return (
    <Card>
      <TextField name="name" label={t('fields.name')} autoComplete="off" />
      <FieldRow>
        <SelectField name="type" label={t('fields.type')} options={typeOptions} />
        {holderField && <SelectField {...holderField} />}
      </FieldRow>
      <CurrencyField
        name="annualAmount"
        label={t(values.duration === 'once' ? 'fields.onceAmount' : 'fields.annualAmount')}
        hint={getAmountHint(values) || undefined}
      />
      <SwitchField
        name="isInflationAdjusted"
        label={t('fields.isInflationAdjusted')}
        hint={t(values.isInflationAdjusted ? 'fields.inflationOnHint' : 'fields.inflationOffHint')}
      />
    </Card>
  );
}

/** When the cash flow applies. `values` are the current form values. */
export function PeriodCard({ values }) {
  const { t } = useTranslation('cashFlows');
  const { people } = useHolders();
  const { value: duration, onChange } = useField('duration');

  return (
    <Card title={t('fields.when')}>
      <SegmentedControl
        variant="field"
        label={t('duration.label')}
        options={DURATIONS.map((value) => ({ value, label: t(`duration.${value}`) }))}
        value={duration}
        onChange={onChange}
      />
      <FieldRow>
        <YearField
          name="startYear"
          label={t(duration === 'once' ? 'fields.year' : 'fields.startYear')}
          value={values.startYear}
        />
        {duration === 'range' && (
          <YearField name="endYear" label={t('fields.endYear')} value={values.endYear} />
        )}
      </FieldRow>
      {hasSurvivorShare(values, people) && (
        <SurvivorShareField holderId={values.holderId} people={people} />
      )}
    </Card>
  );
}
