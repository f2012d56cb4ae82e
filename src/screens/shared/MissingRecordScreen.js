import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/common';

/**
 * Replaces a screen whose record no longer exists, with the `missing.*` text of `namespace`. The
 * message is omitted during the closing transition that follows the user's own delete.
 */
export function MissingRecordScreen({ namespace, onClose }) {
  const { t } = useTranslation(namespace);
  const isFocused = useIsFocused();

  return (
    <Screen title={t('detail.title')} onBack={onClose}>
      {isFocused && (
        <EmptyState
          icon="file-remove-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('common:actions.done'), onPress: onClose }}
        />
      )}
    </Screen>
  );
}
