import { JoinScreen } from './JoinScreen';
import { PartnerScreen } from './PartnerScreen';
import { ReviewRecordsScreen } from './ReviewRecordsScreen';

export const partnerRoutes = [
  { name: 'Partner', component: PartnerScreen, groups: ['detail'] },
  { name: 'ReviewRecords', component: ReviewRecordsScreen, groups: ['detail'] },
  { name: 'Join', component: JoinScreen, groups: ['onboarding', 'editor'] },
];
