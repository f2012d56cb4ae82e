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
import { useIsPending } from '../../hooks/useIsPending';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import { selectIsSharing } from '../../store';
import { findAuthor, getShortName } from '../../utils/describeScenario';
import { ScenarioSummary } from './ScenarioSummary';

/** Projects `scenario` when it mounts, so a virtualized list projects only the rows it renders. */
export const ScenarioCard = memo(function ScenarioCard({ scenario, isActive, onOpenMenu }) {
  const { t } = useTranslation('scenarios');
  const navigation = useNavigation();
  const result = useScenarioResult(scenario.id);
  const isSharing = useSelector(selectIsSharing);
  const isPending = useIsPending(scenario.id);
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
          <View style={styles.title}>
            {author && <PersonAvatar name={author.displayLabel} role={author.role} size={22} />}
            <AppText variant="titleMedium" style={styles.name}>
              {scenario.name}
            </AppText>
          </View>
          {isActive && <StatusBadge label={t('list.active')} icon="check" tone="accent" />}
          {scenario.isBaseline && <StatusBadge label={t('list.baseline')} icon="flag" />}
          {author && !scenario.isOwn && (
            <StatusBadge
              label={t('list.byPartner', { name: getShortName(author) })}
              icon="lock-outline"
              tone={author.role}
            />
          )}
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
    columnGap: 6,
    rowGap: spacing.xs,
    paddingRight: spacing.xl,
  },
  name: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  menuButton: { position: 'absolute', top: 6, right: 0 },
});
