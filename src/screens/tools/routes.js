import { HealthGapScreen } from './HealthGapScreen';
import { QcdScreen } from './QcdScreen';
import { SeppScreen } from './SeppScreen';
import { ToolsScreen } from './ToolsScreen';

export const toolRoutes = [
  { name: 'Tools', component: ToolsScreen, groups: ['detail'] },
  { name: 'Sepp', component: SeppScreen, groups: ['detail'] },
  { name: 'HealthGap', component: HealthGapScreen, groups: ['detail'] },
  { name: 'Qcd', component: QcdScreen, groups: ['detail'] },
];
