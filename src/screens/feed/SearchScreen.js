import {useState} from 'react';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import {useFeedSearch} from '../../hooks/useFeed';
import CategoryLinks from './CategoryLinks';
import ItemList from './ItemList';

const SearchScreen = () => {
  const [searchText, setSearchText] = useState('');
  const query = useFeedSearch(searchText);

  return (
    <Screen title="Search" query={query}>
      <Toolbar>
        <SearchField autoFocus label="Search posts" onSearch={setSearchText} />
      </Toolbar>
      {searchText === '' ? (
        <ScreenScrollView keyboardDismissMode="on-drag">
          <AppText variant="secondary">
            Type a word or two, like “clinic” or “nurse”.
          </AppText>
          <CategoryLinks />
        </ScreenScrollView>
      ) : (
        <ItemList
          key={searchText}
          query={query}
          keyboardDismissMode="on-drag"
          emptyState={
            <>
              <EmptyState
                icon="magnify-close"
                tone="neutral"
                title="No posts found"
                message={`Nothing matches “${searchText}”. Check the spelling or try another word.`}
              />
              <CategoryLinks />
            </>
          }
        />
      )}
    </Screen>
  );
};

export default SearchScreen;
