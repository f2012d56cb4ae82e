import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common';
import { RowCard } from '../shared/RowCard';

const TERM_ICONS = {
  plan: 'account-multiple-outline',
  basics: 'card-account-details-outline',
  accounts: 'lock-outline',
};

/** One row for each key of `iconByTopic`, with its text from `keyPrefix` in partner.json. */
export function TopicCard({ title, keyPrefix, iconByTopic, values }) {
  const { t } = useTranslation('partner', { keyPrefix });

  return (
    <RowCard title={title}>
      {Object.entries(iconByTopic).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`${topic}.title`, values)}
          subtitle={t(`${topic}.body`, values)}
        />
      ))}
    </RowCard>
  );
}

/** What members see of each other. `placeholderName` names the person whom a joiner replaces. */
export function SharingTerms({ title, placeholderName }) {
  return (
    <TopicCard
      title={title}
      keyPrefix="terms"
      iconByTopic={{
        ...TERM_ICONS,
        ...(placeholderName && { placeholder: 'account-sync-outline' }),
      }}
      values={{ name: placeholderName }}
    />
  );
}
