import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Hint, Icon, Notice, Touchable } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import { usePlanNotices } from '../../hooks/usePlanNotices';

const HIT_SLOP = { top: spacing.xs, bottom: spacing.md };

/** The titles of the plan's notices, compact enough for the curve's card. */
export const CurveNotices = memo(function CurveNotices({ onPress }) {
  const notices = usePlanNotices();
  const hasWarning = notices.some(({ tone }) => tone === 'warning');
  const backgroundColor = useColor(hasWarning ? 'signalYellowContainer' : 'primaryContainer');
  if (notices.length === 0) return null;

  return (
    <Touchable
      feedback="fade"
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.panel, { backgroundColor }]}
    >
      <View style={styles.titles}>
        {notices.map(({ id, icon, title }) => (
          <Hint key={id} icon={icon} iconColor={hasWarning ? 'signalYellow' : 'primary'} isCompact>
            {title}
          </Hint>
        ))}
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
});

/** The plan's notices in full. Each action closes the sheet before it navigates. */
export function NoticesSheet({ onClose }) {
  const { t } = useTranslation('dashboard');
  const notices = usePlanNotices();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet isVisible={notices.length > 0} title={t('notices.title')} onClose={onClose}>
      {notices.map(({ id, action, ...notice }) => (
        <Notice key={id} {...notice} action={{ ...action, onPress: () => runAction(action) }} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
  },
  titles: { flex: 1, gap: 2 },
});
