import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isVisibilityLowered, VISIBILITY_LEVELS } from '../../../functions/shared/visibility';
import { AppText, Icon, Touchable } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { VISIBILITY_ICONS } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';

const CIRCLE_SIZE = 44;
const HALO_WIDTH = 4;
const HALO_SIZE = CIRCLE_SIZE + 2 * HALO_WIDTH;

const STEP_COLORS = {
  unavailable: { fill: 'surfaceVariant', icon: 'outline', label: 'textSecondary' },
  available: { fill: 'surface', border: 'primary', icon: 'primary', label: 'text' },
  selected: { fill: 'primary', halo: 'primaryContainer', icon: 'onPrimary', label: 'primary' },
};

function getStepState(level, { value, savedValue }) {
  if (level === value) return 'selected';
  return isVisibilityLowered(savedValue, level) ? 'unavailable' : 'available';
}

function getCaptionKey(level, { state, savedValue, isSharing }) {
  if (isSharing && level === savedValue && level !== 'private') return 'status.saved';
  return state === 'available' ? `summary.${level}` : `status.${state}`;
}

/** Spans the gap between the previous step's circle and the enclosing step's. */
function Arrow({ color }) {
  const { colors } = useAppTheme();

  return (
    <View style={styles.arrow}>
      <View style={[styles.arrowLine, { backgroundColor: colors[color] }]} />
      <Icon name="chevron-right" size={22} color={color} style={styles.arrowHead} />
    </View>
  );
}

function Step({ level, state, caption, arrowColor, onPress }) {
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  const isStacked = useStackedLayout();
  const { fill, border = fill, halo, icon, label } = STEP_COLORS[state];
  const align = isStacked ? 'left' : 'center';

  return (
    <View style={!isStacked && styles.column}>
      {arrowColor && !isStacked && <Arrow color={arrowColor} />}
      <Touchable
        role="radio"
        label={`${t(`visibility.${level}`)}, ${caption}`}
        aria-checked={state === 'selected'}
        onPress={onPress}
        style={[styles.step, isStacked && styles.stackedStep]}
      >
        <View style={[styles.halo, { backgroundColor: colors[halo] }]}>
          <View
            style={[styles.circle, { backgroundColor: colors[fill], borderColor: colors[border] }]}
          >
            <Icon name={VISIBILITY_ICONS[level]} size={22} color={icon} />
          </View>
        </View>
        <View style={isStacked && styles.column}>
          <AppText variant="bodyStrong" color={label} align={align}>
            {t(`visibility.${level}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align={align}>
            {caption}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

/**
 * The three visibility levels as one-way steps. A level at or above `savedValue` calls
 * `onChange(level)`; a lower one calls `onRefuse`.
 */
export function VisibilitySelector({ label, value, savedValue, isSharing, onChange, onRefuse }) {
  const { t } = useTranslation('accounts');
  const isStacked = useStackedLayout();

  return (
    <View role="radiogroup" aria-label={label} style={isStacked ? styles.stack : styles.row}>
      {VISIBILITY_LEVELS.map((level, index) => {
        const state = getStepState(level, { value, savedValue });
        const isReachable = isVisibilityLowered(level, savedValue);
        return (
          <Step
            key={level}
            level={level}
            state={state}
            caption={t(`visibility.${getCaptionKey(level, { state, savedValue, isSharing })}`)}
            arrowColor={index > 0 && (isReachable ? 'primary' : 'divider')}
            onPress={state === 'unavailable' ? onRefuse : () => onChange(level)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { gap: spacing.sm },
  column: { flex: 1 },
  step: { alignItems: 'center', gap: spacing.xs },
  stackedStep: { flexDirection: 'row', gap: spacing.md },
  halo: { padding: HALO_WIDTH, borderRadius: HALO_SIZE / 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  arrow: {
    position: 'absolute',
    left: '-50%',
    width: '100%',
    height: HALO_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: HALO_SIZE / 2 + spacing.xs,
    pointerEvents: 'none',
  },
  arrowLine: { flex: 1, height: 2, borderRadius: radii.full },
  arrowHead: { marginLeft: -13, marginRight: -spacing.sm },
});
