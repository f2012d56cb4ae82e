import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations, radii, spacing } from '../../constants/theme';
import { useColor } from '../theme/useAppTheme';
import { Card } from './Card';

// The delay keeps a load that finishes quickly from flashing the placeholder.
const DELAYED_FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 150,
  animationDuration: durations.fade,
  animationFillMode: 'backwards',
};

/** Loading placeholder: one card for each entry of `cardHeights`, in points. */
export function Skeleton({ cardHeights = [220, 140] }) {
  const { t } = useTranslation('common');
  const fill = { backgroundColor: useColor('surfaceVariant') };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.cards, DELAYED_FADE_IN]}
    >
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.heading, fill]} />
          <View style={[styles.block, fill]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  heading: { width: '45%', height: 18, borderRadius: radii.full },
  block: { flex: 1, borderRadius: radii.field },
});
