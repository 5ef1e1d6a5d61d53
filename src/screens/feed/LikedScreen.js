import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import {useCommunity} from '../../hooks/useCommunity';
import {useLikedItems} from '../../hooks/useLikes';
import ItemList from './ItemList';

const LikedScreen = ({navigation}) => {
  const {data: community} = useCommunity();
  const {query, items} = useLikedItems();

  return (
    <Screen isTab title="Liked" subtitle={community?.name} query={query}>
      <ItemList
        query={query}
        items={items}
        emptyState={
          <EmptyState
            icon="heart-outline"
            tone="danger"
            title="No liked posts yet"
            message="Tap the heart on a post to keep it here"
            actionLabel="Go to the feed"
            onAction={() => navigation.navigate('Feed')}
          />
        }
      />
    </Screen>
  );
};

export default LikedScreen;
