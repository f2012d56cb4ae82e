import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { AppText } from '../common/AppText';
import { useHaptics } from '../theme/haptics';
import { PendingCell, RetirementAgeCell } from './RetirementAgeCell';
import { RetirementHeading } from './RetirementHeading';

const ROW_LABEL_WIDTH = 22;

function AgeLabel({ axis, age, style }) {
  const isSelected = age === axis.selectedAge;

  return (
    <AppText
      aria-hidden
      variant={isSelected ? 'captionStrong' : 'caption'}
      color={isSelected ? TONES[axis.role].color : 'textSecondary'}
      allowFontScaling={false}
      style={style}
    >
      {age}
    </AppText>
  );
}

/**
 * A signal for each pair of retirement ages. An axis is `{ name, role, ages, selectedAge }` with
 * ascending `ages`; without `rowAxis` the grid has one row. `getCell(columnAge, rowAge)` returns
 * `{ signal, text, description }`, or nothing while that cell is being calculated. `text` is
 * printed and `description` is spoken. A tap calls `onSelect(columnAge, rowAge)`.
 */
export function RetirementAgeGrid({ columnAxis, rowAxis, getCell, onSelect }) {
  const { t } = useTranslation('charts');
  const haptics = useHaptics();
  const rowAges = rowAxis ? [...rowAxis.ages].reverse() : [undefined];
  const cells = rowAges.map((rowAge) => columnAxis.ages.map((age) => getCell(age, rowAge)));
  const readyCells = cells.flat().filter(Boolean);
  const describeAge = (axis, age) => axis && t('grid.age', { name: axis.name, age });

  const renderCell = (cell, columnAge, rowAge) => {
    if (!cell) return <PendingCell key={columnAge} />;
    const ages = [describeAge(columnAxis, columnAge), describeAge(rowAxis, rowAge)];

    return (
      <RetirementAgeCell
        key={columnAge}
        signal={cell.signal}
        text={cell.text}
        label={t('grid.cell', {
          ages: ages.filter(Boolean).join(', '),
          signal: t(`common:signal.${cell.signal}`),
          description: cell.description,
        })}
        isSelected={columnAge === columnAxis.selectedAge && rowAge === rowAxis?.selectedAge}
        onPress={() => {
          haptics.playSelection();
          onSelect(columnAge, rowAge);
        }}
      />
    );
  };

  return (
    <View>
      {rowAxis && (
        <RetirementHeading name={rowAxis.name} role={rowAxis.role} style={styles.rowHeading} />
      )}
      {rowAges.map((rowAge, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowAxis && <AgeLabel axis={rowAxis} age={rowAge} style={styles.rowLabel} />}
          {columnAxis.ages.map((age, index) => renderCell(cells[rowIndex][index], age, rowAge))}
        </View>
      ))}
      <View
        accessible
        aria-label={t('grid.summary', {
          greenCount: readyCells.filter(({ signal }) => signal === 'green').length,
          cellCount: readyCells.length,
        })}
        style={rowAxis && styles.indented}
      >
        <View style={styles.row}>
          {columnAxis.ages.map((age) => (
            <AgeLabel key={age} axis={columnAxis} age={age} style={styles.columnLabel} />
          ))}
        </View>
        <RetirementHeading
          name={columnAxis.name}
          role={columnAxis.role}
          style={styles.columnHeading}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowHeading: { marginBottom: spacing.sm },
  rowLabel: { width: ROW_LABEL_WIDTH },
  indented: { marginLeft: ROW_LABEL_WIDTH },
  columnLabel: { flex: 1, marginTop: spacing.xs, textAlign: 'center' },
  columnHeading: { justifyContent: 'center', marginTop: spacing.xs },
});
