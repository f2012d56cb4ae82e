import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { InsetPanel } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';

const OPERATOR_ICONS = {
  plus: 'plus',
  minus: 'minus',
  times: 'close',
  divide: 'division',
  equals: 'equal',
};

function ArithmeticRow({ operator, icon, label, hint, value, isTotal }) {
  const { t } = useTranslation('common');
  const backgroundColor = useColor(isTotal ? 'primary' : 'surface');
  const isStacked = useStackedLayout();
  const spokenOperator = operator && t(`operator.${operator}`);

  return (
    <View
      accessible
      role="group"
      aria-label={[spokenOperator, label, value, hint].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={[styles.operator, isStacked && styles.largeOperator, { backgroundColor }]}>
        <Icon
          name={icon ?? OPERATOR_ICONS[operator] ?? 'circle-small'}
          size={isStacked ? 22 : 14}
          color={isTotal ? 'onPrimary' : 'primary'}
        />
      </View>
      <View style={styles.fill}>
        <View style={!isStacked && styles.columns}>
          <AppText
            variant="titleSmall"
            style={[!isStacked && styles.fill, !isTotal && styles.termLabel]}
          >
            {label}
          </AppText>
          <AppText
            variant={isTotal ? 'titleMedium' : 'titleSmall'}
            color={isTotal ? 'primary' : 'text'}
            align={isStacked ? 'left' : 'right'}
            isNumeric
            style={[!isStacked && styles.value, isTotal && styles.totalValue]}
          >
            {value}
          </AppText>
        </View>
        {Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

/**
 * A calculation, row by row. `rows` are `{ operator, icon, label, hint, value }`, where `operator`
 * is `plus`, `minus`, `times`, `divide`, `equals` or absent. `total` is `{ label, hint, value }`.
 */
export function ArithmeticPanel({ title, rows, total }) {
  return (
    <InsetPanel style={styles.panel}>
      {Boolean(title) && (
        <AppText variant="captionStrong" color="textSecondary">
          {title}
        </AppText>
      )}
      {rows.map((row, index) => (
        <ArithmeticRow key={index} {...row} />
      ))}
      {total && (
        <>
          <Divider color="text" />
          <ArithmeticRow {...total} operator="equals" isTotal />
        </>
      )}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', gap: 10 },
  operator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.full,
  },
  largeOperator: { width: 32, height: 32, marginTop: spacing.xs },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.sm },
  termLabel: { fontWeight: '500' },
  value: { maxWidth: '62%' },
  totalValue: { fontWeight: '700' },
});
