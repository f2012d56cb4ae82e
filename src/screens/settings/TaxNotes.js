import { useTranslation } from 'react-i18next';

import { Hint } from '../../components/common';
import { describeTaxTables } from '../../utils/describeTaxRules';

export function TaxNotes({ stateCode, isCouple }) {
  const { t } = useTranslation('settings', { keyPrefix: 'assumptions' });

  return (
    <>
      {isCouple && (
        <Hint icon="account-multiple-outline" isCompact>
          {t('jointFiling')}
        </Hint>
      )}
      <Hint icon="calendar-check-outline" isCompact>
        {describeTaxTables(stateCode)}
      </Hint>
    </>
  );
}
