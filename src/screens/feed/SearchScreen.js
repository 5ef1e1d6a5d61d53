import {useState} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import SearchField from '../../components/inputs/SearchField';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import Toolbar from '../../components/Toolbar';
import {useFeedSearch} from '../../hooks/useFeed';
import {useIsOnline} from '../../hooks/useIsOnline';
import CategoryLinks from './CategoryLinks';
import ItemList from './ItemList';

const SearchScreen = () => {
  const [searchText, setSearchText] = useState('');
  const query = useFeedSearch(searchText);
  const isOnline = useIsOnline();
  const showsResults = searchText !== '' && (isOnline || query.isSuccess);

  const emptyState = (
    <View>
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="No posts found"
        message={`Nothing matches “${searchText}”. Check the spelling or try another word.`}
      />
      <CategoryLinks />
    </View>
  );

  return (
    <Screen title="Search" query={query}>
      <Toolbar>
        <SearchField
          autoFocus={isOnline}
          label="Search posts"
          onSearch={setSearchText}
        />
      </Toolbar>
      {showsResults ? (
        <ItemList
          key={searchText}
          query={query}
          keyboardDismissMode="on-drag"
          emptyState={emptyState}
        />
      ) : (
        <ScreenScrollView keyboardDismissMode="on-drag">
          {isOnline ? (
            <AppText variant="secondary">
              Type a word or two, like “clinic” or “nurse”.
            </AppText>
          ) : (
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message="Search needs a connection. You can still browse the posts on this phone."
            />
          )}
          <CategoryLinks />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default SearchScreen;
