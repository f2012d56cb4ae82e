import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, AvatarPair, Card, Hint } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectPeople, selectSyncStatus } from '../../store';
import { formatDate } from '../../utils/format';

function SyncStatus() {
  const { t } = useTranslation('settings', { keyPrefix: 'more.sync' });
  const { isOffline, pendingCount, lastSyncedAt } = useSelector(selectSyncStatus);

  if (isOffline) {
    const text = lastSyncedAt
      ? t('offline', { date: formatDate(lastSyncedAt) })
      : t('offlineNeverSynced');
    return <Hint icon="cloud-off-outline">{text}</Hint>;
  }
  if (pendingCount > 0) return <Hint icon="sync">{t('syncing')}</Hint>;
  return (
    <Hint icon="cloud-check-outline" iconColor="signalGreen">
      {t('synced')}
    </Hint>
  );
}

export function HouseholdCard() {
  const { t } = useTranslation('settings');
  const people = useSelector(selectPeople);
  const [first, second] = people.map(({ displayLabel }) => displayLabel);

  return (
    <Card style={styles.card}>
      <AvatarPair people={people} size={48} ringColor="surface" />
      <View accessible style={styles.text}>
        <AppText variant="titleMedium" numberOfLines={2}>
          {second ? t('more.couple', { first, second }) : first}
        </AppText>
        <SyncStatus />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
