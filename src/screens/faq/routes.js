import { FaqArticleScreen } from './FaqArticleScreen';
import { FaqScreen } from './FaqScreen';

export const faqRoutes = [
  { name: 'Faq', component: FaqScreen, groups: ['detail'] },
  { name: 'FaqArticle', component: FaqArticleScreen, groups: ['detail'] },
];
