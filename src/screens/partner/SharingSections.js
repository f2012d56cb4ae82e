import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Card, Hint, ListRow } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';
import { selectCurrentInvite } from '../../store';
import { RowCard } from '../shared/RowCard';
import { InviteStatusBadge } from './InviteStatusBadge';
import { ReviewNotice } from './ReviewNotice';
import { RevokeButton } from './RevokeButton';
import { SharedAccountsCard } from './SharedAccountsCard';
import { SharingTerms } from './TopicCard';
import { useQueuedCall } from './useQueuedCall';

const ICON_BY_CONSEQUENCE = {
  plans: 'call-split',
  devices: 'cellphone-remove',
  accounts: 'lock-outline',
  seen: 'eye-outline',
};

function ArticleRow({ articleId }) {
  const { label, onPress } = useArticleLink(articleId);
  return <ListRow icon="help-circle-outline" title={label} onPress={onPress} />;
}

/** The Partner screen's body while the user shares the plan with `partner`. */
export function SharingSections({ partner }) {
  const { t } = useTranslation('partner');
  const invite = useSelector(selectCurrentInvite);
  const revokeCall = useQueuedCall('revokeInvite');
  const name = partner.displayLabel;

  return (
    <>
      <Card
        title={t('sharing.title', { name })}
        headerRight={<InviteStatusBadge status="accepted" />}
      >
        <AppText color="textSecondary">{t('sharing.message')}</AppText>
      </Card>
      <ReviewNotice />
      <SharingTerms title={t('terms.sharingTitle')} />
      <SharedAccountsCard title={t('accounts.sharingTitle', { name })} />
      <RowCard>
        <ArticleRow articleId="visibility" />
        <ArticleRow articleId="endSharing" />
      </RowCard>
      {invite && (
        <RevokeButton inviteId={invite.id} call={revokeCall} keyPrefix="end" name={name}>
          {Object.entries(ICON_BY_CONSEQUENCE).map(([consequence, icon]) => (
            <Hint key={consequence} icon={icon}>
              {t(`end.${consequence}`, { name })}
            </Hint>
          ))}
        </RevokeButton>
      )}
    </>
  );
}
