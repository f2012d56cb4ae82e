import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { HeaderPill, Notice, OfflineBanner } from '../../components/common';
import { spacing } from '../../constants/theme';
import {
  discardEntry,
  dismissNotice,
  retryQueue,
  selectNotices,
  selectSyncStatus,
} from '../../store';
import { SharingChangeNotice } from '../partner/SharingChangeNotice';
import { describeNotice } from './describeNotice';

function SyncNotice({ notice, followingCount }) {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const { tone, title, sentences } = describeNotice(t, notice);
  const countSentences = followingCount > 0 ? [t('moreNotices', { count: followingCount })] : [];
  const isFaulted = notice.type === 'faulted';

  return (
    <>
      <Notice
        isPinned
        tone={tone}
        title={title}
        message={[...sentences, ...countSentences].join(' ')}
        onDismiss={isFaulted ? undefined : () => dispatch(dismissNotice(notice.id))}
      />
      {isFaulted && (
        <View style={styles.actions}>
          <HeaderPill
            isWide
            icon="refresh"
            label={t('retry')}
            onPress={() => dispatch(retryQueue())}
          />
          <HeaderPill
            isWide
            icon="delete-outline"
            label={t('discard')}
            onPress={() => dispatch(discardEntry(notice.id))}
          />
        </View>
      )}
    </>
  );
}

/** The offline banner and one notice, the oldest sync notice first, shown in every screen's header. */
export function SyncBanner() {
  const isBannerVisible = useSelector((state) => selectSyncStatus(state).isBannerVisible);
  const pendingCount = useSelector((state) => selectSyncStatus(state).pendingCount);
  const notices = useSelector(selectNotices);
  // A fault holds the queue until the user acts, so the banner's promise to sync would be false.
  const hasFault = notices.some((notice) => notice.type === 'faulted');

  return (
    <>
      {isBannerVisible && !hasFault && <OfflineBanner pendingCount={pendingCount} />}
      {notices.length > 0 && <SyncNotice notice={notices[0]} followingCount={notices.length - 1} />}
      {notices.length === 0 && <SharingChangeNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
