import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatCurrency } from '../../utils/format';
import { convertToMonthly, isBenefitUnconfirmed } from '../../utils/socialSecurityForm';
import { Button, Notice } from '../common';
import { CurrencyField, NumberField, SwitchField } from '../forms';

const useSocialSecurityText = () => useTranslation('onboarding', { keyPrefix: 'socialSecurity' }).t;

/** A monthly amount, with a question below it while the amount may be a yearly one. */
function BenefitField({ name, ...fieldProps }) {
  const t = useSocialSecurityText();
  const { setValue, trigger } = useFormContext();
  const [benefit, confirmedBenefit] = useWatch({ name: [name, 'ssConfirmedBenefit'] });
  const monthlyBenefit = convertToMonthly(benefit);

  function answerQuestion(fieldName, value) {
    setValue(fieldName, value, { shouldDirty: true });
    trigger(name);
  }

  return (
    <>
      <CurrencyField name={name} {...fieldProps} />
      {isBenefitUnconfirmed(benefit, confirmedBenefit) && (
        <>
          <Notice
            tone="warning"
            title={t('yearly.title', { amount: formatCurrency(benefit) })}
            message={t('yearly.message')}
          />
          <Button
            variant="tonal"
            label={t('yearly.useMonthly', { amount: formatCurrency(monthlyBenefit) })}
            onPress={() => answerQuestion(name, monthlyBenefit)}
          />
          <Button
            variant="text"
            label={t('yearly.keep')}
            onPress={() => answerQuestion('ssConfirmedBenefit', benefit)}
          />
        </>
      )}
    </>
  );
}

/** Fields for the values of utils/socialSecurityForm.js. */
export function SocialSecurityFields() {
  const t = useSocialSecurityText();
  const hasClaimed = useWatch({ name: 'hasClaimedSocialSecurity' });
  const [benefitName, benefitKey, ageName, ageKey] = hasClaimed
    ? ['ssCurrentBenefit', 'currentBenefit', 'ssClaimedAtAge', 'claimedAtAge']
    : ['ssPiaMonthly', 'pia', 'ssClaimAge', 'claimAge'];

  return (
    <>
      <SwitchField
        name="hasClaimedSocialSecurity"
        label={t('hasClaimed')}
        hint={t('hasClaimedHint')}
      />
      <BenefitField
        key={benefitName}
        name={benefitName}
        label={t(benefitKey)}
        hint={t(`${benefitKey}Hint`)}
      />
      <NumberField key={ageName} name={ageName} label={t(ageKey)} hint={t(`${ageKey}Hint`)} />
    </>
  );
}
