import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { HeaderButton, Notice } from '../../components/common';
import { FormScreen } from '../../components/forms';
import { resolvePerson } from '../../engine';
import { useHolders } from '../../hooks/useHolders';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useViewer } from '../../hooks/useViewer';
import {
  deleteCashFlow,
  saveCashFlow,
  selectActivePlan,
  selectCashFlowById,
  selectPartnerPerson,
} from '../../store';
import { getDirection } from '../../utils/cashFlowTypes';
import { DeleteRecordDialog } from '../shared/DeleteRecordDialog';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { BasicsCard, PeriodCard } from './CashFlowFields';
import { createCashFlowSchema, getCashFlowValues, getTemplateValues } from './cashFlowForm';
import { PartnerCashFlow } from './PartnerCashFlow';

function CashFlowForm({ cashFlow, savedValues, onClose }) {
  const { t } = useTranslation('cashFlows');
  const { people } = useHolders();
  const { names, isSharing } = useViewer();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, commitAndClose } = useRecordEditor({
    values: savedValues,
    createSchema: (values) => createCashFlowSchema(values, { people }),
  });
  const values = form.watch();

  function saveFields(fields) {
    commitAndClose(
      saveCashFlow({ ...fields, id: cashFlow?.id }),
      t('accounts:editor.saved', { name: fields.name }),
    );
  }

  function showDeleteDialog() {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  }

  function confirmDelete() {
    setIsConfirmingDelete(false);
    commitAndClose(
      deleteCashFlow(cashFlow.id),
      t('accounts:editor.deleted', { name: cashFlow.name }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(`editor.${cashFlow ? 'editTitle' : 'addTitle'}.${getDirection(values.type)}`)}
      subtitle={t(isSharing ? 'editor.shared' : 'accounts:editor.subtitle', names)}
      onClose={onClose}
      headerRight={
        cashFlow && (
          <HeaderButton
            icon="trash-can-outline"
            label={t('editor.delete')}
            onPress={showDeleteDialog}
          />
        )
      }
      onSubmit={saveFields}
    >
      <BasicsCard values={values} />
      <PeriodCard values={values} />
      <Notice
        icon="eye-outline"
        title={t(isSharing ? 'editor.sharedInFull' : 'editor.willBeShared', names)}
        message={t('editor.sharedMessage')}
      />
      <DeleteRecordDialog
        isVisible={isConfirmingDelete}
        name={cashFlow?.name}
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </FormScreen>
  );
}

/** Edits the user's cash flow or a new one from `template`. The partner's opens read-only. */
export function CashFlowEditorScreen({ navigation, route }) {
  const { cashFlowId, template = 'custom' } = route.params ?? {};
  const cashFlow = useSelector((state) => selectCashFlowById(state, cashFlowId));
  const plan = useSelector(selectActivePlan);
  const partner = useSelector(selectPartnerPerson);
  const { currentPerson } = useHolders();
  const goBack = () => navigation.goBack();

  if (!plan || !currentPerson) return null;
  const isOwn = cashFlow?.ownerId === currentPerson.ownerId;
  if (cashFlow && !isOwn && partner) {
    return <PartnerCashFlow cashFlow={cashFlow} partner={partner} onBack={goBack} />;
  }
  if (cashFlowId && !isOwn) return <MissingRecordScreen namespace="cashFlows" onClose={goBack} />;

  const savedValues = cashFlow
    ? getCashFlowValues(cashFlow)
    : getTemplateValues(template, {
        personId: currentPerson.id,
        hasPartner: partner !== null,
        currentYear: plan.startYear,
        retirementYear: resolvePerson(currentPerson, plan).retirementYear,
      });
  return <CashFlowForm cashFlow={cashFlow} savedValues={savedValues} onClose={goBack} />;
}
