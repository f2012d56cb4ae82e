import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPES, JOINT_ACCOUNT_TYPES } from '../../../functions/shared/limits';
import { Card } from '../../components/common';
import {
  CurrencyField,
  FieldRow,
  PercentField,
  SelectField,
  TextField,
} from '../../components/forms';
import { ACCOUNT_TYPE_ICONS } from '../../constants/icons';
import { useHolderField } from '../../hooks/useHolders';

/** The fields that apply to the account `type`. */
export function AccountFields({ type }) {
  const { t } = useTranslation('accounts');
  const holderField = useHolderField({ isJointAllowed: JOINT_ACCOUNT_TYPES.includes(type) });
  const getFieldProps = (name) => ({ name, label: t(`fields.${name}`) });
  const getHintedFieldProps = (name) => ({
    ...getFieldProps(name),
    hint: t(`fields.${name}Hint`),
  });
  const typeOptions = ACCOUNT_TYPES.map((value) => ({
    value,
    label: t(`common:accountType.${value}`),
    description: t(`typeHint.${value}`),
    icon: ACCOUNT_TYPE_ICONS[value],
  }));

  return (
    <Card>
      <TextField {...getFieldProps('name')} autoCapitalize="sentences" autoComplete="off" />
      <SelectField {...getFieldProps('type')} options={typeOptions} />
      <FieldRow>
        <CurrencyField {...getFieldProps('balance')} />
        {holderField && <SelectField {...holderField} />}
      </FieldRow>
      <FieldRow>
        <CurrencyField {...getHintedFieldProps('annualContribution')} />
        <PercentField {...getHintedFieldProps('returnPct')} isSigned />
      </FieldRow>
      {type === 'k401' && <PercentField {...getHintedFieldProps('matchPct')} />}
      {type === 'taxable' && <CurrencyField {...getHintedFieldProps('costBasis')} />}
      {type === 'rothIra' && <CurrencyField {...getHintedFieldProps('contributionBasis')} />}
    </Card>
  );
}
