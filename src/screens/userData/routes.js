import { ExportScreen } from './ExportScreen';
import { UserDataScreen } from './UserDataScreen';

export const userDataRoutes = [
  { name: 'UserData', component: UserDataScreen, groups: ['detail'] },
  { name: 'Export', component: ExportScreen, groups: ['detail'] },
];
