import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, EmptyState, Hint, Screen } from '../../components/common';
import { ArticleRows } from './ArticleRows';
import { listArticles } from './articles';
import { GroupHeading } from './GroupHeading';

function Article({ article, relatedArticles }) {
  const { t } = useTranslation('faq');

  return (
    <>
      <Card>
        <GroupHeading groupId={article.groupId} />
        <AppText role="heading" variant="titleLarge">
          {article.title}
        </AppText>
        <AppText style={styles.answer}>{article.answer}</AppText>
      </Card>
      <Card title={t('article.details')}>
        {article.details.map((paragraph) => (
          <AppText key={paragraph} style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
      </Card>
      {article.limits.length > 0 && (
        <Card title={t('article.limits')}>
          {article.limits.map((limit) => (
            <Hint key={limit} icon="minus-circle-outline" iconColor="primary">
              {limit}
            </Hint>
          ))}
        </Card>
      )}
      <Card padding="rows" title={t('article.related')}>
        <ArticleRows articles={relatedArticles} />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('disclaimer')}
      </AppText>
    </>
  );
}

export function FaqArticleScreen({ navigation, route }) {
  const { t } = useTranslation('faq');
  const [articles] = useState(listArticles);
  const article = articles.find(({ id }) => id === route.params.articleId);

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {article ? (
        <Article
          article={article}
          relatedArticles={articles.filter(
            (other) => other.groupId === article.groupId && other !== article,
          )}
        />
      ) : (
        <EmptyState
          icon="text-search"
          title={t('article.missingTitle')}
          message={t('article.missingMessage')}
          action={{ label: t('article.openFaq'), onPress: () => navigation.replace('Faq') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { fontSize: 17, lineHeight: 25 },
  paragraph: { lineHeight: 22 },
});
