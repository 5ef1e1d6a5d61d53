import ComposeScreen from './ComposeScreen';
import PostListScreen from './PostListScreen';
import PostPreviewScreen from './PostPreviewScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'PostList',
    component: PostListScreen,
    path: 'admin/items',
    access: 'admin',
    title: 'Posts',
  },
  {
    name: 'Compose',
    component: ComposeScreen,
    path: 'admin/compose',
    access: 'admin',
    title: 'New post',
  },
  {
    name: 'PostPreview',
    component: PostPreviewScreen,
    access: 'admin',
    title: 'Preview',
  },
];
