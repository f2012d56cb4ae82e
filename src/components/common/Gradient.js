import { LinearGradient } from 'expo-linear-gradient';

import { useAppTheme } from '../theme/useAppTheme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The brand gradient, from top left to bottom right. Props go to `LinearGradient`. */
export function Gradient(props) {
  const { colors } = useAppTheme();

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...props}
    />
  );
}
