import { createContext, useContext } from 'react';

const SILENT_HAPTICS = {
  playSelection() {},
  playImpact() {},
  playSuccess() {},
  playWarning() {},
};

const HapticsContext = createContext(SILENT_HAPTICS);

/** Provides the `haptics` service, or no-op functions while `isEnabled` is false. */
export function HapticsProvider({ haptics, isEnabled = true, children }) {
  return <HapticsContext value={isEnabled ? haptics : SILENT_HAPTICS}>{children}</HapticsContext>;
}

/** Returns `{ playSelection, playImpact, playSuccess, playWarning }`. */
export function useHaptics() {
  return useContext(HapticsContext);
}
