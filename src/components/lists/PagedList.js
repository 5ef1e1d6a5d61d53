import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useScrollPadding} from '../../context/ScrollPaddingContext';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {useNextPageRequest} from '../../hooks/useNextPageRequest';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {getScrollContentStyle} from '../../theme/commonStyles';
import {
  flattenPages,
  hasDisplayableData,
  isAccessError,
} from '../../utils/queries';
import QueryFallback from '../states/QueryFallback';
import Skeleton from '../states/Skeleton';
import GroupedRow from './GroupedRow';
import PagedListFooter from './PagedListFooter';
import SectionHeader from './SectionHeader';

// Rows stay mounted within this many screen heights, centered on the viewport.
const WINDOW_SIZE = 9;

const getItemId = item => item.id;

/**
 * A virtualized list over an infinite query whose pages are {items, nextCursor}.
 * items replaces the flattened pages, and is required for a plain query.
 */
const PagedList = ({
  query,
  items,
  renderItem,
  emptyState,
  header,
  isGrouped = false,
  getSectionTitle,
  ...listProps
}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);
  const isDenied = isAccessError(query.error);
  const rows = useMemo(
    () => (isDenied ? [] : (items ?? flattenPages(query.data))),
    [isDenied, items, query.data],
  );

  const isSectionBoundary = (row, adjacentRow) =>
    !adjacentRow || getSectionTitle?.(row) !== getSectionTitle?.(adjacentRow);

  const renderRow = ({item, index}) => {
    const isFirst = isSectionBoundary(item, rows[index - 1]);
    const isLast = isSectionBoundary(item, rows[index + 1]);
    const sectionTitle = isFirst && getSectionTitle?.(item);
    const content = renderItem({item, index});
    return (
      <View style={(isLast || !isGrouped) && styles.spaced}>
        {Boolean(sectionTitle) && <SectionHeader title={sectionTitle} />}
        {isGrouped ? (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {content}
          </GroupedRow>
        ) : (
          content
        )}
      </View>
    );
  };

  const fallback = (
    <QueryFallback
      query={query}
      subject="list"
      skeleton={<Skeleton variant={isGrouped ? 'rows' : 'cards'} />}
    />
  );

  return (
    <FlatList
      tabIndex={0}
      data={rows}
      keyExtractor={getItemId}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={hasDisplayableData(query) ? emptyState : fallback}
      ListFooterComponent={
        query.hasNextPage && !isDenied ? (
          <PagedListFooter query={query} />
        ) : null
      }
      refreshControl={refreshControl}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={getScrollContentStyle(theme, scrollPadding)}
      {...listProps}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    header: {gap: theme.spacing.md, paddingBottom: theme.spacing.md},
    spaced: {paddingBottom: theme.spacing.md},
  });

export default PagedList;
