import { ExplanationSheet } from '../../components/common';
import { useArticleLink } from '../../hooks/useArticleLink';

/** An `ExplanationSheet` that links to the FAQ article `articleId`. Mount it only while open. */
export function InfoSheet({ articleId, onClose, ...explanation }) {
  const article = useArticleLink(articleId);
  return <ExplanationSheet explanation={{ ...explanation, article }} onClose={onClose} />;
}
