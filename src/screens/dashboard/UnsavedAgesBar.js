import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_LENGTHS } from '../../../functions/shared/limits';
import { AppText, Button, useSnackbar } from '../../components/common';
import { useHaptics } from '../../components/theme/haptics';
import { spacing } from '../../constants/theme';
import {
  resetDraftRetireAges,
  saveDraftRetireAges,
  selectActiveScenario,
  selectPartnerPerson,
} from '../../store';
import { describeRefusal } from '../../utils/describeRefusal';

/** Save and Reset for the unsaved slider positions. A partner's scenario is saved as a copy. */
export const UnsavedAgesBar = memo(function UnsavedAgesBar() {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const { showSnackbar } = useSnackbar();
  const { name } = useSelector(selectActiveScenario);
  const partnerName = useSelector(selectPartnerPerson)?.displayLabel;

  function saveAges() {
    const maxNameLength = MAX_LENGTHS.scenarioName - t('ages.copyName', { name: '' }).length;
    const copyName = t('ages.copyName', { name: name.slice(0, maxNameLength) });
    const { refusal, isCopy } = dispatch(saveDraftRetireAges({ copyName }));
    if (refusal) {
      haptics.playWarning();
      showSnackbar(describeRefusal(refusal));
      return;
    }
    haptics.playSuccess();
    showSnackbar(
      isCopy ? t('ages.savedAsCopy', { name: copyName, partnerName }) : t('ages.saved', { name }),
    );
  }

  return (
    <View style={styles.bar}>
      <AppText color="textSecondary" style={styles.status}>
        {t('ages.unsaved')}
      </AppText>
      <Button
        variant="text"
        isCompact
        label={t('ages.reset')}
        onPress={() => dispatch(resetDraftRetireAges())}
      />
      <Button isCompact label={t('common:actions.save')} onPress={saveAges} style={styles.save} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  status: { flex: 1 },
  save: { minWidth: 84 },
});
