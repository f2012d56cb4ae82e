import { createSelector } from '@reduxjs/toolkit';
import { format, getYear } from 'date-fns';

export const selectUser = (state) => state.session.user;
export const selectUid = (state) => state.session.user?.uid ?? null;

export function selectAppStatus({ session, server, environment }) {
  if (!session.isUserKnown) return 'starting';
  if (!session.user) return 'signedOut';
  if (!session.isRestored) return session.isAuthenticated ? 'loadingPlan' : 'starting';
  if (server.isLoaded) return server.plan ? 'ready' : 'needsOnboarding';
  const canLoad = environment.isConnected && server.listenerStatus !== 'unreachable';
  return canLoad ? 'loadingPlan' : 'planError';
}

export const selectNow = (state) => state.environment.now;
export const selectToday = createSelector([selectNow], (now) => format(now, 'yyyy-MM-dd'));
export const selectStartYear = (state) => getYear(selectNow(state));

export const selectThemeMode = (state) => state.device.themeMode;
export const selectIsHapticsEnabled = (state) => state.device.isHapticsEnabled;
export const selectDollarMode = (state) => state.device.dollarMode;
export const selectPendingInviteCode = (state) => state.device.pendingInviteCode;
export const selectIsPartnerPreview = (state) => state.preferences.isPartnerPreview;
export const selectSharingChange = (state) => state.preferences.sharingChange;
