import { i18n } from '../i18n';
import { createChoiceSchema } from './fieldSchemas';

/** The form value of a null `holderId`, since null in a form means that nothing is selected. */
export const JOINT_HOLDER = 'joint';

export const encodeHolderId = (holderId) => holderId ?? JOINT_HOLDER;

export const decodeHolderId = (formValue) => (formValue === JOINT_HOLDER ? null : formValue);

/** Accepts the id of one of `people`, or `JOINT_HOLDER`, and outputs the `holderId` to store. */
export function createHolderSchema(people, { isJointAllowed }) {
  return createChoiceSchema([...people.map((person) => person.id), JOINT_HOLDER], {
    requiredMessage: i18n.t('accounts:holder.required'),
  })
    .refine(
      (formValue) => isJointAllowed || formValue !== JOINT_HOLDER,
      i18n.t('accounts:fields.jointNotAllowed'),
    )
    .transform(decodeHolderId);
}
