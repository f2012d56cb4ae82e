import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { MAX_LENGTHS } from '../../../functions/shared/limits';
import { Card, Hint } from '../../components/common';
import { FormScreen, SelectField, TextField } from '../../components/forms';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import { logDecision, selectActiveScenario, selectScenarios } from '../../store';
import { createChoiceSchema, createTextSchema } from '../../utils/fieldSchemas';
import { PartnerCopyCard } from './PartnerCopyCard';
import { SnapshotPanel } from './SnapshotPanel';
import { UnsavedAgesNotice } from './UnsavedAgesNotice';

function createDecisionSchema(t, scenarios) {
  return z.object({
    title: createTextSchema(MAX_LENGTHS.decisionTitle, { requiredMessage: t('log.titleRequired') }),
    reason: createTextSchema(MAX_LENGTHS.decisionReason, {
      requiredMessage: t('log.reasonRequired'),
    }),
    scenarioId: createChoiceSchema(scenarios.map(({ id }) => id)),
  });
}

export function LogDecisionScreen({ navigation, route }) {
  const { t } = useTranslation('decisions');
  const scenarios = useSelector(selectScenarios);
  const activeId = useSelector(selectActiveScenario)?.id;
  // The selection must not follow the active scenario, which changes if that one is deleted.
  const [initialId] = useState(route.params?.scenarioId ?? activeId);
  const { form, commitAndClose } = useRecordEditor({
    values: { title: '', reason: '', scenarioId: initialId },
    createSchema: () => createDecisionSchema(t, scenarios),
  });
  const scenarioId = form.watch('scenarioId');
  const result = useScenarioResult(scenarioId);

  return (
    <FormScreen
      form={form}
      title={t('log.title')}
      subtitle={t('log.subtitle')}
      onClose={() => navigation.goBack()}
      submitLabel={t('log.submit')}
      onSubmit={(fields) =>
        commitAndClose(logDecision(fields), t('log.logged', { title: fields.title }))
      }
    >
      <Card>
        {result && <UnsavedAgesNotice plan={result.plan} />}
        <TextField name="title" label={t('log.titleField')} />
        <TextField
          multiline
          name="reason"
          label={t('log.reasonField')}
          counterMax={MAX_LENGTHS.decisionReason}
        />
      </Card>
      <Card title={t('log.frozenTitle')}>
        <SelectField
          name="scenarioId"
          label={t('log.scenarioField')}
          options={scenarios.map(({ id, name }) => ({ value: id, label: name }))}
        />
        {result && (
          <SnapshotPanel
            snapshot={{ ...result.plan, figures: result.figures }}
            title={t('log.asOfToday')}
          />
        )}
        <Hint icon="lock-outline" isCompact>
          {t('log.permanent')}
        </Hint>
      </Card>
      {result && <PartnerCopyCard scenarioId={scenarioId} />}
    </FormScreen>
  );
}
