import { CashFlowEditorScreen } from './CashFlowEditorScreen';
import { CashFlowListScreen } from './CashFlowListScreen';

export const cashFlowRoutes = [
  { name: 'CashFlows', component: CashFlowListScreen, groups: ['detail'] },
  { name: 'CashFlowEditor', component: CashFlowEditorScreen, groups: ['editor'] },
];
