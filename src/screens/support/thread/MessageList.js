import {useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import PagedListFooter from '../../../components/lists/PagedListFooter';
import QueueEntryStatus from '../../../components/offline/QueueEntryStatus';
import QueryView from '../../../components/states/QueryView';
import {useStyles} from '../../../context/ThemeContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useNextPageRequest} from '../../../hooks/useNextPageRequest';
import {useSession} from '../../../hooks/useSession';
import {formatWeekdayDate} from '../../../utils/dates';
import {buildMessageRows} from './messageRows';
import MessageSkeleton from './MessageSkeleton';

// A new message scrolls into view only if the reader is near the newest one.
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 120};

/**
 * The messages of a `useThread` query, followed by its unsent queue `entries`.
 * `header` precedes the first message and `footer` follows the last.
 */
const MessageList = ({
  query,
  entries,
  subject,
  defaultAuthorName,
  renderMessage,
  header,
  footer,
}) => {
  const styles = useStyles(createStyles);
  const userId = useSession().user.id;
  const isOnline = useIsOnline();
  const requestNextPage = useNextPageRequest(query);
  const listRef = useRef(null);
  const messages = query.items;
  const rows = useMemo(
    () =>
      buildMessageRows({
        messages,
        entries,
        userId,
        defaultAuthorName,
        isOnline,
      }),
    [messages, entries, userId, defaultAuthorName, isOnline],
  );
  const newestEntryId = entries.at(-1)?.id;
  // An open thread gets no banner, so this is a screen reader's only cue.
  useAnnouncement(query.thread?.isUnread && `New activity in this ${subject}`);

  useEffect(() => {
    if (newestEntryId) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [newestEntryId]);

  const renderRow = ({item}) => (
    <View style={styles.row}>
      {item.isFirstOfDay && (
        <AppText variant="caption" align="center">
          {formatWeekdayDate(item.createdAt)}
        </AppText>
      )}
      {renderMessage(item)}
      {item.entry?.status === 'failed' && (
        <QueueEntryStatus entry={item.entry} />
      )}
    </View>
  );

  return (
    <QueryView query={query} subject={subject} skeleton={<MessageSkeleton />}>
      {() => (
        <FlatList
          // Offset 0 is the newest message, and stays so when the keyboard opens.
          inverted
          ref={listRef}
          tabIndex={0}
          data={rows}
          renderItem={renderRow}
          // The list is inverted, so its header is drawn at the bottom.
          ListHeaderComponent={<View>{footer}</View>}
          ListHeaderComponentStyle={styles.footer}
          ListFooterComponent={
            query.hasNextPage ? <PagedListFooter query={query} /> : header
          }
          onEndReached={requestNextPage}
          onEndReachedThreshold={0.5}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: theme.spacing.lg},
    row: {gap: theme.spacing.md, paddingTop: theme.spacing.md},
    // Takes the free space, so that a short thread starts at the top.
    footer: {
      flexGrow: 1,
      justifyContent: 'flex-end',
      paddingVertical: theme.spacing.sm,
    },
  });

export default MessageList;
