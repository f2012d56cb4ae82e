import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { lightColors } from '../../constants/theme';

const WHITE = lightColors.onGradient;
const GRADIENTS = {
  tile: {
    x1: 0,
    y1: 0,
    x2: 1024,
    y2: 1024,
    from: lightColors.gradientStart,
    to: lightColors.gradientEnd,
  },
  owner: { x1: 280, y1: 0, x2: 520, y2: 0, from: '#DDBBFF', to: WHITE },
  spouse: { x1: 360, y1: 720, x2: 540, y2: 500, from: '#74E4E4', to: WHITE },
};

/** The app icon, `size` points square, with a light edge that separates it from the gradient. */
export function Logo({ size = 98 }) {
  const { t } = useTranslation('common');
  const id = useId();

  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Defs>
          {Object.entries(GRADIENTS).map(([name, { from, to, ...vector }]) => (
            <LinearGradient key={name} id={id + name} gradientUnits="userSpaceOnUse" {...vector}>
              <Stop offset={0} stopColor={from} />
              <Stop offset={1} stopColor={to} />
            </LinearGradient>
          ))}
        </Defs>
        <Rect
          x={6}
          y={6}
          width={1012}
          height={1012}
          rx={230}
          fill={`url(#${id}tile)`}
          stroke={WHITE}
          strokeOpacity={0.4}
          strokeWidth={12}
        />
        <G
          transform="translate(7 -2)"
          fill="none"
          strokeWidth={84}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M240 770C420 770 470 588 610 428" stroke={`url(#${id}spouse)`} />
          <Path d="M240 566C400 566 520 531 610 428" stroke={`url(#${id}owner)`} />
          <Path d="M610 428L752 266M578 270L758 258L770 438" stroke={WHITE} />
        </G>
      </Svg>
    </View>
  );
}
