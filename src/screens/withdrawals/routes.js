import { AnnualTableScreen } from './AnnualTableScreen';
import { IncomeScreen } from './IncomeScreen';

export const withdrawalRoutes = [
  { name: 'IncomeHome', component: IncomeScreen, groups: ['Income'] },
  { name: 'AnnualTable', component: AnnualTableScreen, groups: ['detail'] },
];
