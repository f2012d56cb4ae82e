import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCurrentPerson, selectPeople } from '../../store';
import { PersonSwitch } from '../shared/PersonSwitch';

/**
 * Returns the `person` whom a calculator is for, at first the user, and the header's
 * `personSwitch`, which is undefined in a household of one. `formKey` changes with `person` and
 * with the number of people, since a prefilled value can come from a partner's account.
 */
export function usePersonChoice() {
  const { t } = useTranslation('tools');
  const people = useSelector(selectPeople);
  const currentPerson = useSelector(selectCurrentPerson);
  const [chosenId, setChosenId] = useState(null);
  const person = people.find(({ id }) => id === chosenId) ?? currentPerson;

  const personSwitch =
    people.length > 1 ? (
      <PersonSwitch
        variant="gradient"
        label={t('personLabel')}
        people={people}
        personId={person.id}
        onChange={setChosenId}
      />
    ) : undefined;
  return { person, personSwitch, formKey: `${person?.id}/${people.length}` };
}
