import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { radii } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { getShortName } from '../../utils/describeScenario';
import { formatCompactCurrency, formatCurrency, formatPercent } from '../../utils/format';

/** The grid's largest font scale. Above it the cells form a list, whose text scales fully. */
export const MATRIX_FONT_SCALE = 1.15;

// At the highest tint, the person colors keep a contrast of 4.5 in both themes.
const TINT_OPACITY = { lowest: 0.05, range: 0.13 };
const MARKER_ICONS = { chosen: 'check', highest: 'star' };

function listMarkers({ isSelected, isHighest, isDisabled }) {
  return [isSelected && 'chosen', isHighest && 'highest', isDisabled && 'passed'].filter(Boolean);
}

function describeCell({ cell, claims, topUp }, t) {
  return [
    ...claims.map((claim) => t('matrix.spokenPerson', claim)),
    formatCompactCurrency(cell.lifetimeTotal),
    topUp && t('matrix.spokenTopUp', { amount: topUp }),
    ...listMarkers(cell).map((marker) => t(`matrix.${marker}`)),
  ]
    .filter(Boolean)
    .join(', ');
}

/** One pair of claim ages: its lifetime total, each person's percentage and any spousal top-up. */
export function MatrixCell({ cell, peopleById, isStacked, isNarrow, onPress }) {
  const { t } = useTranslation('socialSecurity');
  const { colors } = useAppTheme();
  const { isSelected, isDisabled, intensity } = cell;
  const claims = cell.people.map(({ personId, claimAge, piaPct, ownMonthly }) => ({
    hasOwnBenefit: ownMonthly > 0,
    name: peopleById[personId].displayLabel,
    shortName: getShortName(peopleById[personId]),
    role: peopleById[personId].role,
    age: claimAge,
    percent: formatPercent(piaPct, 0),
  }));
  const spousalMonthly = cell.people.find((person) => person.spousalMonthly > 0)?.spousalMonthly;
  const topUp = spousalMonthly && formatCurrency(spousalMonthly);

  const getColor = (color) => {
    if (isSelected) return 'onPrimary';
    return isDisabled ? 'textSecondary' : color;
  };
  const getTextProps = (color) => ({
    variant: 'labelSmall',
    color: getColor(color),
    align: 'center',
    ...(!isStacked && { maxFontSizeMultiplier: MATRIX_FONT_SCALE }),
  });
  const tint = {
    backgroundColor: colors.primary,
    opacity: isSelected ? 1 : TINT_OPACITY.lowest + TINT_OPACITY.range * intensity,
  };
  const isBlank = isDisabled && !isSelected;

  return (
    <Touchable
      role="radio"
      label={describeCell({ cell, claims, topUp }, t)}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      feedback="fade"
      onPress={onPress}
      style={[styles.cell, !isStacked && styles.gridCell]}
    >
      <View
        style={[styles.fill, isBlank ? [styles.blank, { borderColor: colors.divider }] : tint]}
      />
      {isStacked && (
        <AppText {...getTextProps('text')} variant="bodyStrong">
          {claims
            .map(({ shortName, age }) => t('matrix.personAge', { name: shortName, age }))
            .join(' · ')}
        </AppText>
      )}
      {!isBlank && (
        <>
          <AppText
            {...getTextProps('text')}
            variant={isNarrow ? 'bodyStrong' : 'titleSmall'}
            style={styles.total}
          >
            {formatCompactCurrency(cell.lifetimeTotal)}
          </AppText>
          <View style={(isStacked || !isNarrow) && styles.line}>
            {claims
              .filter(({ hasOwnBenefit }) => hasOwnBenefit)
              .map(({ role, percent }) => (
                <AppText key={role} {...getTextProps(TONES[role].color)}>
                  {percent}
                </AppText>
              ))}
          </View>
          {Boolean(topUp) && <AppText {...getTextProps('textSecondary')}>{`+${topUp}`}</AppText>}
        </>
      )}
      {listMarkers(cell).map((marker) => (
        <View key={marker} style={styles.marker}>
          {marker in MARKER_ICONS && (
            <Icon name={MARKER_ICONS[marker]} size={12} color={getColor('text')} />
          )}
          <AppText {...getTextProps('text')} style={!isBlank && styles.markerText}>
            {t(`matrix.${marker}`)}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', minHeight: 56, paddingVertical: 6 },
  gridCell: { flex: 1 },
  fill: { position: 'absolute', inset: 0, borderRadius: radii.field },
  blank: { borderWidth: 1, borderStyle: 'dashed' },
  total: { fontWeight: '700' },
  line: { flexDirection: 'row', gap: 6 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  markerText: { fontWeight: '600' },
});
