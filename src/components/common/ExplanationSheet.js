import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStackedLayout } from '../theme/useStackedLayout';
import { AppText } from './AppText';
import { ArithmeticPanel } from './ArithmeticPanel';
import { BottomSheet } from './BottomSheet';
import { Button, ButtonRow } from './Button';
import { Hint } from './Hint';
import { ListRow } from './ListRow';

/**
 * Explains one figure. `explanation` is null while the sheet is closed; otherwise it holds formatted
 * text: `{ title, figure, sentence, groups, tip, article, actions }`. Each of `groups` is the props
 * of an `ArithmeticPanel`. `article` and each of `actions` are `{ label, onPress }`, and close the
 * sheet first. Only `title` and `sentence` are required. Children follow the groups.
 */
export function ExplanationSheet({ explanation, onClose, children }) {
  const { t } = useTranslation('common');
  const isStacked = useStackedLayout();
  if (!explanation) return null;
  const { title, figure, sentence, groups = [], tip, article, actions = [] } = explanation;

  function runAction({ onPress }) {
    onClose();
    onPress();
  }

  const heading = figure ? (
    <>
      <AppText
        role="heading"
        variant="bodyStrong"
        color="textSecondary"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      <AppText variant="display" isNumeric>
        {figure}
      </AppText>
    </>
  ) : undefined;

  const actionButtons = actions.map((action) => (
    <Button
      key={action.label}
      variant="tonal"
      label={action.label}
      onPress={() => runAction(action)}
    />
  ));
  // The remaining actions scroll, so that the fixed footer leaves room for the explanation.
  const footerActionCount = isStacked ? 0 : 1;
  const footer = (
    <ButtonRow>
      {actionButtons.slice(0, footerActionCount)}
      <Button label={t('actions.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <BottomSheet isVisible title={title} heading={heading} footer={footer} onClose={onClose}>
      <AppText style={styles.sentence}>{sentence}</AppText>
      {groups.map((group, index) => (
        <ArithmeticPanel key={index} {...group} />
      ))}
      {children}
      {Boolean(tip) && <Hint icon="lightbulb-on-outline">{tip}</Hint>}
      {article && (
        <ListRow
          icon="book-open-page-variant-outline"
          title={article.label}
          onPress={() => runAction(article)}
        />
      )}
      {actionButtons.slice(footerActionCount)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sentence: { fontSize: 16, lineHeight: 23 },
});
