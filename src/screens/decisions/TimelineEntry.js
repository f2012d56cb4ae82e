import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Hint, Icon, PersonAvatar } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { spacing } from '../../constants/theme';
import { DecisionByline, useDecisionAuthor } from './DecisionByline';
import { SnapshotPanel } from './SnapshotPanel';

const AVATAR_SIZE = 28;
const AVATAR_TOP = spacing.md;

/** One decision beside the timeline. The newest one also shows its frozen summary. */
export const TimelineEntry = memo(function TimelineEntry({ decision, isNewest, isOldest }) {
  const { t } = useTranslation('decisions');
  const navigation = useNavigation();
  const lineColor = useColor('divider');
  const author = useDecisionAuthor(decision);
  const snapshot = decision.scenarioSnapshot;

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <PersonAvatar name={author.displayLabel} role={author.role} size={AVATAR_SIZE} />
        {!isOldest && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <Card
        feedback="fade"
        onPress={() => navigation.navigate('DecisionDetail', { decisionId: decision.id })}
        style={styles.card}
      >
        <View style={styles.text}>
          <DecisionByline decision={decision} />
          <View style={styles.titleRow}>
            <AppText variant={isNewest ? 'titleMedium' : 'titleSmall'} style={styles.title}>
              {decision.title}
            </AppText>
            <Icon name="chevron-right" size={22} color="outline" />
          </View>
          <AppText color={isNewest ? 'text' : 'textSecondary'} numberOfLines={isNewest ? 4 : 2}>
            {decision.reason}
          </AppText>
        </View>
        {isNewest && (
          <>
            <SnapshotPanel
              snapshot={snapshot}
              title={t('entry.thatDay', { name: snapshot.scenario.name })}
            />
            <Hint icon="lock-outline" isCompact>
              {t('entry.frozenHint')}
            </Hint>
          </>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: AVATAR_TOP },
  // The line crosses the gap between entries and ends just above the next avatar.
  line: { flex: 1, width: 2, marginBottom: spacing.xs - spacing.md - AVATAR_TOP },
  card: { flex: 1, gap: 10, padding: 14 },
  text: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
