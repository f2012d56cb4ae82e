import { weakMapMemoize } from '@reduxjs/toolkit';

/** Returns the `{ year, value }` chart points of `projection`, cached by identity and mode. */
export const getNetWorthPoints = weakMapMemoize((projection, dollarMode) =>
  projection.years.map(({ year, netWorth, inflationFactor }) => ({
    year,
    value: dollarMode === 'today' ? netWorth / inflationFactor : netWorth,
  })),
);
