import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Hint, Icon, Notice, Touchable } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import { usePlanNotices } from '../shared/usePlanNotices';

const HIT_SLOP = { top: spacing.xs, bottom: spacing.md };

/** The titles of the plan's notices, compact enough for the curve's card. A tap opens them in full. */
export const CurveNotices = memo(function CurveNotices() {
  const { t } = useTranslation('dashboard');
  const notices = usePlanNotices();
  const [isOpen, setIsOpen] = useState(false);
  const hasWarning = notices.some(({ tone }) => tone === 'warning');
  const backgroundColor = useColor(hasWarning ? 'signalYellowContainer' : 'primaryContainer');
  if (notices.length === 0) return null;

  const closeSheet = () => setIsOpen(false);
  const withClosing = (action) => ({
    ...action,
    onPress: () => {
      closeSheet();
      action.onPress();
    },
  });

  return (
    <>
      <Touchable
        feedback="fade"
        hitSlop={HIT_SLOP}
        onPress={() => setIsOpen(true)}
        style={[styles.panel, { backgroundColor }]}
      >
        <View style={styles.titles}>
          {notices.map(({ id, icon, title }) => (
            <Hint
              key={id}
              icon={icon}
              iconColor={hasWarning ? 'signalYellow' : 'primary'}
              isCompact
            >
              {title}
            </Hint>
          ))}
        </View>
        <Icon name="chevron-right" size={18} />
      </Touchable>
      <BottomSheet isVisible={isOpen} title={t('notices.title')} onClose={closeSheet}>
        {notices.map(({ id, action, ...notice }) => (
          <Notice key={id} {...notice} action={withClosing(action)} />
        ))}
      </BottomSheet>
    </>
  );
});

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
