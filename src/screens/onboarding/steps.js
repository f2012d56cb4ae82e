import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '../../components/common';
import { CurrencyField, StateField, SwitchField } from '../../components/forms';
import {
  createDisclaimerSchema,
  Disclaimer,
  IdentityFields,
  RetirementAgeCard,
  RetirementFields,
  SalaryField,
} from '../../components/person';
import { SignOutRow } from '../auth/SignOutRow';
import { RowCard } from '../shared/RowCard';
import { DeleteUserRow } from '../userData/DeleteUserRow';
import { createAboutYouSchema, createHouseholdSchema } from './onboardingForm';

const PARTNER_PROPS = { prefix: 'partner.', isPartner: true };

function DisclaimerStep() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();

  return (
    <>
      <Disclaimer />
      <RowCard>
        <ListRow
          icon="email-heart-outline"
          title={t('invitation.title')}
          subtitle={t('invitation.subtitle')}
          onPress={() => navigation.navigate('Join')}
        />
        <SignOutRow />
        <DeleteUserRow />
      </RowCard>
    </>
  );
}

function AboutYouStep({ today }) {
  return (
    <>
      <Card>
        <IdentityFields today={today} />
        <StateField name="stateCode" />
      </Card>
      <RetirementAgeCard today={today} />
    </>
  );
}

function HouseholdStep({ today }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'household' });
  const hasPartner = useWatch({ name: 'hasPartner' });

  return (
    <>
      <Card>
        <SalaryField />
        <CurrencyField name="annualSpending" label={t('spending')} hint={t('spendingHint')} />
      </Card>
      <Card>
        <SwitchField name="hasPartner" label={t('hasPartner')} hint={t('hasPartnerHint')} />
        {hasPartner && (
          <>
            <IdentityFields today={today} {...PARTNER_PROPS} />
            <RetirementFields today={today} {...PARTNER_PROPS} />
            <SalaryField {...PARTNER_PROPS} />
          </>
        )}
      </Card>
    </>
  );
}

/** `name` is the step's key in onboarding.json; `createSchema` takes `(values, today)`. */
export const ONBOARDING_STEPS = [
  { name: 'disclaimer', Fields: DisclaimerStep, createSchema: createDisclaimerSchema },
  { name: 'aboutYou', Fields: AboutYouStep, createSchema: createAboutYouSchema },
  { name: 'household', Fields: HouseholdStep, createSchema: createHouseholdSchema },
];
