import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common';
import { hasScenarioAges } from './personEdits';

export function ScenarioAgesNotice({ person, scenario }) {
  const { t } = useTranslation('settings');
  if (!hasScenarioAges(person, scenario)) return null;

  const context = scenario.isOwn ? undefined : 'copy';
  return (
    <Notice
      icon="layers-outline"
      message={t('profile.scenarioAges', { name: scenario.name, context })}
    />
  );
}
