import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { useSaveActiveScenario } from '../../hooks/useSaveActiveScenario';
import { resetDraftRetireAges, saveDraftRetireAges, selectActiveScenario } from '../../store';

/** Save and Reset for the unsaved slider positions. A partner's scenario is saved as a copy. */
export function UnsavedAgesBar() {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();
  const isStacked = useStackedLayout();
  const saveActiveScenario = useSaveActiveScenario();
  const { name } = useSelector(selectActiveScenario);
  const saveAges = () => saveActiveScenario(saveDraftRetireAges, t('ages.saved', { name }));

  return (
    <View style={styles.bar}>
      <AppText color="textSecondary" style={[styles.status, isStacked && styles.fullWidth]}>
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
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
  status: { flexGrow: 1 },
  save: { minWidth: 84 },
});
