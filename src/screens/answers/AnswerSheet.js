import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExplanationSheet, Hint } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';
import { selectIsSharing, selectPartnerPerson } from '../../store';
import { TrialComparison } from './TrialComparison';

/** Explains `item`. `onTry` is absent when it cannot be tried. Other props go to `TrialComparison`. */
export function AnswerSheet({ item, onTry, onClose, ...comparisonProps }) {
  const { t } = useTranslation('answers');
  const navigation = useNavigation();
  const article = useArticleLink('answers');
  const isSharing = useSelector(selectIsSharing);
  const partner = useSelector(selectPartnerPerson);
  const { link, trial } = item;
  const actions = [
    onTry && { label: t('try.action'), onPress: onTry },
    link && { label: link.label, onPress: () => navigation.navigate(...link.route) },
  ];

  const explanation = {
    title: item.title ?? item.emptyText ?? item.label,
    figure: item.value,
    sentence: item.isPending ? t('pending') : item.sentence,
    tip: item.tip,
    article,
    actions: actions.filter(Boolean),
  };

  return (
    <ExplanationSheet explanation={explanation} onClose={onClose}>
      {trial && <TrialComparison item={item} {...comparisonProps} />}
      {trial?.patch && !onTry && <Hint icon="check-circle-outline">{t('try.applied')}</Hint>}
      {onTry && (
        <Hint icon="layers-plus">
          {t('try.saves', {
            name: partner?.displayLabel,
            context: isSharing ? 'shared' : undefined,
          })}
        </Hint>
      )}
    </ExplanationSheet>
  );
}
