import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, InsetPanel, Notice, PersonAvatar } from '../../components/common';
import { useField } from '../../components/forms';
import { useHaptics } from '../../components/theme/haptics';
import { radii, spacing } from '../../constants/theme';
import { useFeedback } from '../../hooks/useFeedback';
import { useViewer } from '../../hooks/useViewer';
import { SharedAccountRows } from '../shared/PartnerView';
import { RevealedBalanceNotice } from './OtherAssetsChange';
import { VisibilitySelector } from './VisibilitySelector';

function AccountPreview({ sharedAccounts, owner }) {
  const { t } = useTranslation('accounts');
  const { partner, names } = useViewer();

  return (
    <InsetPanel style={styles.preview}>
      <View style={styles.previewHeading}>
        {partner ? (
          <PersonAvatar name={partner.displayLabel} role={partner.role} size={22} />
        ) : (
          <Icon name="account-outline" size={20} />
        )}
        <AppText variant="captionStrong" color="textSecondary" style={styles.previewTitle}>
          {t('visibility.willSee', names)}
        </AppText>
      </View>
      <InsetPanel color="surface" style={styles.previewRows}>
        <SharedAccountRows accounts={sharedAccounts} owner={owner} />
      </InsetPanel>
    </InsetPanel>
  );
}

/** Edits the form's `visibility`, now `level`, and shows `preview`, a result of previewSave. */
export function VisibilityCard({ level, savedLevel, preview, owner }) {
  const { t } = useTranslation('accounts');
  const haptics = useHaptics();
  const { names, isSharing, notJoinedNote } = useViewer();
  const { onChange } = useField('visibility');
  const { reportRefusal } = useFeedback();
  const { sharedAccounts, otherAssets } = preview;
  const isSumShown = sharedAccounts.otherAssetsBalance !== null;
  const title = t('visibility.title', names);

  function selectLevel(selectedLevel) {
    haptics.playSelection();
    onChange(selectedLevel);
  }

  return (
    <Card title={title} subtitle={notJoinedNote}>
      <VisibilitySelector
        label={title}
        value={level}
        savedValue={savedLevel}
        isSharing={isSharing}
        onChange={selectLevel}
        onRefuse={() => reportRefusal({ reason: 'visibilityLowered' })}
      />
      <AccountPreview sharedAccounts={sharedAccounts} owner={owner} />
      {isSumShown && otherAssets.revealedAccount && (
        <RevealedBalanceNotice account={otherAssets.revealedAccount} />
      )}
      {level !== savedLevel && (
        <Notice
          tone="warning"
          title={t('visibility.raiseWarning')}
          message={t('visibility.raiseWarningMessage')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.sm },
  previewHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  previewTitle: { flex: 1 },
  previewRows: { paddingVertical: 0, paddingHorizontal: 10, borderRadius: radii.field },
});
