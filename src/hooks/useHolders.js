import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectCurrentPerson, selectPeople } from '../store';
import { JOINT_HOLDER } from '../utils/holderField';

/** Returns the plan's `people`, the `currentPerson` and `describeHolder(holderId)`. */
export function useHolders() {
  const { t } = useTranslation('accounts');
  const people = useSelector(selectPeople);
  const currentPerson = useSelector(selectCurrentPerson);

  function describeHolder(holderId) {
    if (holderId === null) return t('holder.joint');
    if (holderId === currentPerson?.id) return t('holder.inYourName');
    const holder = people.find((person) => person.id === holderId);
    return holder ? t('holder.inName', { name: holder.displayLabel }) : t('holder.gone');
  }

  return { people, currentPerson, describeHolder };
}

/**
 * Returns the `SelectField` props of the enclosing form's `holderId`, or null in a household of one
 * whose record is in the user's own name.
 */
export function useHolderField({ isJointAllowed }) {
  const { t } = useTranslation('accounts');
  const { people, currentPerson } = useHolders();
  const { defaultValues } = useFormState();
  const holderIds = [useWatch({ name: 'holderId' }), defaultValues.holderId];
  if (people.length === 1 && holderIds.every((id) => id === currentPerson.id)) return null;

  const options = people.map((person) => ({
    value: person.id,
    label: person.id === currentPerson.id ? t('holder.you') : person.displayLabel,
  }));
  if (isJointAllowed) options.push({ value: JOINT_HOLDER, label: t('holder.joint') });
  return { name: 'holderId', label: t('holder.label'), options };
}
