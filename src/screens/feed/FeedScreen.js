import {Fragment} from 'react';
import IconButton from '../../components/IconButton';
import ChipGroup from '../../components/inputs/ChipGroup';
import Screen from '../../components/Screen';
import {useCommunity} from '../../hooks/useCommunity';
import {useFeed} from '../../hooks/useFeed';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLikesQuery} from '../../hooks/useLikes';
import {CATEGORIES} from '../../utils/categories';
import DocumentPrompt from '../documents/DocumentPrompt';
import CheckInPanel from '../emergency/answer/CheckInPanel';
import NotificationPrompt from '../inbox/NotificationPrompt';
import ApprovalPendingNotice from './ApprovalPendingNotice';
import EmergencyBanner from './EmergencyBanner';
import FeedEmptyState from './FeedEmptyState';
import ItemList from './ItemList';

const CATEGORY_OPTIONS = [
  {value: undefined, label: 'All, newest first'},
  ...CATEGORIES.map(({value, pluralLabel}) => ({value, label: pluralLabel})),
];

// A link can carry any value.
const parseCategory = parameter =>
  CATEGORIES.find(({value}) => value === parameter)?.value;

const FeedScreen = ({navigation, route}) => {
  const category = parseCategory(route.params?.category);
  const {data: community} = useCommunity();
  const isOnline = useIsOnline();
  const {query, pinnedItems, items} = useFeed(category);
  // Makes the Liked tab readable offline, without delaying the feed.
  useLikesQuery({enabled: query.isSuccess});

  const setCategory = value => navigation.setParams({category: value});

  const renderBanner = item => (
    <Fragment key={item.id}>
      <EmergencyBanner
        title={item.title}
        expiresAt={item.expiresAt}
        onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
      />
      {item.checkInRequested && <CheckInPanel item={item} />}
    </Fragment>
  );

  return (
    <Screen
      isTab
      title="Feed"
      subtitle={community?.name}
      query={query}
      actions={
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <ItemList
        query={query}
        items={items}
        filter={category}
        header={
          <>
            <ChipGroup
              isScrollable
              label="Category"
              options={CATEGORY_OPTIONS}
              value={category}
              onChange={setCategory}
            />
            {pinnedItems.map(renderBanner)}
            <DocumentPrompt isFeedLoading={query.isFetching} />
            <ApprovalPendingNotice />
            <NotificationPrompt />
          </>
        }
        emptyState={
          <FeedEmptyState
            category={category}
            hasPinnedItems={pinnedItems.length > 0}
            onShowAll={() => setCategory(undefined)}
            onRefresh={isOnline ? query.refetch : undefined}
          />
        }
      />
    </Screen>
  );
};

export default FeedScreen;
