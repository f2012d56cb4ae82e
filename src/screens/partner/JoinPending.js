import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Card, Screen } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { spacing } from '../../constants/theme';
import { CallStatus, isCallDelayed } from './CallStatus';
import { SharingTerms } from './TopicCard';

/** The progress of the `acceptInvite` call `call`. */
export function JoinPending({ call, onClose }) {
  const { t } = useTranslation('partner');
  const spinnerColor = useColor('primary');

  return (
    <Screen title={t('join.pending.title')} onClose={onClose}>
      {isCallDelayed(call) ? (
        <Card>
          <CallStatus call={call} action="acceptInvite" />
        </Card>
      ) : (
        <Card style={styles.sending}>
          <ActivityIndicator size="large" color={spinnerColor} />
          <AppText role="status" variant="titleSmall" align="center">
            {t('join.pending.sending')}
          </AppText>
        </Card>
      )}
      <SharingTerms title={t('terms.joinTitle')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sending: { paddingVertical: spacing.xxxl } });
