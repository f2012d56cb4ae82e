import { weakMapMemoize } from '@reduxjs/toolkit';

import { convertAmount } from './yearFigures';

/** Returns the `{ year, value }` chart points of `projection`, cached by identity and mode. */
export const getNetWorthPoints = weakMapMemoize((projection, dollarMode) =>
  projection.years.map((row) => ({
    year: row.year,
    value: convertAmount(row.netWorth, row, dollarMode),
  })),
);
