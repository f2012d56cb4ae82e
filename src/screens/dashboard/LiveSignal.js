import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SignalBadge, SignalSummary } from '../../components/common';
import { useHaptics } from '../../components/theme/haptics';
import { selectDollarMode } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { useLivePlan } from './LivePlan';

/** Plays an impact when `signal` changes during a drag, and not for a partner's edit. */
function useSignalHaptic(signal, isDragging) {
  const haptics = useHaptics();
  const previousSignal = useRef(signal);

  useEffect(() => {
    if (isDragging && signal !== previousSignal.current) haptics.playImpact();
    previousSignal.current = signal;
  }, [haptics, isDragging, signal]);
}

/** The signal and its one-line reason, for the expanded header. */
export function LiveSignalSummary({ onExplain }) {
  const { t } = useTranslation('dashboard');
  const { projection, isDragging } = useLivePlan();
  const points = getNetWorthPoints(projection, useSelector(selectDollarMode));
  const { code, endYear, depletionYear } = projection.signalReason;
  useSignalHaptic(projection.signal, isDragging);

  return (
    <SignalSummary
      signal={projection.signal}
      message={t(`reason.${code}`, {
        endYear,
        depletionYear,
        amount: formatCompactCurrency(points.at(-1).value),
        count: code === 'depleted' ? endYear - depletionYear : undefined,
      })}
      onPress={() => onExplain({ figure: 'signal' })}
    />
  );
}

/** The signal alone, for the collapsed header. */
export function LiveSignalBadge() {
  return <SignalBadge signal={useLivePlan().projection.signal} isLarge />;
}
