import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { BottomSheet, Button, ConfirmDialog, Notice } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { selectScenarioDeleteRefusal } from '../../store';
import { describeRefusal } from '../../utils/describeRefusal';

function BlockedSheet({ name, refusal, onClose }) {
  const { t } = useTranslation('scenarios');
  const navigation = useNavigation();

  function openLog() {
    onClose();
    navigation.navigate('Decisions');
  }

  return (
    <BottomSheet isVisible title={t('delete.blockedTitle', { name })} onClose={onClose}>
      <Notice icon="lock-outline" message={describeRefusal(refusal)} />
      {refusal.reason === REFUSAL_REASONS.scenarioHasDecision && (
        <Button variant="tonal" label={t('delete.openLog')} onPress={openLog} />
      )}
    </BottomSheet>
  );
}

/** Asks to confirm the delete of `scenario`, or explains what blocks it. */
export function DeletePrompt({ scenario, onDelete, onClose }) {
  const { t } = useTranslation('scenarios');
  const { isSharing, names } = useViewer();
  const refusal = useSelector((state) => selectScenarioDeleteRefusal(state, scenario));
  if (refusal) return <BlockedSheet name={scenario.name} refusal={refusal} onClose={onClose} />;

  function confirmDelete() {
    onClose();
    onDelete();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('delete.title', { name: scenario.name })}
      message={t(isSharing ? 'delete.sharedMessage' : 'delete.message', names)}
      confirmLabel={t('common:actions.delete')}
      onConfirm={confirmDelete}
      onCancel={onClose}
    />
  );
}
