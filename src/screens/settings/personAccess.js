import { selectCurrentPerson, selectUid } from '../../store';

/** Returns `self`, `placeholder` (a partner who has not joined) or `readOnly`. */
export function selectPersonAccess(state, person) {
  if (person.id === selectCurrentPerson(state)?.id) return 'self';
  return person.ownerId === selectUid(state) ? 'placeholder' : 'readOnly';
}
