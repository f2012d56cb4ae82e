import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common';
import { DeleteUserSheet } from './DeleteUserSheet';

export function DeleteUserRow() {
  const { t } = useTranslation('userData');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('delete.row')}
        subtitle={t('delete.rowHint')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteUserSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
