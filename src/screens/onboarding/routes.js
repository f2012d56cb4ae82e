import { OnboardingScreen } from './OnboardingScreen';

export const onboardingRoutes = [
  { name: 'Onboarding', component: OnboardingScreen, groups: ['onboarding'] },
];
