import { accountRoutes } from '../screens/accounts/routes';
import { answerRoutes } from '../screens/answers/routes';
import { authRoutes } from '../screens/auth/routes';
import { cashFlowRoutes } from '../screens/cashFlows/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { decisionRoutes } from '../screens/decisions/routes';
import { faqRoutes } from '../screens/faq/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { partnerRoutes } from '../screens/partner/routes';
import { scenarioRoutes } from '../screens/scenarios/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { toolRoutes } from '../screens/tools/routes';
import { userDataRoutes } from '../screens/userData/routes';
import { withdrawalRoutes } from '../screens/withdrawals/routes';

const ROUTES = [
  ...dashboardRoutes,
  ...answerRoutes,
  ...accountRoutes,
  ...cashFlowRoutes,
  ...scenarioRoutes,
  ...withdrawalRoutes,
  ...toolRoutes,
  ...decisionRoutes,
  ...settingsRoutes,
  ...userDataRoutes,
  ...faqRoutes,
  ...authRoutes,
  ...onboardingRoutes,
  ...partnerRoutes,
];

/**
 * Returns the routes, each `{ name, component, groups }`, that belong to `group`:
 * - `signedOut`, `onboarding`: the stack of that stage; the first route opens first.
 * - `Plan`, `Accounts`, `Scenarios`, `Income`, `More`: the first screen of that tab.
 * - `detail`: opens inside the current tab, above its first screen.
 * - `editor`: opens above the tab bar.
 */
export function getRoutes(group) {
  return ROUTES.filter((route) => route.groups.includes(group));
}
