import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { getCatchUpAlerts } from '../engine';
import { selectActivePlan, selectUid } from '../store';

const NO_ALERTS = { alerts: [], unknownPersonIds: [] };

const selectCatchUpAlerts = createSelector([selectActivePlan, selectUid], (plan, uid) =>
  plan ? getCatchUpAlerts(plan, uid) : NO_ALERTS,
);

/** Returns the result of `getCatchUpAlerts` for the accounts that this user may see. */
export function useCatchUpAlerts() {
  return useSelector(selectCatchUpAlerts);
}

export function useCatchUpAlertCount() {
  return useSelector((state) => selectCatchUpAlerts(state).alerts.length);
}
