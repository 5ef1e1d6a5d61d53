import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useUsers} from '../../hooks/useAdminUsers';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SearchField from '../SearchField';
import Sheet from '../Sheet';

/** A Sheet that searches the accounts matching `filter` on the server, page by page. */
const PeopleSheet = ({filter, renderPerson, ...sheetProps}) => {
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
        contentContainerStyle={styles.list}
        renderItem={({item}) => renderPerson(item)}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            tone="neutral"
            title="Nobody found"
            message="Check the spelling, or try part of their email."
          />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1},
});

export default PeopleSheet;
