import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, Card, ListRow, useSnackbar } from '../../components/common';
import { createInvite, selectCurrentInvite, selectPartnerPerson } from '../../store';
import { formatDate } from '../../utils/format';
import { CallStatus, isCallDelayed } from './CallStatus';
import { InviteCode } from './InviteCode';
import { InviteStatusBadge } from './InviteStatusBadge';
import { ReviewNotice } from './ReviewNotice';
import { RevokeButton } from './RevokeButton';
import { SharedAccountsCard } from './SharedAccountsCard';
import { SharingTerms } from './TopicCard';
import { useQueuedCall } from './useQueuedCall';

function getDisplayStatus(invite) {
  if (!invite) return 'none';
  return invite.status === 'revoked' && invite.acceptedBy ? 'ended' : invite.status;
}

function NewInvite({ status, previousInvite }) {
  const { t } = useTranslation('partner', { keyPrefix: 'invite' });
  const dispatch = useDispatch();
  const call = useQueuedCall('createInvite');
  const date = previousInvite && formatDate(previousInvite.expiresAt);

  return (
    <>
      <AppText color="textSecondary">{t(status, { date })}</AppText>
      <CallStatus call={call} action="createInvite" />
      {!isCallDelayed(call) && (
        <Button
          icon="email-heart-outline"
          label={t(previousInvite ? 'createAnother' : 'create')}
          isBusy={call.isUnsent}
          onPress={() => dispatch(createInvite())}
        />
      )}
    </>
  );
}

/** The Partner screen's body while the household has one member. */
export function InviteSections() {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const invite = useSelector(selectCurrentInvite);
  const name = useSelector(selectPartnerPerson)?.displayLabel;
  const revokeCall = useQueuedCall('revokeInvite');
  const status = getDisplayStatus(invite);
  const nameOptions = { name, context: name && 'named' };
  const hasRevoked = revokeCall.status === 'done' && status === 'revoked';

  // The status badge can be scrolled out of view from the revoke button.
  useEffect(() => {
    if (hasRevoked) showSnackbar(t('revoke.done'));
  }, [hasRevoked, showSnackbar, t]);

  return (
    <>
      <Card
        title={t('invite.title', nameOptions)}
        headerRight={invite && <InviteStatusBadge status={status} />}
      >
        {status === 'pending' ? (
          <InviteCode invite={invite} />
        ) : (
          <NewInvite status={status} previousInvite={invite} />
        )}
      </Card>
      <ReviewNotice />
      <SharingTerms title={t('terms.title', nameOptions)} placeholderName={name} />
      <SharedAccountsCard title={t('accounts.title', nameOptions)} />
      <Card padding="rows">
        <ListRow
          icon="form-textbox"
          title={t('enterCode.title')}
          subtitle={t('enterCode.subtitle')}
          onPress={() => navigation.navigate('Join')}
        />
      </Card>
      {status === 'pending' && (
        <RevokeButton inviteId={invite.id} call={revokeCall} keyPrefix="revoke">
          <AppText color="textSecondary">{t('revoke.message')}</AppText>
        </RevokeButton>
      )}
    </>
  );
}
