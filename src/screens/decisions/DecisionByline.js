import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, PendingBadge, StatusBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useIsPending } from '../../hooks/useIsPending';
import { selectPeople } from '../../store';
import { findAuthor, getShortName } from '../../utils/describeScenario';
import { formatDate } from '../../utils/format';

/** Returns the person who logged `decision`, as they are now, or else as its snapshot has them. */
export function useDecisionAuthor({ loggedBy, scenarioSnapshot }) {
  const people = useSelector(selectPeople);
  return findAuthor([...people, ...scenarioSnapshot.people], loggedBy);
}

/** The date and author of `decision`, with its badges. */
export function DecisionByline({ decision }) {
  const { t } = useTranslation('decisions');
  const author = useDecisionAuthor(decision);
  const isPending = useIsPending(decision.id);

  return (
    <View style={styles.byline}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('entry.byline', { date: formatDate(decision.loggedAt), name: getShortName(author) })}
      </AppText>
      {isPending ? <PendingBadge /> : <StatusBadge icon="lock" label={t('entry.frozen')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
