import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, IconContainer, PersonAvatar } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { spacing } from '../../constants/theme';
import { formatCurrency } from '../../utils/format';
import { CHEVRON_WIDTH } from '../shared/RowParts';

/** A card of account rows. Without `person` its heading shows a warning icon; `total` may be null. */
export function AccountCard({ person, title, hint, total = null, children }) {
  const isNarrow = useNarrowLayout();

  return (
    <Card padding="rows">
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <View style={styles.titleGroup}>
            {person ? (
              <PersonAvatar name={person.displayLabel} role={person.role} />
            ) : (
              <IconContainer name="alert-outline" tone="yellow" size={26} isRound />
            )}
            <AppText
              role="heading"
              variant={isNarrow ? 'titleSmall' : 'titleMedium'}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {total !== null && (
            <AppText
              variant="titleSmall"
              color="textSecondary"
              isNumeric
              style={!isNarrow && styles.total}
            >
              {formatCurrency(total)}
            </AppText>
          )}
        </View>
        {hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  total: { paddingRight: CHEVRON_WIDTH },
  title: { flexShrink: 1, fontWeight: '700' },
});
