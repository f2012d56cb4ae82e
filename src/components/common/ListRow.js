import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconContainer } from './IconContainer';
import { Touchable } from './Touchable';

function RowText({ title, subtitle, value, amount, trailing, isDestructive, children }) {
  const isStacked = useStackedLayout();

  return (
    <View style={isStacked ? styles.stackedColumns : styles.columns}>
      <View style={[styles.text, !isStacked && styles.textColumn]}>
        <AppText variant="titleSmall" color={isDestructive ? 'signalRed' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText color="textSecondary">{subtitle}</AppText>}
        {children}
      </View>
      {Boolean(value) && (
        <AppText
          color="textSecondary"
          align={isStacked ? 'left' : 'right'}
          style={!isStacked && styles.value}
        >
          {value}
        </AppText>
      )}
      {Boolean(amount) && (
        <AppText variant="titleSmall" isNumeric>
          {amount}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

/**
 * Row of a `Card` with `padding="rows"`. Left: `icon` with `tone`, or a `leading` element. Middle:
 * `title`, `subtitle` and children. Right: `value` (secondary text), `amount` (bold figure) or a
 * `trailing` element. `onPress` makes it a button, with a chevron unless `hasChevron` is false.
 * `action` is a separate control outside that button. Other props go to `Touchable`.
 */
export function ListRow({
  title,
  subtitle,
  value,
  amount,
  trailing,
  icon,
  tone,
  leading,
  action,
  isDestructive,
  hasChevron = true,
  children,
  ...pressableProps
}) {
  const isStacked = useStackedLayout();
  const content = (
    <>
      {icon ? <IconContainer name={icon} tone={isDestructive ? 'red' : tone} /> : leading}
      <RowText {...{ title, subtitle, value, amount, trailing, isDestructive }}>{children}</RowText>
    </>
  );

  return (
    <View style={[styles.row, isStacked && styles.wrappingRow]}>
      {pressableProps.onPress ? (
        <Touchable feedback="fade" style={styles.main} {...pressableProps}>
          {content}
          {hasChevron && (
            <Icon name="chevron-right" size={22} color="outline" style={styles.chevron} />
          )}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: spacing.xs },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedColumns: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { gap: 2, maxWidth: '100%' },
  textColumn: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
