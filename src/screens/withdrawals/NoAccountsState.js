import { useTranslation } from 'react-i18next';

import { AddAccountPrompt } from '../shared/AddAccountPrompt';

export function NoAccountsState() {
  const { t } = useTranslation('withdrawals');

  return (
    <AddAccountPrompt
      icon="cash-multiple"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
    />
  );
}
