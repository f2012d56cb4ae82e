import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  acceptInvite,
  clearPendingInviteCode,
  selectAppStatus,
  selectCurrentInvite,
  selectIsSharing,
  selectPartnerPerson,
  selectUid,
} from '../../store';
import { JoinCode } from './JoinCode';
import { JoinInvitation } from './JoinInvitation';
import { JoinPending } from './JoinPending';
import { JoinSteps, useJoinForms } from './JoinSteps';
import { JoinSuccess } from './JoinSuccess';
import { useInviteLookup } from './useInviteLookup';
import { useQueuedCall } from './useQueuedCall';

/** Returns the inviter's person while the user shares a plan through `code`, or else null. */
function selectJoinedPartner(state, code) {
  const invite = selectCurrentInvite(state);
  const hasJoined =
    invite?.id === code && invite.status === 'accepted' && invite.acceptedBy === selectUid(state);
  return hasJoined ? selectPartnerPerson(state) : null;
}

/** Leaves the screen when sharing ends after a join, since the screen names the partner. */
function useLeaveOnSeparation(navigation, isJoined) {
  const wasJoinedRef = useRef(false);
  const isSharing = useSelector(selectIsSharing);
  const isReady = useSelector(selectAppStatus) === 'ready';

  useEffect(() => {
    wasJoinedRef.current ||= isJoined;
    if (wasJoinedRef.current && isReady && !isSharing) navigation.popTo('Tabs');
  }, [isJoined, isReady, isSharing, navigation]);
}

/** `route.params.code` is the code from a link, or the last one that the user submitted. */
export function JoinScreen({ navigation, route }) {
  const { t } = useTranslation('partner');
  const dispatch = useDispatch();
  const code = route.params?.code ?? null;
  const hasPlan = useSelector(selectAppStatus) === 'ready';
  const partner = useSelector((state) => selectJoinedPartner(state, code));
  const lookup = useInviteLookup(code);
  const call = useQueuedCall('acceptInvite');
  const forms = useJoinForms();
  useLeaveOnSeparation(navigation, partner !== null);

  // A link can replace the code while the screen shows the outcome of an earlier one.
  const [previousCode, setPreviousCode] = useState(code);
  if (code !== previousCode) {
    setPreviousCode(code);
    call.reset();
  }

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(clearPendingInviteCode())),
    [navigation, dispatch],
  );

  // After onboarding's stack is replaced, this is the only screen in the root stack.
  const closeScreen = () => (hasPlan ? navigation.popTo('Tabs') : navigation.goBack());

  function submitCode(submittedCode) {
    Keyboard.dismiss();
    call.reset();
    if (submittedCode === code) lookup.retryLookup();
    else navigation.setParams({ code: submittedCode });
  }

  function joinPlan(person) {
    Keyboard.dismiss();
    dispatch(acceptInvite({ inviteId: code, person }));
  }

  if (partner) return <JoinSuccess partner={partner} />;
  if (call.isUnsent || call.status === 'done') {
    return <JoinPending call={call} onClose={closeScreen} />;
  }
  const isRefused = call.status === 'refused';
  if (isRefused || lookup.status !== 'found') {
    return (
      <JoinCode
        code={code}
        lookup={isRefused ? call : lookup}
        onSubmit={submitCode}
        onClose={closeScreen}
      />
    );
  }
  const commonProps = { inviterName: lookup.inviterName, onClose: closeScreen };
  return hasPlan ? (
    <JoinInvitation
      title={t('join.invitation.screenTitle')}
      submitLabel={t('join.submit')}
      onSubmit={() => joinPlan()}
      {...commonProps}
    />
  ) : (
    <JoinSteps forms={forms} onJoin={joinPlan} {...commonProps} />
  );
}
