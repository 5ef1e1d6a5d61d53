import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import PagedList from '../../components/PagedList';
import {useCommunityDate} from '../../hooks/useCommunityDate';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useNewItems} from '../../hooks/useNewItems';
import ItemCard from './ItemCard';

/** A PagedList of item cards. */
const ItemList = listProps => {
  const listRef = useRef(null);
  const now = useCurrentTime();
  const today = useCommunityDate();
  const {isNewItem} = useNewItems();
  useScrollToTop(listRef);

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
