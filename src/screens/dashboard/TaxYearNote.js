import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common';
import { describeTaxRules } from '../../utils/describeTaxRules';

export function TaxYearNote({ stateCode }) {
  const { t } = useTranslation('dashboard');

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {describeTaxRules(stateCode)}
      {'\n'}
      {t('taxYear.disclaimer')}
    </AppText>
  );
}
