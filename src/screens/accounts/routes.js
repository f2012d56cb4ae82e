import { AccountEditorScreen } from './AccountEditorScreen';
import { AccountListScreen } from './AccountListScreen';
import { PartnerAccountScreen } from './PartnerAccountScreen';

export const accountRoutes = [
  { name: 'AccountList', component: AccountListScreen, groups: ['Accounts'] },
  { name: 'PartnerAccount', component: PartnerAccountScreen, groups: ['detail'] },
  { name: 'AccountEditor', component: AccountEditorScreen, groups: ['editor'] },
];
