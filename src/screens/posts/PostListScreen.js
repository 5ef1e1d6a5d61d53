import {useState} from 'react';
import FloatingButton from '../../components/FloatingButton';
import ChipGroup from '../../components/inputs/ChipGroup';
import SearchField from '../../components/inputs/SearchField';
import PagedList from '../../components/lists/PagedList';
import Screen from '../../components/Screen';
import EmptyState from '../../components/states/EmptyState';
import Toolbar from '../../components/Toolbar';
import {useAdminItems} from '../../hooks/useAdminItems';
import {useGroups} from '../../hooks/useGroups';
import PostActions from './PostActions';
import PostRow from './PostRow';

const STATUS_OPTIONS = [
  {value: 'published', label: 'Published'},
  {value: 'draft', label: 'Drafts'},
  {value: 'scheduled', label: 'Scheduled'},
  {value: 'archived', label: 'Archived'},
];

const EMPTY_STATES = {
  published: {
    icon: 'newspaper',
    title: 'Nothing posted yet',
    message: 'Share news, an event or a job with your community.',
    actionLabel: 'Write a post',
  },
  draft: {
    icon: 'pencil-outline',
    title: 'No drafts',
    message: 'Save a post as a draft, and any admin can finish it later.',
  },
  scheduled: {
    icon: 'clock-outline',
    title: 'Nothing scheduled',
    message: 'Schedule a post, and it goes out by itself.',
  },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing archived',
    message: 'Archive a post to take it off the feed without losing it.',
  },
};

const NO_RESULTS_STATE = {
  icon: 'magnify',
  title: 'No posts found',
  message: 'Try other words, or look in another list.',
};

const PostListScreen = ({navigation, route}) => {
  const {value: status} =
    STATUS_OPTIONS.find(({value}) => value === route.params?.status) ??
    STATUS_OPTIONS[0];
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState({isVisible: false, item: null});
  const itemsQuery = useAdminItems({status, query});
  const {data: groups} = useGroups();

  const handleNewPost = () => navigation.navigate('Compose');
  const handleEdit = item => navigation.navigate('Compose', {itemId: item.id});

  const renderItem = ({item}) => (
    <PostRow
      item={item}
      groups={groups}
      onPress={() => handleEdit(item)}
      onMenuPress={() => setMenu({isVisible: true, item})}
    />
  );

  return (
    <Screen
      title="Posts"
      query={itemsQuery}
      floatingButton={
        <FloatingButton label="New post" onPress={handleNewPost} />
      }>
      <Toolbar>
        <SearchField label="Search posts" onSearch={setQuery} />
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={value => navigation.setParams({status: value})}
          isScrollable
        />
      </Toolbar>
      <PagedList
        isGrouped
        query={itemsQuery}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            {...(query ? NO_RESULTS_STATE : EMPTY_STATES[status])}
            onAction={handleNewPost}
          />
        }
      />
      {menu.item && (
        <PostActions
          {...menu}
          onEdit={handleEdit}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </Screen>
  );
};

export default PostListScreen;
