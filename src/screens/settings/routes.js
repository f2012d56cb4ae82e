import { AssumptionsScreen } from './AssumptionsScreen';
import { BenefitsScreen } from './BenefitsScreen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';

export const settingsRoutes = [
  { name: 'MoreHome', component: MoreScreen, groups: ['More'] },
  { name: 'Assumptions', component: AssumptionsScreen, groups: ['editor'] },
  { name: 'Profile', component: ProfileScreen, groups: ['editor'] },
  { name: 'Benefits', component: BenefitsScreen, groups: ['editor'] },
];
