import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Icon, Touchable } from '../../../components/common';
import { useAppTheme } from '../../../components/theme/useAppTheme';
import { spacing } from '../../../constants/theme';
import { MAX_FONT_SCALE } from './tableLayout';

function HeaderCell({ name, align, onExplain, style }) {
  const { t } = useTranslation('withdrawals');
  const title = t(`columns.${name}`);

  return (
    <Touchable
      label={t('common:explain', { subject: title })}
      feedback="fade"
      onPress={() => onExplain({ figure: name })}
      style={[styles.cell, style]}
    >
      <AppText
        variant="captionStrong"
        color="textSecondary"
        align={align}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <Icon name="information-outline" size={14} />
    </Touchable>
  );
}

/** The column headers of `table`, the result of `useTable`. They follow its horizontal scroll. */
export function TableHeader({ table, onExplain }) {
  const { colors } = useAppTheme();
  const { columns, columnsWidth, yearWidth, headerHeight } = table.layout;
  const { offset } = table.horizontalScroll;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  const borderColor = colors.divider;

  return (
    <View
      style={[
        styles.header,
        { height: headerHeight, backgroundColor: colors.surface, borderColor },
      ]}
    >
      <HeaderCell
        name="year"
        onExplain={onExplain}
        style={[styles.yearCell, { width: yearWidth, borderColor }]}
      />
      <View style={styles.viewport}>
        <Animated.View style={[styles.columns, { width: columnsWidth }, scrollStyle]}>
          {columns.map(({ name, width }) => (
            <HeaderCell
              key={name}
              name={name}
              align="right"
              onExplain={onExplain}
              style={[styles.amountCell, { width }]}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  columns: { flexDirection: 'row', minWidth: '100%', height: '100%' },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: 7 },
  yearCell: { paddingLeft: spacing.md, borderRightWidth: 1 },
  amountCell: { flexGrow: 1, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
