import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { darkColors, durations, radii, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIGNAL_GLYPHS = { green: 'check-bold', yellow: 'alert', red: 'close-thick' };
const CROSS_FADE = { transitionProperty: 'backgroundColor', transitionDuration: durations.fade };

const SignalEmblem = memo(function SignalEmblem({ signal }) {
  // The dark signal colors have sufficient contrast on the gradient in both themes.
  const fill = { backgroundColor: darkColors[TONES[signal].color] };

  return (
    <View style={styles.emblem}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, fill, CROSS_FADE]} />
      <Animated.View style={[styles.disc, fill, CROSS_FADE]}>
        <Icon name={SIGNAL_GLYPHS[signal]} size={26} color={darkColors.onPerson} />
      </Animated.View>
    </View>
  );
});

/** The signal with its `message`, on the gradient. The whole row is one button for `onPress`. */
export function SignalSummary({ signal, message, onPress }) {
  const { t } = useTranslation('common');
  const title = t(`signal.${signal}`);

  return (
    <Touchable
      label={`${title}. ${message}`}
      accessibilityHint={t('explainHint')}
      feedback="fade"
      onPress={onPress}
      style={styles.summary}
    >
      <SignalEmblem signal={signal} />
      <View style={styles.text}>
        <AppText variant="titleLarge" color="onGradient">
          {title}
        </AppText>
        <AppText color="onGradientSecondary" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </View>
      <Icon name="information-outline" size={22} color="onGradientSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: 6 },
  emblem: { padding: spacing.xs },
  halo: { borderRadius: radii.full, opacity: 0.25 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 46,
    height: 46,
    borderRadius: radii.full,
  },
  text: { flex: 1 },
});
