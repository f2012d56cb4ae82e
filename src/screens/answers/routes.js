import { AgeMapScreen } from './AgeMapScreen';

export const answerRoutes = [{ name: 'AgeMap', component: AgeMapScreen, groups: ['detail'] }];
