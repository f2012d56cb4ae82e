import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Card, EmptyState, Screen } from '../../components/common';
import { OutlinedInput } from '../../components/forms';
import { spacing } from '../../constants/theme';
import { ArticleRows } from './ArticleRows';
import { GROUP_ICONS, listArticles } from './articles';
import { GroupHeading } from './GroupHeading';
import { searchArticles } from './searchArticles';

const MAX_QUERY_LENGTH = 100;
const SCROLL_PROPS = { keyboardDismissMode: 'on-drag' };

function ArticleGroups({ articles }) {
  return Object.keys(GROUP_ICONS).map((groupId) => (
    <Card key={groupId} style={styles.group}>
      <GroupHeading groupId={groupId} />
      <ArticleRows articles={articles.filter((article) => article.groupId === groupId)} />
    </Card>
  ));
}

function SearchResults({ results, onClear }) {
  const { t } = useTranslation('faq');

  if (results.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.showAll'), variant: 'tonal', onPress: onClear }}
      />
    );
  }
  return (
    <Card padding="rows" title={t('search.resultCount', { count: results.length })}>
      <ArticleRows articles={results} />
    </Card>
  );
}

export function FaqScreen({ navigation }) {
  const { t } = useTranslation('faq');
  const [articles] = useState(listArticles);
  const [query, setQuery] = useState('');
  const clearQuery = () => setQuery('');

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      ScrollComponent={KeyboardAwareScrollView}
      scrollProps={SCROLL_PROPS}
    >
      <Card>
        <OutlinedInput
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          returnKeyType="search"
          action={
            query ? { icon: 'close', label: t('search.clear'), onPress: clearQuery } : undefined
          }
        />
      </Card>
      {query.trim() ? (
        <SearchResults results={searchArticles(articles, query)} onClear={clearQuery} />
      ) : (
        <ArticleGroups articles={articles} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingBottom: spacing.xs },
});
