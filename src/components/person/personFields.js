// Fields for the values of utils/personForm.js. `prefix`, such as `partner.`, nests those values,
// `isPartner` words the labels for the partner, and `today` is a `YYYY-MM-DD` string.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getBirthDateLimits, getCurrentAge, getDefaultRetireAge } from '../../utils/personForm';
import { CurrencyField, DateField, NumberField, SwitchField, TextField } from '../forms';

function usePersonText(isPartner) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'person' });
  return (key, values) => t(key, { context: isPartner ? 'partner' : undefined, ...values });
}

export function useCurrentAge(today, prefix = '') {
  return getCurrentAge(useWatch({ name: `${prefix}birthDate` }), today);
}

/** Name and birth date. */
export function IdentityFields({ today, prefix = '', isPartner = false }) {
  const getText = usePersonText(isPartner);
  const age = useCurrentAge(today, prefix);

  return (
    <>
      <TextField
        name={`${prefix}displayLabel`}
        label={getText('name')}
        autoCapitalize="words"
        autoComplete={isPartner ? 'off' : 'given-name'}
        autoCorrect={false}
      />
      <DateField
        name={`${prefix}birthDate`}
        label={getText('birthDate')}
        hint={age === null ? getText('birthDateHint') : getText('ageHint', { age })}
        {...getBirthDateLimits(today)}
      />
    </>
  );
}

/** The retired switch and the matching age. `children` replaces the typed retirement age. */
export function RetirementFields({ today, prefix = '', isPartner = false, children }) {
  const getText = usePersonText(isPartner);
  const age = useCurrentAge(today, prefix);
  const isRetired = useWatch({ name: `${prefix}isRetired` });

  const retireAgeField = children ?? (
    <NumberField
      name={`${prefix}retireAge`}
      label={getText('retireAge')}
      hint={getText('retireAgeHint')}
      placeholder={String(getDefaultRetireAge(age))}
    />
  );

  return (
    <>
      {!isRetired && retireAgeField}
      {isRetired && (
        <NumberField
          name={`${prefix}retiredAtAge`}
          label={getText('retiredAtAge')}
          hint={getText('retiredAtAgeHint')}
        />
      )}
      <SwitchField name={`${prefix}isRetired`} label={getText('isRetired')} />
    </>
  );
}

/** Renders nothing for a retired person. */
export function SalaryField({ prefix = '', isPartner = false }) {
  const getText = usePersonText(isPartner);
  if (useWatch({ name: `${prefix}isRetired` })) return null;

  return (
    <CurrencyField
      name={`${prefix}salary`}
      label={getText('salary')}
      hint={getText('salaryHint')}
      placeholder="$0"
    />
  );
}
