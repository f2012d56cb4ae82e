import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns `{ label, onPress }` for the FAQ article `articleId`, as `ExplanationSheet` takes it. */
export function useArticleLink(articleId) {
  const { t } = useTranslation('faq');
  const navigation = useNavigation();

  return {
    label: t(`articles.${articleId}.title`),
    onPress: () => navigation.navigate('FaqArticle', { articleId }),
  };
}
