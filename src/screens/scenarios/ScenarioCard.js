import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  Card,
  IconButton,
  PendingBadge,
  PersonAvatar,
  StatusBadge,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectIsSharing, selectPendingRecordIds } from '../../store';
import { findAuthor, getShortName } from './describeScenario';
import { ScenarioSummary } from './ScenarioSummary';
import { useScenarioResult } from './useScenarioResult';

function AuthorLabel({ author, isOwn }) {
  const { t } = useTranslation('scenarios');

  return (
    <View style={styles.author}>
      <PersonAvatar name={author.displayLabel} role={author.role} size={20} />
      <AppText variant="caption" color="textSecondary">
        {isOwn ? t('list.byYou') : t('list.byPartner', { name: getShortName(author) })}
      </AppText>
    </View>
  );
}

/** Projects `scenario` when it mounts, so a virtualized list projects only the rows it renders. */
export const ScenarioCard = memo(function ScenarioCard({ scenario, isActive, onOpenMenu }) {
  const { t } = useTranslation('scenarios');
  const navigation = useNavigation();
  const result = useScenarioResult(scenario.id);
  const isSharing = useSelector(selectIsSharing);
  const isPending = useSelector((state) => selectPendingRecordIds(state).includes(scenario.id));
  if (!result) return null;
  const author = isSharing && findAuthor(result.plan.people, scenario.createdBy);

  return (
    <View testID="scenario-card">
      <Card
        feedback="fade"
        onPress={() => navigation.navigate('ScenarioEditor', { scenarioId: scenario.id })}
        style={styles.card}
      >
        <View style={styles.heading}>
          <AppText variant="titleMedium" style={styles.name}>
            {scenario.name}
          </AppText>
          {isActive && <StatusBadge label={t('list.active')} icon="check" tone="accent" />}
          {scenario.isBaseline && <StatusBadge label={t('list.baseline')} icon="flag" />}
          {author && <AuthorLabel author={author} isOwn={scenario.isOwn} />}
          {isPending && <PendingBadge />}
        </View>
        <ScenarioSummary {...result} />
      </Card>
      <IconButton
        icon="dots-vertical"
        label={t('list.menu', { name: scenario.name })}
        onPress={() => onOpenMenu(scenario.id)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingRight: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingRight: spacing.xxl,
  },
  name: { flexShrink: 1 },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menuButton: { position: 'absolute', top: 6, right: 0 },
});
