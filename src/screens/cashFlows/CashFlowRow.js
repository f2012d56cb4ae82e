import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isHolderInPlan } from '../../../functions/shared/holders';
import { AppText, PendingBadge, StatusBadge } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useHolders } from '../../hooks/useHolders';
import { useIsPending } from '../../hooks/useIsPending';
import { describePeriod, formatCashFlowAmount, getSpanFractions } from '../../utils/cashFlowPeriod';
import { CASH_FLOW_TYPE_ICONS } from '../../utils/cashFlowTypes';
import { RecordRow, RowTags } from '../shared/RowParts';

const BAR_HEIGHT = 6;

/** Marks the years of `cashFlow` on a track that spans `planYears`. */
function YearBar({ cashFlow, planYears, tone }) {
  const { colors } = useAppTheme();
  const { offset, length } = getSpanFractions(cashFlow, planYears);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[
          styles.bar,
          { left: `${offset * 100}%`, width: `${length * 100}%` },
          { backgroundColor: colors[TONES[tone].color] },
        ]}
      />
    </View>
  );
}

/** Labels the two ends of the tracks above it. */
export function YearAxis({ planYears }) {
  return (
    <View aria-hidden style={styles.axis}>
      {[planYears.startYear, planYears.endYear].map((year, index) => (
        <AppText key={index} variant="labelSmall" color="textSecondary" isNumeric>
          {year}
        </AppText>
      ))}
    </View>
  );
}

/** `planYears` is the plan's `{ startYear, endYear }`. The row has the color of its holder. */
export function CashFlowRow({ cashFlow, planYears }) {
  const { t } = useTranslation('cashFlows');
  const navigation = useNavigation();
  const { people, currentPerson, describeHolder } = useHolders();
  const isPending = useIsPending(cashFlow.id);
  const { holderId, ownerId } = cashFlow;
  const isInPlan = isHolderInPlan(cashFlow, people);
  const isOwn = ownerId === currentPerson.ownerId;
  const author = isOwn ? currentPerson : people.find((person) => person.ownerId === ownerId);
  const tone = people.find(({ id }) => id === holderId)?.role ?? (isInPlan ? 'primary' : 'neutral');
  const holderCaption = isInPlan && holderId !== author?.id && describeHolder(holderId);

  return (
    <View>
      <RecordRow
        icon={CASH_FLOW_TYPE_ICONS[cashFlow.type]}
        tone={tone}
        title={cashFlow.name}
        amount={formatCashFlowAmount(cashFlow)}
        onPress={() => navigation.navigate('CashFlowEditor', { cashFlowId: cashFlow.id })}
      >
        <RowTags captions={[describePeriod(cashFlow), holderCaption]} />
        <RowTags>
          {author && !isOwn && (
            <StatusBadge
              icon="lock-outline"
              tone={author.role}
              label={t('list.addedBy', { name: author.displayLabel })}
            />
          )}
          {!isInPlan && (
            <StatusBadge icon="alert-outline" tone="yellow" label={describeHolder(holderId)} />
          )}
          {isPending && <PendingBadge />}
        </RowTags>
      </RecordRow>
      {isInPlan && <YearBar cashFlow={cashFlow} planYears={planYears} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.sm },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: radii.full },
});
