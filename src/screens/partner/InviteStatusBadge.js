import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common';

const BADGE_PROPS = {
  pending: { tone: 'yellow', icon: 'clock-outline' },
  accepted: { tone: 'green', icon: 'check-circle' },
  revoked: { tone: 'red', icon: 'cancel' },
  expired: { tone: 'neutral', icon: 'timer-sand-complete' },
  ended: { tone: 'neutral', icon: 'link-variant-off' },
};

export function InviteStatusBadge({ status }) {
  const { t } = useTranslation('partner');
  return <StatusBadge label={t(`status.${status}`)} {...BADGE_PROPS[status]} />;
}
