import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/common';
import { FormScreen, TextField } from '../../components/forms';
import { applyScenarioPatch } from '../../engine';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import {
  createScenario,
  selectActiveScenario,
  selectToday,
  selectUid,
  updateScenario,
} from '../../store';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { PartnerScenario } from './PartnerScenario';
import { ScenarioFields } from './ScenarioFields';
import { createScenarioSchema, getScenarioValues, listFormPeople } from './scenarioForm';
import { ScenarioPreview } from './ScenarioPreview';

/** Edits the scenario of `plan`, or with `isNew` creates one from it and `initialValues`. */
function ScenarioForm({ plan, isNew, initialValues, onClose }) {
  const { t } = useTranslation('scenarios');
  const today = useSelector(selectToday);
  const { id, name } = plan.scenario;
  const initialPlan = isNew ? applyScenarioPatch(plan, { name: '', ...initialValues }) : plan;
  const people = listFormPeople(initialPlan, today);
  const { form, commitAndClose } = useRecordEditor({
    values: getScenarioValues(initialPlan.scenario, people),
    createSchema: () => createScenarioSchema(people),
  });

  function saveScenario(fields) {
    commitAndClose(
      isNew ? createScenario(fields) : updateScenario({ id, ...fields }),
      t('done.saved', { name: fields.name }),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(isNew ? 'editor.addTitle' : 'editor.editTitle')}
      subtitle={t(isNew ? 'editor.addSubtitle' : 'editor.editSubtitle', { name })}
      onClose={onClose}
      submitLabel={t('editor.save')}
      onSubmit={saveScenario}
    >
      <Card>
        <TextField name="name" label={t('editor.name')} />
        <ScenarioPreview plan={plan} people={people} />
      </Card>
      <ScenarioFields people={people} />
    </FormScreen>
  );
}

export function ScenarioEditorScreen({ navigation, route }) {
  const { scenarioId, initialValues } = route.params ?? {};
  const uid = useSelector(selectUid);
  const activeId = useSelector(selectActiveScenario)?.id;
  const result = useScenarioResult(scenarioId ?? activeId);
  const goBack = () => navigation.goBack();

  if (!result) return <MissingRecordScreen namespace="scenarios" onClose={goBack} />;
  if (scenarioId && result.plan.scenario.createdBy !== uid) {
    return (
      <PartnerScenario
        result={result}
        onDuplicated={(id) => navigation.setParams({ scenarioId: id })}
        onClose={goBack}
      />
    );
  }
  return (
    <ScenarioForm
      plan={result.plan}
      isNew={!scenarioId}
      initialValues={initialValues}
      onClose={goBack}
    />
  );
}
