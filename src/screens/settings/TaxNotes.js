import { useTranslation } from 'react-i18next';

import { Hint } from '../../components/common';
import { getTaxYears } from '../../engine';

export function TaxNotes({ stateCode, isCouple }) {
  const { t } = useTranslation('settings', { keyPrefix: 'assumptions' });
  const taxYears = getTaxYears(stateCode);

  return (
    <>
      {isCouple && (
        <Hint icon="account-multiple-outline" isCompact>
          {t('jointFiling')}
        </Hint>
      )}
      <Hint icon="calendar-check-outline" isCompact>
        {t(taxYears.state ? 'taxYearWithState' : 'taxYear', taxYears)}
      </Hint>
    </>
  );
}
