import { useSelector } from 'react-redux';

import { selectIsPartnerPreview, selectPartnerPerson } from '../store';

/** Returns the partner while the user previews what that person sees, and otherwise null. */
export function usePreviewedPartner() {
  return useSelector((state) =>
    selectIsPartnerPreview(state) ? selectPartnerPerson(state) : null,
  );
}
