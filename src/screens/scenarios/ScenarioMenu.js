import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OptionSheet } from '../../components/common';
import { useViewer } from '../../hooks/useViewer';
import { selectHasDraftRetireAges } from '../../store';
import { DeletePrompt } from './DeletePrompt';
import { RenameSheet } from './RenameSheet';
import { useScenarioActions } from './useScenarioActions';

const ICONS = {
  activate: 'check-circle-outline',
  edit: 'pencil-outline',
  view: 'eye-outline',
  compare: 'compare-horizontal',
  duplicate: 'content-copy',
  rename: 'form-textbox',
  setBaseline: 'flag-outline',
  logDecision: 'notebook-edit-outline',
  export: 'export-variant',
  delete: 'trash-can-outline',
};

function useMenuOptions({ isOwn, isBaseline }, isActive) {
  const { t } = useTranslation('scenarios');
  const { isSharing, names } = useViewer();
  const hasDraft = useSelector(selectHasDraftRetireAges);
  const descriptions = {
    activate: t(hasDraft ? 'dashboard:picker.draftHint' : 'menu.activateHint'),
    view: t('menu.viewHint', names),
    setBaseline: t(isSharing ? 'menu.setSharedBaselineHint' : 'menu.setBaselineHint'),
  };

  return [
    !isActive && 'activate',
    isOwn ? 'edit' : 'view',
    'compare',
    'duplicate',
    isOwn && 'rename',
    !isBaseline && 'setBaseline',
    'logDecision',
    'export',
    isOwn && 'delete',
  ]
    .filter(Boolean)
    .map((value) => ({
      value,
      label: t(`menu.${value}`),
      description: descriptions[value],
      icon: ICONS[value],
      isDestructive: value === 'delete',
    }));
}

/** The overlays of one scenario. `step` is `menu`, `rename` or `delete`; `onStep` changes it. */
export function ScenarioMenu({ scenario, isActive, step, onStep, onClose }) {
  const navigation = useNavigation();
  const actions = useScenarioActions(scenario);
  const options = useMenuOptions(scenario, isActive);
  const openRoute = (name) => navigation.navigate(name, { scenarioId: scenario.id });
  const handlers = {
    activate: actions.activateScenario,
    duplicate: actions.copyScenario,
    setBaseline: actions.setBaseline,
    edit: () => openRoute('ScenarioEditor'),
    view: () => openRoute('ScenarioEditor'),
    compare: () => openRoute('Compare'),
    logDecision: () => openRoute('LogDecision'),
    export: () => openRoute('Export'),
    rename: () => onStep('rename'),
    delete: () => onStep('delete'),
  };

  if (step === 'rename') {
    return <RenameSheet name={scenario.name} onRename={actions.renameScenario} onClose={onClose} />;
  }
  if (step === 'delete') {
    return <DeletePrompt scenario={scenario} onDelete={actions.removeScenario} onClose={onClose} />;
  }
  return (
    <OptionSheet
      isVisible
      title={scenario.name}
      options={options}
      onSelect={(value) => handlers[value]()}
      onClose={onClose}
    />
  );
}
