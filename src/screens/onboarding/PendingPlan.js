import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Card, EmptyState, Screen } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { discardEntry, retryQueue, selectCallState } from '../../store';
import { SignOutRow } from '../auth/SignOutRow';

const ICON_PROPS_BY_STATUS = {
  slow: { icon: 'timer-sand' },
  queued: { icon: 'cloud-off-outline' },
  faulted: { icon: 'alert-circle-outline', tone: 'red' },
};

/** The state of the queued `createHousehold` call `callId`. */
export function PendingPlan({ callId }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const spinnerColor = useColor('primary');
  const { status } = useSelector((state) => selectCallState(state, callId));
  const iconProps = ICON_PROPS_BY_STATUS[status];

  if (!iconProps) {
    return (
      <Screen title={t('pending.title')}>
        <EmptyState
          illustration={<ActivityIndicator size="large" color={spinnerColor} />}
          title={t('pending.sending.title')}
          message={t('pending.sending.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('pending.title')}>
      <EmptyState
        {...iconProps}
        title={t(`pending.${status}.title`)}
        message={t(`pending.${status}.message`)}
        action={{ label: t('common:actions.retry'), onPress: () => dispatch(retryQueue()) }}
      >
        <Button
          variant="text"
          label={t('pending.edit')}
          onPress={() => dispatch(discardEntry(callId))}
        />
      </EmptyState>
      <Card padding="rows">
        <SignOutRow />
      </Card>
    </Screen>
  );
}
