import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { ListRow, Screen, SectionHeader } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';
import { RowCard } from '../shared/RowCard';
import { DeleteUserRow } from './DeleteUserRow';
import { createUserDataFile } from './files/userDataFile';
import { useShareAction } from './useShareAction';

const STORAGE_ICONS = {
  phone: 'cellphone',
  cloud: 'cloud-lock-outline',
  partner: 'account-heart-outline',
  nobody: 'eye-off-outline',
};

export function UserDataScreen({ navigation }) {
  const { t } = useTranslation('userData');
  const store = useStore();
  const article = useArticleLink('dataStorage');
  const jsonAction = useShareAction((share) =>
    share.shareFile(createUserDataFile(store.getState())),
  );

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <RowCard title={t('storage.title')} onInfoPress={article.onPress}>
        {Object.entries(STORAGE_ICONS).map(([key, icon]) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`storage.${key}.title`)}
            subtitle={t(`storage.${key}.body`)}
          />
        ))}
      </RowCard>
      <SectionHeader title={t('copies.title')} />
      <RowCard>
        <ListRow
          icon="file-document-outline"
          title={t('copies.summary')}
          subtitle={t('copies.summaryHint')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('copies.json')}
          subtitle={t('copies.jsonHint')}
          hasChevron={false}
          isDisabled={jsonAction.isBusy}
          onPress={jsonAction.onPress}
        />
      </RowCard>
      <RowCard>
        <DeleteUserRow />
      </RowCard>
    </Screen>
  );
}
