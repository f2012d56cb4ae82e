import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Card, EmptyState, HeaderPill, ListRow, Notice, Screen } from '../../components/common';
import {
  selectActiveProjection,
  selectHousehold,
  selectIsSharing,
  selectOwnAccountsAsShared,
  selectPartnerPerson,
  selectSharedActiveProjection,
  selectSharedPlanInputs,
  setPartnerPreview,
} from '../../store';
import { formatPercent } from '../../utils/format';

/** Returns the names of the user's own signal and the shared one, or null unless they differ. */
function useSignalDifference() {
  const { t } = useTranslation('common');
  const ownSignal = useSelector(selectActiveProjection).signal;
  const sharedSignal = useSelector(selectSharedActiveProjection).signal;
  const hasSharedAccount = useSelector(selectSharedPlanInputs).accounts.length > 0;
  if (!hasSharedAccount || ownSignal === sharedSignal) return null;
  return { ownSignal: t(`signal.${ownSignal}`), sharedSignal: t(`signal.${sharedSignal}`) };
}

/** The row that starts the preview for `partner`. */
export function PartnerPreviewCard({ partner }) {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();
  const isSharing = useSelector(selectIsSharing);
  const difference = useSignalDifference();

  return (
    <Card padding="rows">
      <ListRow
        icon="eye-outline"
        tone={partner.role}
        title={t(isSharing ? 'preview.open' : 'preview.openBeforeJoining', {
          name: partner.displayLabel,
        })}
        subtitle={t(difference ? 'preview.openDifferentHint' : 'preview.openHint', {
          ...difference,
        })}
        onPress={() => dispatch(setPartnerPreview(true))}
      />
    </Card>
  );
}

export function ExitPreviewButton() {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();

  return (
    <HeaderPill
      icon="close"
      label={t('preview.exit')}
      accessibleName={t('preview.exitLabel')}
      onPress={() => dispatch(setPartnerPreview(false))}
    />
  );
}

/** Names the preview, and says how and why its signal differs from the user's own. */
export function PartnerPreviewNotice() {
  const { t } = useTranslation('dashboard');
  const name = useSelector(selectPartnerPerson).displayLabel;
  const rate = formatPercent(useSelector(selectHousehold).defaultReturnPct);
  const sharedAccounts = useSelector(selectOwnAccountsAsShared);
  const difference = useSignalDifference();
  const causes = [
    sharedAccounts.hasHiddenAssets && t('preview.hiddenAssets'),
    sharedAccounts.totalOnlyAccounts.length > 0 && t('preview.totalOnly', { rate }),
    sharedAccounts.otherAssetsBalance !== null && t('preview.otherAssets', { rate }),
  ].filter(Boolean);

  return (
    <Notice
      tone={difference ? 'warning' : 'info'}
      icon="eye-outline"
      title={t('preview.title', { name })}
      message={
        difference ? [t('preview.different', difference), ...causes].join(' ') : t('preview.same')
      }
    />
  );
}

/** The preview while the two partners can see no account in common. */
export function EmptyPartnerPreview() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function openAccounts() {
    dispatch(setPartnerPreview(false));
    navigation.navigate('Accounts', { screen: 'AccountList' });
  }

  return (
    <Screen title={t('preview.heading')} headerRight={<ExitPreviewButton />}>
      <EmptyState
        icon="eye-off-outline"
        title={t('preview.emptyTitle')}
        message={t('preview.emptyMessage')}
        action={{ label: t('preview.emptyAction'), onPress: openAccounts }}
      />
    </Screen>
  );
}
