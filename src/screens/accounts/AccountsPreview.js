import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Card, HeaderPill, ListRow, Notice, Screen } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { setPartnerPreview } from '../../store';
import { PartnerView } from '../shared/PartnerView';
import { AccountCard } from './AccountCard';

/** The Accounts tab while the partner preview is on. `person` is the user. */
export function AccountsPreview({ person }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { names, isSharing } = useViewer();

  return (
    <Screen
      title={t('preview.title')}
      headerRight={
        <HeaderPill
          icon="close"
          label={t('preview.exit')}
          onPress={() => dispatch(setPartnerPreview(false))}
        />
      }
    >
      <AccountCard person={person} title={t('list.partner', { name: person.displayLabel })}>
        <PartnerView />
      </AccountCard>
      <Notice
        icon="eye-outline"
        title={t(isSharing ? 'preview.notice' : 'preview.noticeNotJoined', names)}
        message={t('preview.noticeMessage', names)}
      />
      <Card padding="rows">
        <ListRow
          icon="chart-line"
          title={t('preview.curve')}
          subtitle={t('preview.curveHint')}
          onPress={() => navigation.navigate('Plan', { screen: 'Dashboard', pop: true })}
        />
      </Card>
    </Screen>
  );
}
