import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import PagedList from '../../components/lists/PagedList';
import {useCommunityDate} from '../../hooks/useCommunityDate';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useNewItems} from '../../hooks/useNewItems';
import ItemCard from './ItemCard';

/** A PagedList of item cards. It scrolls to the top when filter changes. */
const ItemList = ({filter, ...listProps}) => {
  const listRef = useRef(null);
  const now = useCurrentTime();
  const today = useCommunityDate();
  const {isNewItem} = useNewItems();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const renderCard = ({item}) => (
    <ItemCard
      item={item}
      isNew={isNewItem(item, now)}
      now={now}
      today={today}
    />
  );

  return <PagedList ref={listRef} renderItem={renderCard} {...listProps} />;
};

export default ItemList;
