import FeedScreen from './FeedScreen';
import ItemDetailScreen from './ItemDetailScreen';
import LikedScreen from './LikedScreen';
import SearchScreen from './SearchScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {name: 'Feed', component: FeedScreen, path: 'feed', access: 'visitor'},
  {name: 'Search', component: SearchScreen, path: 'search', access: 'visitor'},
  {
    name: 'ItemDetail',
    component: ItemDetailScreen,
    path: 'items/:itemId',
    access: 'visitor',
  },
  {
    name: 'Liked',
    component: LikedScreen,
    path: 'liked',
    access: 'member',
    title: 'Liked',
    signInMessage: 'The posts you like are kept here.',
  },
];
