import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExplanationSheet } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';
import { selectDollarMode, selectIsPlanOwner } from '../../store';
import { buildExplanation } from './buildExplanation';

function hasRequestedYear({ years }, { year }) {
  return year === undefined || years.some((row) => row.year === year);
}

function FigureSheet({ request, plan, projection, sourceName, onClose }) {
  const { t, i18n } = useTranslation('explanations');
  const navigation = useNavigation();
  const dollarMode = useSelector(selectDollarMode);
  const isPlanOwner = useSelector(selectIsPlanOwner);
  const { title, articleId, hasAssumptions, ...text } = useMemo(
    () => buildExplanation(request, { plan, projection, dollarMode, i18n }),
    [request, plan, projection, dollarMode, i18n],
  );
  const article = useArticleLink(articleId);
  const editAction = {
    label: t('editAssumptions'),
    onPress: () => navigation.navigate('Assumptions'),
  };
  const explanation = {
    ...text,
    title: sourceName ? t('sourceTitle', { title, source: sourceName }) : title,
    article,
    actions: hasAssumptions && isPlanOwner ? [editAction] : [],
  };

  return <ExplanationSheet explanation={explanation} onClose={onClose} />;
}

/**
 * Returns a stable `openExplanation({ figure, year, source })` and the `explanationSheet` to render.
 * `buildExplanation` lists the figures. `source` is a key of `alternatives`, whose entries are
 * `{ plan, projection, name }`; `name` defaults to the scenario's. An open sheet follows its plan.
 */
export function useExplanation(plan, projection, alternatives) {
  const [request, setRequest] = useState(null);
  const subject = request?.source ? alternatives[request.source] : { plan, projection };
  const isAvailable = Boolean(subject?.projection);
  const isOpen = request !== null && isAvailable && hasRequestedYear(subject.projection, request);
  if (request !== null && !isOpen) setRequest(null);

  return {
    openExplanation: setRequest,
    explanationSheet: isOpen && (
      <FigureSheet
        request={request}
        plan={subject.plan}
        projection={subject.projection}
        sourceName={request.source && (subject.name ?? subject.plan.scenario.name)}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
