import { DecisionDetailScreen } from './DecisionDetailScreen';
import { DecisionListScreen } from './DecisionListScreen';
import { LogDecisionScreen } from './LogDecisionScreen';

export const decisionRoutes = [
  { name: 'Decisions', component: DecisionListScreen, groups: ['detail'] },
  { name: 'DecisionDetail', component: DecisionDetailScreen, groups: ['detail'] },
  { name: 'LogDecision', component: LogDecisionScreen, groups: ['editor'] },
];
