import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, ListRow } from '../../components/common';
import { selectUser } from '../../store';
import { SignOutDialog } from './SignOutDialog';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const user = useSelector(selectUser);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      >
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {user?.email}
        </AppText>
      </ListRow>
      <SignOutDialog isVisible={isConfirming} onCancel={() => setIsConfirming(false)} />
    </>
  );
}
