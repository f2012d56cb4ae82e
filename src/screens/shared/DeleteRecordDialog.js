import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/common';

/** Confirms deleting the account or cash flow `name`. Other props go to `ConfirmDialog`. */
export function DeleteRecordDialog({ name, ...dialogProps }) {
  const { t } = useTranslation('accounts');

  return (
    <ConfirmDialog
      title={t('confirm.deleteTitle', { name })}
      message={t('confirm.deleteMessage')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      {...dialogProps}
    />
  );
}
