import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Button, Card, Screen } from '../../components/common';
import { selectCurrentInvite, selectHousehold, selectPartnerPerson } from '../../store';
import { formatPercent } from '../../utils/format';
import { CoupleAvatars } from './CoupleAvatars';
import { SharingTerms, TopicCard } from './TopicCard';

function MoveInCard({ household, inviterName }) {
  const { t } = useTranslation('partner');
  const placeholder = useSelector(selectPartnerPerson);
  const hasOwnInvite = useSelector(selectCurrentInvite)?.status === 'pending';

  return (
    <TopicCard
      title={t('join.moveIn.title')}
      keyPrefix="join.moveIn"
      iconByTopic={{
        records: 'package-variant-closed',
        assumptions: 'tune-variant',
        ...(placeholder && { placeholder: 'account-sync-outline' }),
        ...(hasOwnInvite && { invite: 'email-remove-outline' }),
      }}
      values={{
        name: inviterName,
        placeholderName: placeholder?.displayLabel,
        state: t(`forms:states.${household.stateCode}`),
        inflation: formatPercent(household.inflationPct),
        planEndAge: household.planEndAge,
      }}
    />
  );
}

/** Whose plan the invite opens and what joining shares. Other props go to `Screen`. */
export function JoinInvitation({ inviterName, submitLabel, onSubmit, ...screenProps }) {
  const { t } = useTranslation('partner');
  const household = useSelector(selectHousehold);

  return (
    <Screen
      headerContent={<CoupleAvatars first={{ displayLabel: inviterName, role: 'owner' }} />}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
      {...screenProps}
    >
      <Card>
        <AppText role="heading" variant="titleLarge" align="center">
          {t('join.invitation.title', { name: inviterName })}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('join.invitation.subtitle')}
        </AppText>
      </Card>
      <SharingTerms title={t('terms.joinTitle')} />
      {household && <MoveInCard household={household} inviterName={inviterName} />}
    </Screen>
  );
}
