import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common';

export function NoAccountsState() {
  const { t } = useTranslation('withdrawals');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="cash-multiple"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'plus',
        onPress: () => navigation.navigate('AccountEditor'),
      }}
    />
  );
}
