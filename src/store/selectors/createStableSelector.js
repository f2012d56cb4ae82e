import { createSelector } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * Like createSelector, but each part of a result that equals the previous result's keeps its
 * identity. Dependent selectors and components then skip a change that does not affect them.
 */
export function createStableSelector(inputSelectors, calculateResult) {
  let previousResult;
  return createSelector(inputSelectors, (...inputs) => {
    previousResult = copyWithStructuralSharing(previousResult, calculateResult(...inputs));
    return previousResult;
  });
}
