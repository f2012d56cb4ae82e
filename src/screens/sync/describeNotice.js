import { describeRefusal } from '../../utils/describeRefusal';

function describeFailedAction(t, { action, collectionName, label }) {
  const subject = label ? t('subject.named', { label }) : t(`subject.${collectionName}`);
  return t(`failedAction.${action}`, { subject });
}

/** Returns `{ tone, title, sentences }` for a sync notice. `t` reads the `sync` namespace. */
export function describeNotice(t, notice) {
  switch (notice.type) {
    case 'refused':
      return {
        tone: 'error',
        title: describeFailedAction(t, notice),
        sentences: [describeRefusal(notice)],
      };
    case 'faulted':
      return { tone: 'error', title: describeFailedAction(t, notice), sentences: [t('faulted')] };
    case 'storageFailed':
    case 'queueUnavailable':
      return {
        tone: 'warning',
        title: t(`${notice.type}.title`),
        sentences: [t(`${notice.type}.message`)],
      };
    case 'dataRebuilt': {
      const count = notice.lostChangeCount;
      const lossSentences = count > 0 ? [t('dataRebuilt.lost', { count })] : [];
      return {
        tone: 'warning',
        title: t('dataRebuilt.title'),
        sentences: [t('dataRebuilt.message'), ...lossSentences],
      };
    }
    default:
      throw new Error(`Unknown notice.type: ${notice.type}`);
  }
}
