import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, HeaderPill, Hint, OptionSheet, StatusBadge } from '../../components/common';
import {
  selectActiveScenario,
  selectHasDraftRetireAges,
  selectPeople,
  selectScenarios,
  selectStartYear,
  setActiveScenario,
} from '../../store';
import { describeScenario } from '../../utils/describeScenario';

function ScenarioSheet({ activeId, onClose }) {
  const { t } = useTranslation('dashboard');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scenarios = useSelector(selectScenarios);
  const people = useSelector(selectPeople);
  const startYear = useSelector(selectStartYear);
  const hasDraft = useSelector(selectHasDraftRetireAges);

  function openScenarioList() {
    onClose();
    navigation.navigate('Scenarios', { screen: 'ScenarioList' });
  }

  return (
    <OptionSheet
      isVisible
      title={t('picker.title')}
      options={scenarios.map((scenario) => ({
        value: scenario.id,
        label: scenario.name,
        description: describeScenario({ people, startYear, scenario }),
        children: scenario.isBaseline && <StatusBadge label={t('baseline')} icon="flag" />,
      }))}
      selectedValue={activeId}
      // Selecting the active scenario again must keep the unsaved slider positions.
      onSelect={(id) => id !== activeId && dispatch(setActiveScenario(id))}
      onClose={onClose}
      footer={<Button variant="tonal" label={t('picker.manage')} onPress={openScenarioList} />}
    >
      {hasDraft && (
        <Hint icon="information-outline" isCompact>
          {t('picker.draftHint')}
        </Hint>
      )}
    </OptionSheet>
  );
}

/** Header pill with the active scenario's name. It opens a sheet that switches the scenario. */
export function ScenarioPicker() {
  const { t } = useTranslation('dashboard');
  const scenario = useSelector(selectActiveScenario);
  const [isOpen, setIsOpen] = useState(false);
  if (!scenario) return null;

  return (
    <>
      <HeaderPill
        icon="layers-outline"
        hasMenu
        label={scenario.name}
        accessibleName={t('picker.label', { name: scenario.name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScenarioSheet activeId={scenario.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
