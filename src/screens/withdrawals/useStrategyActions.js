import { useTranslation } from 'react-i18next';

import { useSaveActiveScenario } from '../../hooks/useSaveActiveScenario';
import { updateActiveScenario } from '../../store';

/** Returns the two edits that the Withdrawals screens make to the active `scenario`. */
export function useStrategyActions(scenario) {
  const { t } = useTranslation('withdrawals');
  const saveScenario = useSaveActiveScenario();
  const savePatch = (patch, message) =>
    saveScenario((options) => updateActiveScenario(patch, options), message);

  return {
    selectStrategy(strategy) {
      if (strategy === scenario.strategy) return;
      const params = { name: scenario.name, strategy: t(`strategies.names.${strategy}`) };
      savePatch({ strategy }, t('strategies.saved', params));
    },
    toggleSubsidy() {
      const keepsSubsidy = !scenario.keepsSubsidy;
      const key = keepsSubsidy ? 'subsidy.savedOn' : 'subsidy.savedOff';
      savePatch({ keepsSubsidy }, t(key, { name: scenario.name }));
    },
  };
}
