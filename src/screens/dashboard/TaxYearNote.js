import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common';
import { getTaxYears } from '../../engine';

function getMessageKey({ federal, state }) {
  if (state === null) return 'taxYear.federal';
  return state === federal ? 'taxYear.same' : 'taxYear.different';
}

export function TaxYearNote({ stateCode }) {
  const { t } = useTranslation('dashboard');
  const taxYears = getTaxYears(stateCode);

  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t(getMessageKey(taxYears), { ...taxYears, stateName: t(`forms:states.${stateCode}`) })}
      {'\n'}
      {t('taxYear.disclaimer')}
    </AppText>
  );
}
