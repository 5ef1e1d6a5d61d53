import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUsers} from '../../hooks/useAdminUsers';
import SearchField from '../inputs/SearchField';
import PagedList from '../lists/PagedList';
import Sheet from '../modals/Sheet';
import EmptyState from '../states/EmptyState';

const NO_RESULTS_STATE = {
  icon: 'account-search-outline',
  title: 'Nobody found',
  message: 'Check the spelling, or try part of their email.',
};

/**
 * A Sheet that searches the accounts matching `filter`, except `excludedUserId`.
 * `emptyState` holds the EmptyState props for an empty list without a search.
 */
const PeopleSheet = ({
  filter,
  excludedUserId,
  emptyState = NO_RESULTS_STATE,
  renderPerson,
  ...sheetProps
}) => {
  const [query, setQuery] = useState('');
  const usersQuery = useUsers(
    {...filter, query},
    {enabled: sheetProps.isVisible},
  );

  return (
    <Sheet
      isFullHeight
      isScrollable={false}
      onClosed={() => setQuery('')}
      {...sheetProps}>
      <SearchField label="Search people" onSearch={setQuery} />
      <PagedList
        key={query}
        isGrouped
        query={usersQuery}
        items={usersQuery.items.filter(({id}) => id !== excludedUserId)}
        contentContainerStyle={styles.list}
        renderItem={({item}) => renderPerson(item)}
        emptyState={<EmptyState {...(query ? NO_RESULTS_STATE : emptyState)} />}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1},
});

export default PeopleSheet;
