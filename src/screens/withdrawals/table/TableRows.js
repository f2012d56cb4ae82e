import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/common';
import { useColor } from '../../../components/theme/useAppTheme';
import { spacing } from '../../../constants/theme';
import { TONES } from '../../../constants/tones';
import { getShortName } from '../../../utils/describeScenario';
import { formatCurrency, formatTableCurrency } from '../../../utils/format';
import { convertAmount, YEAR_FIGURES } from '../../../utils/yearFigures';
import { MAX_FONT_SCALE } from './tableLayout';

const MILESTONE_ICONS = {
  retirement: 'flag',
  claim: 'bank',
  medicare: 'heart-pulse',
  rmd: 'calendar-clock',
  death: 'account-heart',
  depletion: 'close-octagon',
};
const WARNING_COLUMNS = ['penalty', 'shortfall'];

function CellText(props) {
  return <AppText isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function getAmountStyle(name, amount) {
  if (amount === null) return { variant: 'labelSmall', color: 'textSecondary' };
  if (Math.round(amount) === 0) return { color: 'textSecondary' };
  if (WARNING_COLUMNS.includes(name)) return { color: 'signalRed' };
  return name === 'netWorth' ? { variant: 'bodyStrong' } : {};
}

export const YearCell = memo(function YearCell({ row, top, height, people, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const borderColor = useColor('divider');
  const { year, ages } = row;
  const namedAges = people.map(({ displayLabel }, index) =>
    t('table.age', { name: displayLabel, age: ages[index] }),
  );

  return (
    <Touchable
      label={t('table.yearLabel', { year, ages: namedAges.join(', ') })}
      feedback="fade"
      onPress={() => onExplain({ figure: 'year', year })}
      style={[styles.row, styles.yearCell, { top, height, borderColor }]}
    >
      <CellText variant="bodyStrong">{year}</CellText>
      <CellText variant="labelSmall" color="textSecondary" numberOfLines={1}>
        {ages.join(' · ')}
      </CellText>
    </Touchable>
  );
});

export const AmountRow = memo(function AmountRow({ row, top, layout, dollarMode, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const borderColor = useColor('divider');
  const { year } = row;

  return (
    <View style={[styles.row, styles.amountRow, { top, height: layout.rowHeight, borderColor }]}>
      {layout.columns.map(({ name, width }) => {
        const amount = convertAmount(YEAR_FIGURES[name](row), row, dollarMode);
        const value = amount === null ? t('common:notEstimated') : formatCurrency(amount);
        return (
          <Touchable
            key={name}
            label={t('table.cellLabel', { column: t(`columns.${name}`), year, value })}
            feedback="fade"
            onPress={() => onExplain({ figure: name, year })}
            style={[styles.amountCell, { width }]}
          >
            <CellText align="right" {...getAmountStyle(name, amount)}>
              {amount === null ? value : formatTableCurrency(amount)}
            </CellText>
          </Touchable>
        );
      })}
    </View>
  );
});

/** Spans the table's width without scrolling sideways, and lets touches through. */
export const MilestoneRow = memo(function MilestoneRow({ milestone, height, people }) {
  const { t } = useTranslation('withdrawals');
  const { type, personId, top } = milestone;
  const person = people.find(({ id }) => id === personId);
  const { color, container } = TONES[person?.role ?? 'red'];
  const backgroundColor = useColor(container);
  const borderColor = useColor('surface');

  return (
    <View style={[styles.milestone, { top, height, backgroundColor, borderColor }]}>
      <Icon name={MILESTONE_ICONS[type]} size={15} color={color} />
      <CellText
        variant="captionStrong"
        color={color}
        isNumeric={false}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
        style={styles.milestoneText}
      >
        {t(`milestones.${type}`, { name: person && getShortName(person) })}
      </CellText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1 },
  yearCell: { justifyContent: 'center', paddingLeft: spacing.md },
  amountRow: { flexDirection: 'row' },
  amountCell: { flexGrow: 1, justifyContent: 'center', paddingRight: 10 },
  milestone: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  milestoneText: { flexShrink: 1 },
});
