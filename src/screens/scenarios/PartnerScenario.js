import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Screen } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { listScenarioRows } from '../../utils/assumptionRows';
import { ValueCard } from '../shared/ValueCard';
import { ScenarioSummary } from './ScenarioSummary';
import { useScenarioActions } from './useScenarioActions';

/** Read-only view of a partner's scenario. `onDuplicated` receives the id of the user's copy. */
export function PartnerScenario({ result, onDuplicated, onClose }) {
  const { t } = useTranslation('scenarios');
  const { names } = useViewer();
  const { scenario } = result.plan;
  const { copyScenario } = useScenarioActions(scenario);

  function editCopy() {
    const { id } = copyScenario();
    if (id) onDuplicated(id);
  }

  return (
    <Screen
      title={scenario.name}
      subtitle={t('detail.createdBy', names)}
      onClose={onClose}
      footer={<Button icon="content-copy" label={t('detail.duplicate')} onPress={editCopy} />}
    >
      <Card>
        <ScenarioSummary {...result} />
      </Card>
      <Notice
        icon="lock-outline"
        title={t('detail.readOnly', names)}
        message={t('detail.readOnlyMessage')}
      />
      <ValueCard title={t('assumptions.title')} rows={listScenarioRows(result.plan)} />
    </Screen>
  );
}
