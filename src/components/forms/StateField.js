import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STATE_CODES } from '../../../functions/shared/limits';
import { isStateTaxEstimated } from '../../engine';
import { compareText } from '../../utils/compareText';
import { SelectField } from './SelectField';

const ESTIMATED_ICON = { name: 'check-circle', color: 'signalGreen' };
const NOT_ESTIMATED_ICON = { name: 'information-outline' };

/** The 50 states and DC, searchable by name or code. The hint says if state tax is estimated. */
export function StateField({ name }) {
  const { t } = useTranslation('forms');
  const stateCode = useWatch({ name });
  const options = STATE_CODES.map((code) => ({
    value: code,
    keyword: code,
    label: t(`states.${code}`),
  })).sort((first, second) => compareText(first.label, second.label));

  const isEstimated = isStateTaxEstimated(stateCode);
  const hintProps = stateCode && {
    hint: t(isEstimated ? 'state.estimated' : 'state.notEstimated', {
      state: t(`states.${stateCode}`),
    }),
    hintIcon: isEstimated ? ESTIMATED_ICON : NOT_ESTIMATED_ICON,
  };

  return (
    <SelectField
      name={name}
      label={t('state.label')}
      searchLabel={t('state.search')}
      options={options}
      {...hintProps}
    />
  );
}
