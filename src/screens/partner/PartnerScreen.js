import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Screen } from '../../components/common';
import { selectCurrentPerson, selectIsSharing, selectPartnerPerson } from '../../store';
import { CoupleAvatars } from './CoupleAvatars';
import { InviteSections } from './InviteSections';
import { SharingSections } from './SharingSections';

export function PartnerScreen({ navigation }) {
  const { t } = useTranslation('partner');
  const person = useSelector(selectCurrentPerson);
  const partner = useSelector((state) =>
    selectIsSharing(state) ? selectPartnerPerson(state) : null,
  );
  const mode = partner ? 'sharing' : 'invite';

  return (
    <Screen
      // The key resets the scroll offset when sharing starts or ends.
      key={mode}
      title={t(`title.${mode}`)}
      onBack={navigation.goBack}
      headerContent={<CoupleAvatars first={person} second={partner} />}
    >
      {partner ? <SharingSections partner={partner} /> : <InviteSections />}
    </Screen>
  );
}
