import { CompareScreen } from './CompareScreen';
import { ScenarioEditorScreen } from './ScenarioEditorScreen';
import { ScenarioListScreen } from './ScenarioListScreen';

export const scenarioRoutes = [
  { name: 'ScenarioList', component: ScenarioListScreen, groups: ['Scenarios'] },
  { name: 'Compare', component: CompareScreen, groups: ['detail'] },
  { name: 'ScenarioEditor', component: ScenarioEditorScreen, groups: ['editor'] },
];
