import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { formatMonthlyAmount } from '../../utils/formatText';
import { MATRIX_FONT_SCALE, MatrixCell } from './MatrixCell';
import { useCompactMatrix } from './useCompactMatrix';

function AxisHeading({ axis, option, person, style }) {
  const { t } = useTranslation('socialSecurity');
  const nameProps = {
    variant: 'captionStrong',
    color: option.isDisabled ? 'textSecondary' : TONES[person.role].color,
    maxFontSizeMultiplier: MATRIX_FONT_SCALE,
  };
  const detailProps = { ...nameProps, variant: 'labelSmall', color: 'textSecondary' };

  return (
    <View accessible style={[styles.heading, style]}>
      <View style={styles.headingName}>
        <AppText {...nameProps} numberOfLines={1} style={styles.name}>
          {person.displayLabel}
        </AppText>
        <AppText {...nameProps}>{option.claimAge}</AppText>
      </View>
      {option.ownMonthly > 0 && (
        <AppText {...detailProps} align="center">
          {formatMonthlyAmount(option.ownMonthly)}
        </AppText>
      )}
      {axis.isClaimFixed && <AppText {...detailProps}>{t('matrix.claimed')}</AppText>}
    </View>
  );
}

/**
 * The result of `calculateClaimingMatrix` as a radio group: a grid, or a list at a large font
 * scale. `onSelect` receives a map of person id to claim age.
 */
export function ClaimingAgeMatrix({ matrix, peopleById, onSelect }) {
  const { t } = useTranslation('socialSecurity');
  const isStacked = useStackedLayout();
  const isNarrow = useCompactMatrix();
  const { rowAxis, columnAxis, rows } = matrix;
  const gap = isNarrow ? spacing.xs : 6;
  const rowHeadingStyle = isNarrow ? styles.narrowRowHeading : styles.rowHeading;

  const renderCell = (cell) => (
    <MatrixCell
      key={Object.values(cell.claimAges).join()}
      cell={cell}
      peopleById={peopleById}
      isStacked={isStacked}
      isNarrow={isNarrow}
      onPress={() => !cell.isSelected && onSelect(cell.claimAges)}
    />
  );
  const renderHeading = (axis, option, style) => (
    <AxisHeading
      key={option.claimAge}
      axis={axis}
      option={option}
      style={style}
      person={peopleById[axis.personId]}
    />
  );

  return (
    <View
      role="radiogroup"
      aria-label={t('matrix.title')}
      style={[{ gap }, isNarrow && !isStacked && styles.narrowGrid]}
    >
      {isStacked ? (
        rows.flat().map(renderCell)
      ) : (
        <>
          <View style={[styles.row, { gap }]}>
            {rowAxis && <View style={rowHeadingStyle} />}
            {columnAxis.options.map((option) => renderHeading(columnAxis, option, styles.column))}
          </View>
          {rows.map((row, index) => (
            <View key={index} style={[styles.row, { gap }]}>
              {rowAxis && renderHeading(rowAxis, rowAxis.options[index], rowHeadingStyle)}
              {row.map(renderCell)}
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrowGrid: { marginRight: -spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  rowHeading: { width: 66, marginLeft: -2 },
  narrowRowHeading: { width: 66, marginLeft: -spacing.md },
  heading: { alignItems: 'center', justifyContent: 'center' },
  headingName: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 3,
    maxWidth: '100%',
  },
  name: { maxWidth: '100%' },
});
