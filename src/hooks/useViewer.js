import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsSharing, selectPartnerPerson } from '../store';

/**
 * Describes who reads the user's shared records: `partner` (a member, a placeholder or null),
 * `names` for interpolation (`subject` starts a sentence), and `notJoinedNote` (null while sharing).
 */
export function useViewer() {
  const { t } = useTranslation('accounts');
  const partner = useSelector(selectPartnerPerson);
  const isSharing = useSelector(selectIsSharing);
  const names = {
    name: partner?.displayLabel ?? t('viewer.name'),
    subject: partner?.displayLabel ?? t('viewer.subject'),
  };

  return {
    partner,
    isSharing,
    names,
    notJoinedNote: isSharing ? null : t('viewer.notJoined', names),
  };
}
