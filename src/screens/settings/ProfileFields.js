import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common';
import { NumberField } from '../../components/forms';
import {
  IdentityFields,
  RetirementFields,
  SalaryField,
  SocialSecurityFields,
} from '../../components/person';

/** `children` precede the first card that has a retirement or claim age. */
export function ProfileFields({ today, isPartner, children }) {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });

  return (
    <>
      <Card>
        <IdentityFields today={today} isPartner={isPartner} />
        <NumberField
          name="lifeExpectancy"
          label={t('lifeExpectancy')}
          hint={t('lifeExpectancyHint')}
        />
      </Card>
      {children}
      <Card title={t('groups.work')}>
        <RetirementFields today={today} isPartner={isPartner} />
        <SalaryField isPartner={isPartner} />
      </Card>
      <Card title={t('groups.socialSecurity')}>
        <SocialSecurityFields />
      </Card>
    </>
  );
}
