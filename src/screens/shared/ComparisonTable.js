import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, DividedList, KeyValueRow, Touchable } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { radii, sizes, spacing } from '../../constants/theme';

// A longer word, such as `$1,000,000/yr`, would break inside a cell that is beside its label.
const LONG_WORD_PATTERN = /\S{13}/;

function RowLabel({ row, style }) {
  return (
    <View style={style}>
      <AppText color="textSecondary">{row.label}</AppText>
      {Boolean(row.caption) && (
        <AppText variant="labelSmall" color="textSecondary" isNumeric>
          {row.caption}
        </AppText>
      )}
    </View>
  );
}

function ValueCell({ label, column, value, isStacked, onPress }) {
  const { t } = useTranslation('scenarios');
  const text = value ?? t('figures.none');
  const accessibleName = t('figures.cell', { label, column, value: text });
  const style = isStacked ? styles.stackedCell : styles.cell;
  const content = isStacked ? (
    <KeyValueRow label={column} value={text} />
  ) : (
    <AppText variant="bodyStrong" align="right" isNumeric>
      {text}
    </AppText>
  );

  return onPress ? (
    <Touchable
      label={accessibleName}
      accessibilityHint={t('common:explainHint')}
      feedback="fade"
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleName} style={style}>
      {content}
    </View>
  );
}

function DifferenceCell({ row }) {
  const { t } = useTranslation('scenarios');
  const backgroundColor = useColor('surfaceVariant');
  const value = row.difference ?? t('figures.none');

  return (
    <View
      accessible
      aria-label={t('figures.cell', { label: row.label, column: t('figures.difference'), value })}
      style={styles.differenceColumn}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <AppText variant="captionStrong" isNumeric>
          {value}
        </AppText>
      </View>
    </View>
  );
}

function TableHeading({ columns, hasDifference, isLabelAbove, labelStyle }) {
  const { t } = useTranslation('scenarios');

  return (
    <View aria-hidden style={[styles.row, styles.heading]}>
      {!isLabelAbove && <View style={labelStyle} />}
      {columns.map((column, index) => (
        <View key={index} style={styles.cell}>
          <AppText
            variant="captionStrong"
            color={index === 0 ? 'primary' : 'textSecondary'}
            align="right"
            numberOfLines={2}
          >
            {column}
          </AppText>
        </View>
      ))}
      {hasDifference && (
        <View style={styles.differenceColumn}>
          <AppText variant="caption" color="textSecondary">
            {t('figures.difference')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/**
 * Two named `columns` of `rows`, each `{ id, label, caption, values, difference }`. A null value
 * prints a dash. `onExplain(rowId, columnIndex)` makes each value a button.
 */
export function ComparisonTable({ columns, rows, hasDifference = false, onExplain }) {
  const { t } = useTranslation('scenarios');
  const isStacked = useStackedLayout();
  const isLabelAbove =
    useNarrowLayout() || rows.some(({ values }) => LONG_WORD_PATTERN.test(values.join(' ')));
  const labelStyle = [styles.label, hasDifference && styles.figureLabel];

  const renderCells = (row) =>
    columns.map((column, index) => (
      <ValueCell
        key={index}
        label={row.label}
        column={column}
        value={row.values[index]}
        isStacked={isStacked}
        onPress={onExplain && row.values[index] ? () => onExplain(row.id, index) : undefined}
      />
    ));

  const renderStackedRow = (row) => (
    <View key={row.id} style={styles.stackedRow}>
      <AppText variant="titleSmall">{[row.label, row.caption].filter(Boolean).join(' · ')}</AppText>
      {renderCells(row)}
      {Boolean(row.difference) && (
        <KeyValueRow label={t('figures.difference')} value={row.difference} />
      )}
    </View>
  );

  const renderRow = (row) => (
    <View key={row.id}>
      {isLabelAbove && <RowLabel row={row} style={styles.labelAbove} />}
      <View style={styles.row}>
        {!isLabelAbove && <RowLabel row={row} style={labelStyle} />}
        {renderCells(row)}
        {hasDifference && <DifferenceCell row={row} />}
      </View>
    </View>
  );

  return (
    <DividedList inset={0}>
      {!isStacked && (
        <TableHeading
          columns={columns}
          hasDifference={hasDifference}
          isLabelAbove={isLabelAbove}
          labelStyle={labelStyle}
        />
      )}
      {rows.map(isStacked ? renderStackedRow : renderRow)}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  heading: { minHeight: 36, paddingVertical: spacing.xs },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.md },
  label: { flex: 1, paddingVertical: spacing.xs },
  figureLabel: { flex: 1.3 },
  labelAbove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  stackedCell: { justifyContent: 'center' },
  // Yoga adds a minimum width to the flex share, which would misalign buttons and plain cells.
  cell: { flex: 1, minWidth: 0, justifyContent: 'center' },
  differenceColumn: { minWidth: 74, alignItems: 'flex-end' },
  pill: { paddingVertical: 3, paddingHorizontal: spacing.sm, borderRadius: radii.full },
});
