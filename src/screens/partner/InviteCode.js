import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatInviteCode } from '../../../functions/shared/inviteCode';
import {
  AppText,
  Button,
  Hint,
  IconButton,
  InsetPanel,
  useSnackbar,
} from '../../components/common';
import { useHaptics } from '../../components/theme/haptics';
import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { clockRead } from '../../store';
import { formatDate } from '../../utils/format';

const MIN_WIDTH_FOR_LARGE_CODE = 375;
// A timer can fire slightly before the wall clock reaches its deadline.
const EXPIRY_MARGIN_MS = 500;

/** No document changes when an invite expires, so this advances the store's time at `expiresAt`. */
function useExpiryTimer(expiresAt) {
  const dispatch = useDispatch();
  const { clock } = useServices();

  useEffect(() => {
    const delayMs = expiresAt - clock.getNow() + EXPIRY_MARGIN_MS;
    const timer = setTimeout(() => dispatch(clockRead(clock.getNow())), delayMs);
    return () => clearTimeout(timer);
  }, [expiresAt, clock, dispatch]);
}

/** A pending invite's code, with the controls that copy and share it. */
export function InviteCode({ invite }) {
  const { t } = useTranslation('partner', { keyPrefix: 'invite' });
  const { clipboard, links, share } = useServices();
  const { showSnackbar } = useSnackbar();
  const haptics = useHaptics();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_CODE;
  const code = formatInviteCode(invite.id);
  const date = formatDate(invite.expiresAt);
  useExpiryTimer(invite.expiresAt);

  async function copyCode() {
    await clipboard.copyText(code);
    haptics.playSuccess();
    showSnackbar(t('copied'));
  }

  function shareInvite() {
    const message = t('message', { url: links.createInviteUrl(invite.id), code, date });
    share.shareText(message).catch(() => showSnackbar(t('shareFailed')));
  }

  return (
    <>
      <InsetPanel color="primaryContainer" style={styles.panel}>
        <View style={styles.text}>
          <AppText variant="captionStrong" color="textSecondary">
            {t('codeLabel')}
          </AppText>
          <AppText
            selectable
            aria-label={[...invite.id].join(' ')}
            variant={isWide ? 'titleLarge' : 'titleSmall'}
            color="primary"
            style={styles.code}
          >
            {code}
          </AppText>
        </View>
        <IconButton
          icon="content-copy"
          color="primary"
          backgroundColor="surface"
          label={t('copy')}
          onPress={copyCode}
          style={styles.copyButton}
        />
      </InsetPanel>
      <Button icon="share-variant-outline" label={t('share')} onPress={shareInvite} />
      <Hint isCompact icon="clock-outline">
        {t('validity', { date })}
      </Hint>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  code: { fontWeight: '700', letterSpacing: 1 },
  copyButton: { borderRadius: radii.button },
});
