import { useNavigation } from '@react-navigation/native';

import { AppText, DividedList, ListRow } from '../../components/common';

/** Rows that open `articles`. A search result also shows its `excerpt`. */
export function ArticleRows({ articles }) {
  const navigation = useNavigation();

  return (
    <DividedList inset={0}>
      {articles.map(({ id, title, excerpt }) => (
        <ListRow
          key={id}
          title={title}
          label={title}
          onPress={() => navigation.push('FaqArticle', { articleId: id })}
        >
          {Boolean(excerpt) && (
            <AppText color="textSecondary" numberOfLines={3}>
              {excerpt}
            </AppText>
          )}
        </ListRow>
      ))}
    </DividedList>
  );
}
