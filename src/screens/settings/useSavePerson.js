import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useFinishEditing } from '../../hooks/useFinishEditing';
import {
  resetDraftRetireAges,
  savePerson,
  selectActiveScenario,
  selectPartnerPerson,
  updateActiveScenario,
} from '../../store';
import { getScenarioCopyName } from '../../utils/scenarioCopyName';
import { splitPersonEdit } from './personEdits';

/** Returns the submit handler of `form`, which edits `person`. */
export function useSavePerson(form, person, savedMessage) {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const scenario = useSelector(selectActiveScenario);
  const partnerName = useSelector(selectPartnerPerson)?.displayLabel;
  const finishEditing = useFinishEditing(form);
  const { dirtyFields } = form.formState;

  return function savePersonFields(fields) {
    const { personFields, scenarioPatch } = splitPersonEdit(person, scenario, fields);
    const copyName = getScenarioCopyName(scenario.name);
    let outcome = dispatch(savePerson({ id: person.id, ...personFields }));
    if (scenarioPatch && !outcome.refusal) {
      outcome = dispatch(updateActiveScenario(scenarioPatch, { copyName }));
    }
    // An unsaved slider position would hide the new age on the Dashboard.
    if (dirtyFields.retireAge) dispatch(resetDraftRetireAges());

    const copyMessage = t('scenarioCopy.saved', { name: copyName, partnerName });
    finishEditing(outcome, outcome.isCopy ? copyMessage : savedMessage);
  };
}
