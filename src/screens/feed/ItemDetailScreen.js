import {useEffect} from 'react';
import Button from '../../components/Button';
import QueueStatus from '../../components/offline/QueueStatus';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import QueryView from '../../components/states/QueryView';
import {useCommunityDate} from '../../hooks/useCommunityDate';
import {useItem} from '../../hooks/useItems';
import {useNewItems} from '../../hooks/useNewItems';
import {useSession} from '../../hooks/useSession';
import {LIKE_OPERATION} from '../../queue/operations/feedOperations';
import {getCategory} from '../../utils/categories';
import {hasDisplayableData} from '../../utils/queries';
import CheckInPanel from '../emergency/answer/CheckInPanel';
import AddToCalendarButton from './AddToCalendarButton';
import ItemContent from './ItemContent';
import {isPastEvent} from './itemLabels';
import LikeButton from './LikeButton';
import LinkedForm from './LinkedForm';

const ItemDetailScreen = ({navigation, route}) => {
  const {itemId} = route.params;
  const query = useItem(itemId);
  const {isSignedIn, isAdmin} = useSession();
  const {markItemOpened} = useNewItems();
  const today = useCommunityDate();
  const isLoaded = hasDisplayableData(query);
  const item = isLoaded ? query.data : undefined;
  const isUpcomingEvent =
    Boolean(item?.eventStart) && !isPastEvent(item, today);

  // Runs again after sign-in, because a member has their own opened items.
  useEffect(() => {
    if (isLoaded) {
      markItemOpened(itemId);
    }
  }, [isLoaded, isSignedIn, itemId, markItemOpened]);

  return (
    <Screen
      title={item?.isEmergency ? 'Alert' : getCategory(item?.category).label}
      query={query}
      actions={
        item && (
          <>
            {isAdmin && item.isEmergency && (
              <Button
                variant="text"
                label="Manage"
                onPress={() => navigation.navigate('Emergency', {itemId})}
              />
            )}
            <LikeButton item={item} />
          </>
        )
      }
      footer={isUpcomingEvent && <AddToCalendarButton item={item} />}>
      <QueryView query={query} subject="post">
        {() => (
          <ScreenScrollView key={itemId} onRefresh={query.refetch}>
            <ItemContent item={item}>
              <QueueStatus type={LIKE_OPERATION} recordId={itemId} />
              {item.checkInRequested && <CheckInPanel item={item} />}
            </ItemContent>
            {item.formId && <LinkedForm formId={item.formId} />}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default ItemDetailScreen;
